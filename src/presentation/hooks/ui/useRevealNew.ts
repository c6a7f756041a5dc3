import { useIsFocused } from "@react-navigation/native";
import { difference } from "es-toolkit";
import { useEffect, useRef } from "react";

/** Calls `reveal` when the screen in front has an item that it has not shown yet. */
export function useRevealNew<Item>(items: readonly Item[], reveal: () => void): void {
  const seen = useRef(items);
  const isFocused = useIsFocused();
  useEffect(() => {
    if (!isFocused) return;
    if (difference(items, seen.current).length > 0) reveal();
    seen.current = items;
  }, [items, isFocused, reveal]);
}
