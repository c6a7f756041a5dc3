import { mapValues, sum } from "es-toolkit";
import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import {
  NUTRIENT_KEYS,
  type NutrientKey,
  type PerNutrient,
} from "@/domain/nutrients/nutrientTable";
import { atLeast, figureText, NOT_LISTED } from "@/domain/nutrients/nutrientText";
import { isComplete, type Totals } from "@/domain/nutrients/tally";
import { AppText, Caption } from "@/presentation/components/ui/AppText";
import { useNutrients } from "@/presentation/hooks/account/usePreferences";
import { GUTTER, WIDEST_PAGE } from "@/presentation/theme/layout";
import { useTextScale } from "@/presentation/theme/typography";

export const CARD_PADDING = 12;
/** From the edge of the page to the table, with the card's border. */
const INSET = GUTTER + 1 + CARD_PADDING;

/** What each column needs at the usual text size, for its heading and for a figure such as "8,888". */
const WIDTHS: PerNutrient<number> = {
  kcal: 46,
  proteinG: 52,
  sodiumMg: 53,
  potassiumMg: 49,
  phosphorusMg: 48,
  waterMl: 48,
};
const LONGEST_FIGURE = "8,888".length;

const cells = StyleSheet.create(
  mapValues(WIDTHS, (flex) => ({
    flex,
    textAlign: "right" as const,
    fontVariant: ["tabular-nums" as const],
  })),
);

const styles = StyleSheet.create({
  // By their feet, so that "at least" over one figure leaves it in line with the others.
  line: { flexDirection: "row", alignItems: "flex-end" },
  // Breaks the words in two before they would touch the next column's.
  words: { paddingLeft: 8, textAlign: "right" },
  headings: { paddingTop: 4 },
});

/** Minerals in grams never do: away from its unit, "1.519" is too like "1,519". */
export function useFitsColumns(): (totals: Totals) => boolean {
  const nutrients = useNutrients();
  const room = Math.min(useWindowDimensions().width, WIDEST_PAGE) - 2 * INSET;
  const hasRoom = room >= sum(Object.values(WIDTHS)) * useTextScale();
  return (totals) =>
    hasRoom &&
    nutrients.sodiumMg.unit === "mg" &&
    NUTRIENT_KEYS.every(
      (key) => figureText(nutrients[key], totals[key].known).length <= LONGEST_FIGURE,
    );
}

/** For the eye only: each row says its names and units in full to a screen reader. */
export function ColumnHeadings(): ReactNode {
  return (
    <View aria-hidden testID="column-headings" style={[styles.line, styles.headings]}>
      {Object.values(useNutrients()).map(({ key, shortLabel, unit }) => (
        <AppText key={key} type="column" color="softInk" style={cells[key]}>
          {`${shortLabel}\n${unit}`}
        </AppText>
      ))}
    </View>
  );
}

interface FigureProps {
  totals: Totals;
  type?: "body" | "label";
  /** Drawn in red. The caller says so in words too. */
  over?: NutrientKey[];
}

export function FigureColumns({ totals, type = "body", over }: FigureProps): ReactNode {
  const nutrients = useNutrients();
  return (
    <View style={styles.line}>
      {NUTRIENT_KEYS.map((key) => {
        const tally = totals[key];
        const color = over?.includes(key) ? "red" : "ink";
        const figure = figureText(nutrients[key], tally.known);
        if (isComplete(tally)) {
          return (
            <AppText key={key} type={type} color={color} style={cells[key]}>
              {figure}
            </AppText>
          );
        }
        const isListed = tally.coverage !== "none";
        return (
          <View key={key} style={{ flex: WIDTHS[key], alignItems: "flex-end" }}>
            <AppText type="column" color={color} style={styles.words}>
              {isListed ? atLeast(tally).trim() : NOT_LISTED}
            </AppText>
            {isListed && (
              <AppText type={type} color={color}>
                {figure}
              </AppText>
            )}
          </View>
        );
      })}
    </View>
  );
}

export function NoteColumns({ noteOf }: { noteOf(key: NutrientKey): string }): ReactNode {
  return (
    <View style={styles.line}>
      {NUTRIENT_KEYS.map((key) => (
        <Caption key={key} style={cells[key]}>
          {noteOf(key)}
        </Caption>
      ))}
    </View>
  );
}
