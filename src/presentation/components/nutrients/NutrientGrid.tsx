import type { ReactNode } from "react";
import { View } from "react-native";
import { NUTRIENT_KEYS, type NutrientKey } from "@/domain/nutrients/nutrientTable";
import type { Totals } from "@/domain/nutrients/tally";
import { useCellStyle } from "@/presentation/components/ui/Grid";
import { useNutrients } from "@/presentation/hooks/account/usePreferences";
import { layout } from "@/presentation/theme/layout";
import { Amount } from "./Amount";

interface Props {
  totals: Totals;
  noteOf?(key: NutrientKey): string;
}

export function NutrientGrid({ totals, noteOf }: Props): ReactNode {
  const nutrients = useNutrients();
  const cell = useCellStyle({ columns: 3, cellWidth: 84 });
  return (
    <View style={layout.grid}>
      {NUTRIENT_KEYS.map((key) => (
        <Amount
          key={key}
          style={cell}
          nutrient={nutrients[key]}
          tally={totals[key]}
          above={nutrients[key].label}
          below={noteOf?.(key)}
        />
      ))}
    </View>
  );
}
