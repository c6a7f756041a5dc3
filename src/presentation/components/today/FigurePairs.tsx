import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { Totals } from "@/domain/nutrients/tally";
import { Amount } from "@/presentation/components/nutrients/Amount";
import { Caption } from "@/presentation/components/ui/AppText";
import { useCellStyle } from "@/presentation/components/ui/Grid";
import { useNutrients } from "@/presentation/hooks/account/usePreferences";
import { layout } from "@/presentation/theme/layout";

const styles = StyleSheet.create({
  pairs: { flexDirection: "row", flexWrap: "wrap", columnGap: 18, paddingBottom: 4 },
  amount: { marginLeft: "auto" },
});

/** Each figure beside its full name and unit, where columns would not fit. */
export function FigurePairs({ totals }: { totals: Totals }): ReactNode {
  const cell = useCellStyle({ columns: 2, cellWidth: 150 });
  return (
    <View style={styles.pairs}>
      {Object.values(useNutrients()).map((nutrient) => (
        <View key={nutrient.key} style={[layout.spread, cell]}>
          <Caption>{nutrient.label}</Caption>
          <Amount nutrient={nutrient} tally={totals[nutrient.key]} style={styles.amount} />
        </View>
      ))}
    </View>
  );
}
