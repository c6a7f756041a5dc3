import { type RefObject, useCallback, useRef, useState } from "react";
import type { FlatList, TextInput } from "react-native";
import type { LogEntry } from "@/domain/diary/entry";
import type { FoodChoice, FoodRow } from "@/domain/diary/foodChoices";
import { useDay } from "@/presentation/hooks/diary/useDiary";
import { useShownDay } from "@/presentation/state/calendar";
import { logFood, repeatMeal } from "@/presentation/state/diaryActions";
import type { FoodSearch } from "./useFoodSearch";

interface MealLogging {
  fieldRef: RefObject<TextInput | null>;
  listRef: RefObject<FlatList<FoodRow> | null>;
  /** Logged on this visit and not undone. */
  addedCount: number;
  log(choice: FoodChoice): Promise<void>;
  repeat(): Promise<void>;
}

/** Logs one food after another, leaving the search ready for the next. */
export function useMealLogging({ query, searchFor, toRepeat, lookup }: FoodSearch): MealLogging {
  const fieldRef = useRef<TextInput>(null);
  const listRef = useRef<FlatList<FoodRow>>(null);
  const [addedIds, setAddedIds] = useState<string[]>([]);
  const { entries } = useDay(useShownDay());

  const count = useCallback(
    (added: LogEntry[]) => setAddedIds((ids) => [...ids, ...added.map(({ id }) => id)]),
    [],
  );

  const log = useCallback(
    async (choice: FoodChoice) => {
      // Cleared before the write, which could otherwise wipe the first letters of the next food.
      if (query) {
        searchFor("");
        listRef.current?.scrollToOffset({ offset: 0, animated: false });
        fieldRef.current?.focus();
      }
      const added = await logFood(choice);
      count(added);
      if (added.length === 0) searchFor(query);
    },
    [query, searchFor, count],
  );

  return {
    fieldRef,
    listRef,
    addedCount: entries.filter(({ id }) => addedIds.includes(id)).length,
    log,
    repeat: () => repeatMeal(toRepeat, lookup).then(count),
  };
}
