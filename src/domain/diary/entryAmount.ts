import type { Loggable } from "@/domain/foods/loggable";
import { including, unitsFor } from "@/domain/units/foodUnits";
import { FLUID_UNITS, portionText, quantityText, type Unit } from "@/domain/units/quantity";
import { type LogEntry, quantityOf } from "./entry";
import { isWithoutSalt } from "./entrySalt";

const remarksOn = (entry: LogEntry): string =>
  (entry.adjusted ? " · adjusted" : "") + (isWithoutSalt(entry) ? " · without salt" : "");

/** "2 eggs · without salt" */
export const entryAmountText = (entry: LogEntry): string =>
  quantityText(quantityOf(entry), entry) + remarksOn(entry);

/** "2 eggs · 100 g · without salt" */
export const entryPortionText = (entry: LogEntry): string =>
  entry.refType === "fluid"
    ? entryAmountText(entry)
    : portionText(quantityOf(entry), entry) + remarksOn(entry);

/** `item` is the entry's food, if this phone still has it. Only its portions are read. */
export const unitsOfEntry = (entry: LogEntry, item?: Loggable): Unit[] =>
  entry.refType === "fluid"
    ? FLUID_UNITS
    : including(
        item?.units ?? unitsFor({ density: entry.density, portions: [] }),
        quantityOf(entry).unit,
      );
