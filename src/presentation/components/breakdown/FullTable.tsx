import { memo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { Breakdown } from "@/domain/breakdown/breakdown";
import { entriesOf, ingredientSources, type Source } from "@/domain/breakdown/sources";
import { sourcePortionText, sourceTitle } from "@/domain/breakdown/sourceText";
import { hasIngredients } from "@/domain/foods/part";
import { NutrientGrid } from "@/presentation/components/nutrients/NutrientGrid";
import { AppText, Caption } from "@/presentation/components/ui/AppText";
import { useSurfaces } from "@/presentation/components/ui/Card";
import { Icon } from "@/presentation/components/ui/Icon";
import { Tap } from "@/presentation/components/ui/Tap";
import { layout } from "@/presentation/theme/layout";
import { CardSlice } from "./CardSlice";

interface LineProps {
  breakdown: Breakdown;
  source: Source;
}

const styles = StyleSheet.create({ line: { gap: 6, paddingVertical: 4 } });

export function TableHeading({ isOpen, onPress }: { isOpen: boolean; onPress(): void }): ReactNode {
  return (
    <CardSlice isFirst isLast={!isOpen}>
      <Tap aria-expanded={isOpen} style={layout.row} onPress={onPress}>
        <AppText type="heading" style={layout.fill}>
          All foods, all nutrients
        </AppText>
        <Icon name={isOpen ? "chevron-up" : "chevron-down"} />
      </Tap>
    </CardSlice>
  );
}

const Values = ({ breakdown, source, dish }: LineProps & { dish?: Source }): ReactNode => (
  <>
    <View>
      <AppText type="label">{sourceTitle(source)}</AppText>
      <Caption>{sourcePortionText(source, breakdown.scope, dish)}</Caption>
    </View>
    <NutrientGrid totals={source.totals} />
  </>
);

/** Seven columns do not fit a phone, so each food's six values sit under its name, always in the same places. */
export const TableRow = memo(function TableRow({ breakdown, source }: LineProps): ReactNode {
  const surfaces = useSurfaces();
  return (
    <CardSlice testID="table-row">
      <View style={styles.line}>
        <Values breakdown={breakdown} source={source} />
        {ingredientSources(entriesOf(source).filter(hasIngredients)).map((ingredient) => (
          <View key={ingredient.id} style={surfaces.inset}>
            <Values breakdown={breakdown} source={ingredient} dish={source} />
          </View>
        ))}
      </View>
    </CardSlice>
  );
});

export const TableTotal = ({ breakdown }: { breakdown: Breakdown }): ReactNode => (
  <CardSlice isLast testID="table-row">
    <View style={styles.line}>
      <AppText type="heading">Total</AppText>
      <NutrientGrid totals={breakdown.totals} />
    </View>
  </CardSlice>
);
