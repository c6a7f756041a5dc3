import { useRef } from "react";

export const DOUBLE_TAP_MS = 400;

/** Ignores a second tap while the action runs, and just after it, when a shaky finger lands twice. */
export function useSingleTap<Args extends unknown[]>(
  action: (...args: Args) => Promise<unknown>,
): (...args: Args) => void {
  const isBusy = useRef(false);
  return (...args) => {
    if (isBusy.current) return;
    isBusy.current = true;
    void action(...args).finally(() => setTimeout(() => (isBusy.current = false), DOUBLE_TAP_MS));
  };
}
