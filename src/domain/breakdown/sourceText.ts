import { uniqBy } from "es-toolkit";
import { entryPortionText } from "@/domain/diary/entryAmount";
import { SLOT_NAMES } from "@/domain/diary/mealSlots";
import { shownName } from "@/domain/names/shownName";
import { definiteName, spokenName } from "@/domain/names/spokenName";
import { countOf } from "@/domain/numbers/numberText";
import { amountPhrase } from "@/domain/units/amountPhrase";
import { type Quantity, quantityText } from "@/domain/units/quantity";
import type { Scope } from "./breakdown";
import {
  entriesOf,
  isAssumedSalt,
  isPlainFluid,
  namesakeOf,
  type Source,
  sourceQuantity,
} from "./sources";

/** "A, B and C". */
export const listText = (items: string[]): string =>
  items.length > 1 ? `${items.slice(0, -1).join(", ")} and ${items.at(-1)}` : items.join("");

/** How many different foods a line was eaten in. */
export const foodCountOf = (source: Source): number =>
  uniqBy(entriesOf(source), ({ refId }) => refId).length;

/** Inside a line that has several helpings, each is named for what sets it apart. */
export function sourceTitle(source: Source, parent?: Source): string {
  const [{ entry, part }] = source.helpings;
  if (parent && parent.helpings.length > 1)
    return part ? `In ${shownName(entry)}` : `At ${SLOT_NAMES[entry.mealSlot]}`;
  if (isAssumedSalt(source)) return `Salt in USDA's recipe${foodCountOf(source) > 1 ? "s" : ""}`;
  return isPlainFluid(source) ? "Plain fluid" : shownName(namesakeOf(source));
}

export function sourcePortionText(source: Source, scope: Scope, parent?: Source): string {
  const { helpings } = source;
  const [{ entry, part }] = helpings;
  const amount = quantityText(sourceQuantity(source), namesakeOf(source));
  if (foodCountOf(source) > 1) return `In ${countOf(foodCountOf(source), "food")} · ${amount}`;
  if (helpings.length > 1) return `${countOf(helpings.length, "time")} · ${amount}`;
  const isMealNamed = scope.kind !== "day" || (parent && (parent.kind === "food" || !part));
  const meal = isMealNamed ? "" : `${SLOT_NAMES[entry.mealSlot]} · `;
  return meal + (part ? amount : entryPortionText(entry));
}

/** A line inside a sentence: "the " and "baked potato". */
export function sourceWords(
  source: Source,
  rivals: Source[] = [],
  replacement = "",
): [article: string, name: string] {
  if (isPlainFluid(source)) return ["the ", "plain fluid"];
  if (isAssumedSalt(source)) return ["the ", "added salt"];
  const named = namesakeOf(source);
  const name = spokenName(named);
  // "The ham" would claim the share of every ham in the list, and "boiled kale instead of the kale" says nothing.
  if (
    replacement.includes(name) ||
    rivals.some((rival) => rival.id !== source.id && spokenName(namesakeOf(rival)) === name)
  )
    return ["", `“${shownName(named)}”`];
  return [definiteName(named) === name ? "" : "the ", name];
}

/** "3 boiled eggs", "1 g of added salt". */
export const sourceAmountPhrase = (quantity: Quantity, source: Source): string =>
  isPlainFluid(source) || isAssumedSalt(source)
    ? `${quantityText(quantity)} of ${sourceWords(source)[1]}`
    : amountPhrase(quantity, namesakeOf(source));
