import { type RefObject, useCallback, useEffect, useRef, useState } from "react";
import type { ScrollView, View } from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import type { NutrientKey } from "@/domain/nutrients/nutrientTable";

interface Selection {
  key: NutrientKey;
  select(key: NutrientKey): void;

  scrollRef: RefObject<ScrollView | null>;
  /** Goes on everything above the sources, to scroll past it. */
  aboveSourcesRef: RefObject<View | null>;
}

/** The user's pick, else `suggested` as it was when `subject` came up: changing an amount must not switch the topic. */
export function useNutrientSelection(suggested: NutrientKey, subject: string): Selection {
  const [opening, setOpening] = useState({ suggested, subject });
  if (opening.subject !== subject) setOpening({ suggested, subject });

  // A new object for each tap, so that tapping the selected nutrient scrolls too.
  const [pick, setPick] = useState<{ key: NutrientKey }>();
  const scrollRef = useRef<ScrollView>(null);
  const aboveSourcesRef = useRef<View>(null);

  const animated = !useReducedMotion();
  useEffect(() => {
    if (pick)
      aboveSourcesRef.current?.measure((_x, _y, _width, height) =>
        scrollRef.current?.scrollTo({ y: height, animated }),
      );
  }, [pick, animated]);

  return {
    key: pick?.key ?? opening.suggested,
    select: useCallback((key) => setPick({ key }), []),

    scrollRef,
    aboveSourcesRef,
  };
}
