import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { MAIN_NUTRIENT_KEYS } from "@/domain/nutrients/nutrientTable";
import type { Totals } from "@/domain/nutrients/tally";
import { useCellStyle } from "@/presentation/components/ui/Grid";
import { useNutrients } from "@/presentation/hooks/account/usePreferences";
import { layout } from "@/presentation/theme/layout";
import { useTextScale } from "@/presentation/theme/typography";
import { Amount } from "./Amount";

/** The window width that four columns need at the usual text size. */
const ROOM_FOR_COLUMNS = 355;
/** Fixed, so that figures line up from card to card. Phosphorus has the longest name. */
const COLUMNS = [22, 27, 30, 21].map((flex) => ({ flex }));

const styles = StyleSheet.create({ row: { flexDirection: "row" } });

export function MainNutrients({ totals }: { totals: Totals }): ReactNode {
  const nutrients = useNutrients();
  const isOneRow = useWindowDimensions().width / useTextScale() >= ROOM_FOR_COLUMNS;
  const cell = useCellStyle({ columns: 2, cellWidth: 84 });
  return (
    <View style={isOneRow ? styles.row : layout.grid}>
      {MAIN_NUTRIENT_KEYS.map((key, index) => (
        <Amount
          key={key}
          style={isOneRow ? COLUMNS[index] : cell}
          nutrient={nutrients[key]}
          tally={totals[key]}
          above={nutrients[key].label}
        />
      ))}
    </View>
  );
}
