import { startTransition, useEffect, useState } from "react";
import { afterPaint } from "@/presentation/utils/afterPaint";

/**
 * Trails `value` by a frame, then catches up without blocking taps.
 * React's useDeferredValue starts its work before that frame, and so holds it up.
 */
export function useAfterPaint<Value>(value: Value, first: Value = value): Value {
  const [trailing, setTrailing] = useState(first);
  useEffect(
    () =>
      trailing === value ? undefined : afterPaint(() => startTransition(() => setTrailing(value))),
    [trailing, value],
  );
  return trailing;
}
