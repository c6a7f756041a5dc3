import { sumBy } from "es-toolkit";
import { type LogEntry, quantityOf } from "@/domain/diary/entry";
import type { Nutrient } from "@/domain/nutrients/nutrientTable";
import { amountText, atLeast } from "@/domain/nutrients/nutrientText";
import { gramsOf, quantityText } from "@/domain/units/quantity";
import type { Breakdown } from "./breakdown";
import { entriesOf, isPlainFluid, type Source, sourceQuantity } from "./sources";
import { sourceTitle } from "./sourceText";

const liquidsIn = ({ parts }: LogEntry): LogEntry["parts"] =>
  parts.filter(({ fluidShare }) => fluidShare > 0);

/** NaN where USDA gives no volume, as for some ices. */
const volumeOf = (entry: LogEntry): number =>
  entry.density
    ? gramsOf(quantityOf(entry)) / entry.density
    : sumBy(liquidsIn(entry), ({ grams, density }) => grams / (density ?? NaN));

function drinkText(source: Source, fluid: Nutrient): string {
  const [volume, counted] = [sumBy(entriesOf(source), volumeOf), source.totals.waterMl];
  const drunk = Number.isNaN(volume)
    ? quantityText(sourceQuantity(source))
    : `${amountText(fluid, volume)} drunk`;
  const water =
    counted.coverage === "none"
      ? "its water is not listed"
      : `${atLeast(counted)}${amountText(fluid, counted.known)} of water counted`;
  return `${sourceTitle(source)}: ${drunk}, ${isPlainFluid(source) ? "all counted" : water}.`;
}

/** What was drunk beside the water that counted: one line for a drink, however many glasses. */
export const drinkTexts = ({ foods }: Breakdown, fluid: Nutrient): string[] =>
  foods
    .filter(({ helpings }) => helpings.some(({ entry }) => liquidsIn(entry).length > 0))
    .map((source) => drinkText(source, fluid));
