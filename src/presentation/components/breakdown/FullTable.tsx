import { memo, type ReactNode, useState } from "react";
import { View } from "react-native";
import { type Breakdown, ingredientsOf, type Source } from "@/domain/breakdown/breakdown";
import { NutrientGrid } from "@/presentation/components/nutrients/NutrientGrid";
import { AppText, Caption } from "@/presentation/components/ui/AppText";
import { Card, useSurfaces } from "@/presentation/components/ui/Card";
import { Icon } from "@/presentation/components/ui/Icon";
import { Tap } from "@/presentation/components/ui/Tap";
import { useAfterPaint } from "@/presentation/hooks/ui/useAfterPaint";
import { layout } from "@/presentation/theme/layout";
import { sourcePortionText } from "./SourceLine";

/** Painted before the rest. */
const LINES_IN_VIEW = 4;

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
export const FullTable = memo(function FullTable({
  breakdown,
}: {
  breakdown: Breakdown;
}): ReactNode {
  const surfaces = useSurfaces();
  const [isOpen, setIsOpen] = useState(false);
  const isSettled = useAfterPaint(isOpen);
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
          {breakdown.sources.slice(0, isSettled ? undefined : LINES_IN_VIEW).map((source) => (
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
});
