import { type ReactNode, useMemo, useState } from "react";
import { View } from "react-native";
import { buildBreakdown } from "@/domain/breakdown/breakdown";
import { AnswerCard } from "@/presentation/components/breakdown/AnswerCard";
import { BreakdownHeader } from "@/presentation/components/breakdown/BreakdownHeader";
import { FactCards } from "@/presentation/components/breakdown/FactCards";
import { FullTable } from "@/presentation/components/breakdown/FullTable";
import { scopeName, ScopeTabs } from "@/presentation/components/breakdown/ScopeTabs";
import { SixNutrientsCard } from "@/presentation/components/breakdown/SixNutrientsCard";
import { SourceList } from "@/presentation/components/breakdown/SourceList";
import { NotArrivedNotice } from "@/presentation/components/sync/StorageNotices";
import { Caption } from "@/presentation/components/ui/AppText";
import { Button } from "@/presentation/components/ui/Button";
import { Card } from "@/presentation/components/ui/Card";
import { EmptyCard } from "@/presentation/components/ui/EmptyCard";
import { Screen } from "@/presentation/components/ui/Screen";
import { useNutrients } from "@/presentation/hooks/account/usePreferences";
import { useNutrientSelection } from "@/presentation/hooks/breakdown/useNutrientSelection";
import { useAddFood } from "@/presentation/hooks/diary/useAddFood";
import { useDay } from "@/presentation/hooks/diary/useDiary";
import type { ScreenProps } from "@/presentation/navigation/routes";
import { layout } from "@/presentation/theme/layout";

export function BreakdownScreen({ route: { params } }: ScreenProps<"Breakdown">): ReactNode {
  const { date } = params;
  const [scope, setScope] = useState(params.scope);
  const { entries, goals, isLoaded, hasArrived } = useDay(date);
  const breakdown = useMemo(() => buildBreakdown(entries, goals, scope), [entries, goals, scope]);
  const foodCount = breakdown.sources.length;
  const { key, select, scrollRef, aboveSourcesRef } = useNutrientSelection(
    params.nutrient ?? breakdown.leading,
    `${scopeName(scope)} ${foodCount > 0}`,
  );
  const explained = { breakdown, nutrient: useNutrients()[key] };
  const addFoodTo = useAddFood();
  const addFood = (): void =>
    addFoodTo({ date, mealSlot: scope.kind === "meal" ? scope.slot : undefined });

  return (
    <Screen
      header={
        <BreakdownHeader date={date} scope={scope} foodCount={foodCount} onAddFood={addFood} />
      }
      scrollRef={scrollRef}
    >
      <View ref={aboveSourcesRef} collapsable={false} style={layout.stack}>
        <ScopeTabs value={scope} onChange={setScope} />
        {!hasArrived && <NotArrivedNotice />}
        {foodCount > 0 && <AnswerCard {...explained} />}
        {foodCount > 0 && <SixNutrientsCard {...explained} onSelect={select} />}
      </View>
      {foodCount === 0 && isLoaded && hasArrived && (
        <EmptyCard
          icon="silverware-fork-knife"
          title="Nothing logged here"
          hint="Add a food to see what it brings to the day."
        >
          <Button icon="plus" label="Add" onPress={addFood} />
        </EmptyCard>
      )}
      {foodCount > 0 && (
        <>
          <Card title={`Where the ${explained.nutrient.noun} came from`}>
            <SourceList {...explained} sources={breakdown.sources} />
          </Card>
          <FactCards breakdown={breakdown} />
          <FullTable breakdown={breakdown} />
          <Caption>
            Values are from USDA FoodData Central or your own foods, as logged. Lines are rounded,
            so they may not add up exactly.
          </Caption>
        </>
      )}
    </Screen>
  );
}
