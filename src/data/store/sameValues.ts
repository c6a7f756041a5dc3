import { isEqualWith, pickBy } from "es-toolkit";

/** A number can lose its last digits in a form or in the database without anybody changing it. */
const DRIFT = 1e-12;

export const isSameValue = (one: unknown, other: unknown): boolean =>
  isEqualWith(one, other, (a: unknown, b: unknown) =>
    typeof a === "number" && typeof b === "number"
      ? Math.abs(a - b) <= Math.abs(a) * DRIFT
      : undefined,
  );

export const changedFields = <Fields extends object>(
  before: Fields,
  after: Partial<Fields>,
): Partial<Fields> =>
  pickBy(after, (value, key) => !isSameValue(value, before[key as keyof Fields]));
