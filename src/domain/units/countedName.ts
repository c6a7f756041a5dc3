import { isUsdaNamed, type Named } from "@/domain/names/named";
import { everydayName } from "@/domain/names/spokenName";
import { plural, type PortionLabel, singular } from "./portionLabel";

const SAYS_NOTHING = /^(fruit|item|unit|regular|or)$/i;
const UNCOUNTED = /^(beef|pork|lamb|veal|meat|fat|food|cream|granola|cheddar|only|)$/;
const LAST_NOUN = /(\S+ (?:dog|cream|white|yolk)|\S+?)(?: (?:with|on|in|of) .*)?$/;

/** "Large bananas" for USDA's "large", "plums" for its "fruit". Undefined where the label will do. */
export function countedName(
  { one, nouns, measure }: PortionLabel,
  food: Named,
  isPlural: boolean,
): string | undefined {
  if (measure || !nouns.every((noun) => SAYS_NOTHING.test(noun)) || !isUsdaNamed(food))
    return undefined;
  const thing = LAST_NOUN.exec(everydayName(food) ?? "")?.[1] ?? "";
  const noun = UNCOUNTED.test(thing) ? (nouns[0] ?? "portion") : thing;
  const sizes = one.split(" ").filter((word) => !SAYS_NOTHING.test(word));
  return [...sizes, isPlural ? plural(noun) : singular(noun)].join(" ");
}
