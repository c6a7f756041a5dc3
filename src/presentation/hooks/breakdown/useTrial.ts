import { useMemo, useState } from "react";
import type { Result } from "@/core/result";
import type { Breakdown } from "@/domain/breakdown/breakdown";
import {
  type Change,
  type Preview,
  dayPreview,
  stillValid,
  withChange,
  withoutChange,
} from "@/domain/breakdown/changes";

/** The changes being tried. Nothing here reaches the diary. */
export interface Trial {
  changes: Change[];
  /** Null while nothing is being tried. */
  preview: Result<Preview> | null;
  add(change: Change): void;
  drop(change: Pick<Change, "kind" | "source">): void;
  replaceAll(changes: Change[]): void;
}

export function useTrial(breakdown: Breakdown): Trial {
  const [tried, setTried] = useState<Change[]>([]);
  return useMemo(() => {
    const changes = stillValid(tried, breakdown.dayEntries);
    return {
      changes,
      preview: changes.length > 0 ? dayPreview(breakdown, changes) : null,
      add: (change) => setTried(withChange(changes, change)),
      drop: (change) => setTried(withoutChange(changes, change)),
      replaceAll: setTried,
    };
  }, [tried, breakdown]);
}
