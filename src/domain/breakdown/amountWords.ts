import { formatLoose } from "@/domain/numbers/numberText";
import { type Quantity, quantityText, type Unit } from "@/domain/units/quantity";

/** Portions that count like units, with a plain plural. */
const MEASURE = /^1 (cup|slice|piece|tablespoon|teaspoon|serving|bowl|can|bottle)$/;

/** "3 cups" where the portion allows it, else "3 × 1 medium". */
export function amountWords(quantity: Quantity): string {
  const measure = MEASURE.exec(quantity.unit.label)?.[1];
  const { amount } = quantity;
  return measure
    ? `${formatLoose(amount)} ${measure}${amount > 1 ? "s" : ""}`
    : quantityText(quantity);
}

/** Reads after "Amount in". */
export function unitText({ kind, label }: Unit): string {
  const measure = MEASURE.exec(label)?.[1];
  if (kind !== "serving") return label;
  return measure ? `${measure}s` : `portions of ${label}`;
}
