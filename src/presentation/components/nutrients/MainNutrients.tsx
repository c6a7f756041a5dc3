import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { MAIN_NUTRIENT_KEYS } from "@/domain/nutrients/nutrientTable";
import type { Totals } from "@/domain/nutrients/tally";
import { useNutrients } from "@/presentation/hooks/account/usePreferences";
import { useTextScale } from "@/presentation/theme/typography";
import { Amount } from "./Amount";
import { NutrientLine } from "./NutrientLine";

/** The window width that four columns need at the usual text size. */
const ROOM_FOR_COLUMNS = 355;
/** Fixed, so that figures line up from card to card. Phosphorus has the longest name. */
const COLUMNS = [22, 27, 30, 21].map((flex) => ({ flex }));

const styles = StyleSheet.create({ row: { flexDirection: "row" } });

export function MainNutrients({ totals }: { totals: Totals }): ReactNode {
  const nutrients = useNutrients();
  if (useWindowDimensions().width / useTextScale() < ROOM_FOR_COLUMNS)
    return <NutrientLine totals={totals} keys={MAIN_NUTRIENT_KEYS} />;
  return (
    <View style={styles.row}>
      {MAIN_NUTRIENT_KEYS.map((key, index) => (
        <Amount
          key={key}
          style={COLUMNS[index]}
          nutrient={nutrients[key]}
          tally={totals[key]}
          above={nutrients[key].label}
        />
      ))}
    </View>
  );
}
