import { useMemo, useState } from "react";
import type { Result } from "@/core/result";
import {
  type Change,
  type Preview,
  previewOf,
  stillValid,
  withChange,
  withoutChange,
} from "@/domain/breakdown/changes";
import type { LogEntry } from "@/domain/diary/entry";

/** The changes being tried. Nothing here reaches the diary. */
export interface Trial {
  changes: Change[];
  /** Null while nothing is being tried. */
  preview: Result<Preview> | null;
  add(change: Change): void;
  drop(change: Pick<Change, "kind" | "source">): void;
  replaceAll(changes: Change[]): void;
}

export function useTrial(entries: readonly LogEntry[]): Trial {
  const [tried, setTried] = useState<Change[]>([]);
  return useMemo(() => {
    const changes = stillValid(tried, entries);
    return {
      changes,
      preview: changes.length > 0 ? previewOf(entries, changes) : null,
      add: (change) => setTried(withChange(changes, change)),
      drop: (change) => setTried(withoutChange(changes, change)),
      replaceAll: setTried,
    };
  }, [tried, entries]);
}
