import type { ReactNode } from "react";
import { View } from "react-native";
import type { Breakdown } from "@/domain/breakdown/breakdown";
import { drinkTexts } from "@/domain/breakdown/sentences";
import { NUTRIENTS } from "@/domain/nutrients/nutrientTable";
import { tallyText } from "@/domain/nutrients/nutrientText";
import { tallyOf } from "@/domain/nutrients/tally";
import { Amount } from "@/presentation/components/nutrients/Amount";
import { Caption, Heading } from "@/presentation/components/ui/AppText";
import { Card } from "@/presentation/components/ui/Card";
import { layout } from "@/presentation/theme/layout";

const { waterMl, phosphorusMg, proteinG } = NUTRIENTS;
const RATIO = { ...phosphorusMg, unit: "mg/g", decimals: 1 };

export function FactCards({
  breakdown: { totals, drinks, phosphorusPerProtein },
}: {
  breakdown: Breakdown;
}): ReactNode {
  return (
    <>
      <Card testID="fluid-card">
        <View style={layout.spread}>
          <Heading>Fluid counted</Heading>
          <Amount nutrient={waterMl} tally={totals.waterMl} type="title" />
        </View>
        {drinkTexts(drinks).map((text, index) => (
          <Caption key={index} color="ink">
            {text}
          </Caption>
        ))}
        <Caption>The water in drinks, soups and ices counts. Solid foods are not counted.</Caption>
      </Card>
      {phosphorusPerProtein !== null && (
        <Card testID="ratio-card">
          <View style={layout.spread}>
            <Heading>Phosphorus to protein</Heading>
            <Amount nutrient={RATIO} tally={tallyOf(phosphorusPerProtein)} type="title" />
          </View>
          <Caption>{`${tallyText(phosphorusMg, totals.phosphorusMg)} phosphorus with ${tallyText(proteinG, totals.proteinG)} protein.`}</Caption>
        </Card>
      )}
    </>
  );
}
