import type { ReactNode } from "react";
import { View } from "react-native";
import { phosphorusPerProtein } from "@/domain/breakdown/breakdown";
import { drinkTexts } from "@/domain/breakdown/drinks";
import { NUTRIENTS } from "@/domain/nutrients/nutrientTable";
import { tallyText } from "@/domain/nutrients/nutrientText";
import { tallyOf } from "@/domain/nutrients/tally";
import { Amount } from "@/presentation/components/nutrients/Amount";
import { Caption, Heading } from "@/presentation/components/ui/AppText";
import { Card } from "@/presentation/components/ui/Card";
import { unitsKept } from "@/presentation/components/ui/unitsKept";
import { useNutrients } from "@/presentation/hooks/account/usePreferences";
import { layout } from "@/presentation/theme/layout";
import type { Explained } from "./explained";

/** Dietitians give this ratio in mg/g, whatever unit phosphorus is shown in. */
const RATIO = { ...NUTRIENTS.phosphorusMg, unit: "mg/g", decimals: 1 };

export function FluidCard({ breakdown }: Explained): ReactNode {
  const { waterMl } = useNutrients();
  return (
    <Card testID="fluid-card">
      <View style={layout.spread}>
        <Heading>Fluid counted</Heading>
        <Amount nutrient={waterMl} tally={breakdown.totals.waterMl} type="title" />
      </View>
      {drinkTexts(breakdown, waterMl).map((text, index) => (
        <Caption key={index} color="ink">
          {unitsKept(text)}
        </Caption>
      ))}
      <Caption>
        The water in drinks, soups, gravy and ices counts. Solid foods are not counted.
      </Caption>
    </Card>
  );
}

export function PhosphorusCard({ breakdown: { totals } }: Explained): ReactNode {
  const { phosphorusMg, proteinG } = useNutrients();
  const ratio = phosphorusPerProtein(totals);
  return (
    <Card testID={ratio === null ? undefined : "ratio-card"}>
      <View style={layout.spread}>
        <Heading>{ratio === null ? "About phosphorus" : "Phosphorus to protein"}</Heading>
        {ratio !== null && <Amount nutrient={RATIO} tally={tallyOf(ratio)} type="title" />}
      </View>
      {ratio !== null && (
        <Caption color="ink">
          {unitsKept(
            `${tallyText(phosphorusMg, totals.phosphorusMg)} of phosphorus came with ${tallyText(proteinG, totals.proteinG)} of protein. The lower this figure, the less phosphorus comes with each gram of protein.`,
          )}
        </Caption>
      )}
      <Caption>
        {
          "Phosphate additives may be missing from USDA's and labels' figures, so processed foods can hold more than is shown."
        }
      </Caption>
    </Card>
  );
}

export const Credit = (): ReactNode => (
  <Caption>
    Values are from USDA FoodData Central or your own foods, as logged. Lines are rounded, so they
    may not add up exactly.
  </Caption>
);
