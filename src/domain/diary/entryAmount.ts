import { measuringUnits, portionText, quantityText, type Unit } from "@/domain/units/quantity";
import { type LogEntry, quantityOf } from "./entry";
import { entrySalt } from "./entrySalt";

export function entryPortionText(entry: LogEntry): string {
  if (entry.refType === "fluid") return quantityText(quantityOf(entry));
  const salt = entry.leftOut.length > 0 && entrySalt(entry)?.isLeftOut ? " · without salt" : "";
  return portionText(quantityOf(entry)) + (entry.adjusted ? " · adjusted" : "") + salt;
}

export function unitsOfEntry(entry: LogEntry): Unit[] {
  const { unit } = quantityOf(entry);
  if (entry.refType === "fluid") return [unit];
  return [...(unit.kind === "serving" ? [unit] : []), ...measuringUnits(entry.density)];
}
