import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { type Breakdown, ingredientsOf, type Source } from "@/domain/breakdown/breakdown";
import { NutrientGrid } from "@/presentation/components/nutrients/NutrientGrid";
import { AppText, Caption } from "@/presentation/components/ui/AppText";
import { Card, useSurfaces } from "@/presentation/components/ui/Card";
import { Icon } from "@/presentation/components/ui/Icon";
import { Tap } from "@/presentation/components/ui/Tap";
import { layout } from "@/presentation/theme/layout";
import { sourcePortionText } from "./SourceLine";

function Line({ source }: { source: Source }): ReactNode {
  const surfaces = useSurfaces();
  return (
    <View style={source.partIndex === null ? surfaces.ruled : surfaces.inset}>
      <View>
        <AppText type="label">{source.name}</AppText>
        <Caption>{sourcePortionText(source)}</Caption>
      </View>
      <NutrientGrid totals={source.totals} />
      {ingredientsOf(source).map((ingredient) => (
        <Line key={ingredient.id} source={ingredient} />
      ))}
    </View>
  );
}

/** Seven columns do not fit a phone, so each food's six values sit under its name, always in the same places. */
export function FullTable({ breakdown }: { breakdown: Breakdown }): ReactNode {
  const surfaces = useSurfaces();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <Card testID="full-table">
      <Tap aria-expanded={isOpen} style={layout.row} onPress={() => setIsOpen(!isOpen)}>
        <AppText type="heading" style={layout.fill}>
          All foods, all nutrients
        </AppText>
        <Icon name={isOpen ? "chevron-up" : "chevron-down"} />
      </Tap>
      {isOpen && (
        <>
          {breakdown.sources.map((source) => (
            <Line key={source.id} source={source} />
          ))}
          <View style={surfaces.ruled}>
            <AppText type="heading">Total</AppText>
            <NutrientGrid totals={breakdown.totals} />
          </View>
        </>
      )}
    </Card>
  );
}
