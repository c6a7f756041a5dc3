import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { NUTRIENT_KEYS, type NutrientKey } from "@/domain/nutrients/nutrientTable";
import { tallyText } from "@/domain/nutrients/nutrientText";
import type { Totals } from "@/domain/nutrients/tally";
import { Caption } from "@/presentation/components/ui/AppText";
import { useNutrients } from "@/presentation/hooks/account/usePreferences";

const styles = StyleSheet.create({
  line: { flexDirection: "row", flexWrap: "wrap", columnGap: 5 },
});

/** Each value is its own piece of text, so that a line never breaks between a nutrient and its number. */
export function NutrientLine({
  totals,
  keys = NUTRIENT_KEYS,
}: {
  totals: Totals;
  keys?: NutrientKey[];
}): ReactNode {
  const nutrients = useNutrients();
  return (
    <View style={styles.line}>
      {keys.map((key) => (
        <Caption
          key={key}
        >{`${nutrients[key].label} ${tallyText(nutrients[key], totals[key])}${key === keys.at(-1) ? "" : " ·"}`}</Caption>
      ))}
    </View>
  );
}
