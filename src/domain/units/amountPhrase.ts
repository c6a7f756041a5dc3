import type { Named } from "@/domain/names/named";
import { everydayName, spokenName } from "@/domain/names/spokenName";
import { plural, readLabel, singular } from "./portionLabel";
import { type Quantity, quantityWords } from "./quantity";
import { WHOLE_ITEM } from "./spokenWords";

/** Without these, "1 cup of oatmeal" would name another amount. */
const BEFORE_COOKING = /^, (dry|raw|unpopped)\b/;

/** For messages: "½ cup of green beans", "2 boiled eggs", "1 large banana". */
export function amountPhrase(quantity: Quantity, named: Named): string {
  const { number, isPlural, name, note } = quantityWords(quantity);
  const { nouns, measure, words } = readLabel(quantity.unit.label);
  if (note === " of ice" || words.join(" ") === "ice cube") return `${number} ${name}${note}`;

  const [, kind = "", thing, rest = ""] =
    /^(.*?)(\S+)( (?:with|on|in|and|of) .*)?$/.exec(everydayName(named) ?? "") ?? [];
  const isCounted =
    thing && !measure && nouns.every((noun) => noun === singular(thing) || WHOLE_ITEM.has(noun));
  if (!isCounted) {
    const state = measure && BEFORE_COOKING.exec(note)?.[1];
    return `${number} ${name}${state ? ` (${state})` : ""} of ${spokenName(named)}`;
  }
  const sizes = name
    .split(" ")
    .filter(
      (word) =>
        ![...nouns, "or", "regular", ...kind.split(" ")].includes(singular(word.toLowerCase())),
    );
  const counted = isPlural ? plural(thing) : singular(thing);
  return [number, ...sizes, `${kind}${counted}${rest}`].join(" ");
}
