import { type ReactElement, type ReactNode, useMemo, useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import type { Change } from "@/domain/breakdown/changes";
import { heldInPlace, topLines } from "@/domain/breakdown/lines";
import type { Source } from "@/domain/breakdown/sources";
import { AnswerCard } from "@/presentation/components/breakdown/AnswerCard";
import { BreakdownHeader, ScopeBar } from "@/presentation/components/breakdown/BreakdownHeader";
import { WorkbenchContext } from "@/presentation/components/breakdown/explained";
import { FoodPicker } from "@/presentation/components/breakdown/FoodPicker";
import { NutrientTiles } from "@/presentation/components/breakdown/NutrientTiles";
import { factRows, sourceRows } from "@/presentation/components/breakdown/pageRows";
import { PreviewCard } from "@/presentation/components/breakdown/PreviewCard";
import { scopeName } from "@/presentation/components/breakdown/ScopeTabs";
import { SourcesHeading } from "@/presentation/components/breakdown/SourcesHeading";
import { TrialActions } from "@/presentation/components/breakdown/TrialActions";
import { WayBackOffer } from "@/presentation/components/breakdown/WayBackOffer";
import { StarFruitCaution } from "@/presentation/components/foods/StarFruitCaution";
import { MissingEntriesNotice } from "@/presentation/components/sync/MissingEntriesNotice";
import { Button } from "@/presentation/components/ui/Button";
import { EmptyCard } from "@/presentation/components/ui/EmptyCard";
import { ListScreen } from "@/presentation/components/ui/Screen";
import { useNutrients } from "@/presentation/hooks/account/usePreferences";
import { useInquiry } from "@/presentation/hooks/breakdown/useInquiry";
import { useOpenLines } from "@/presentation/hooks/breakdown/useOpenLines";
import { useTrial } from "@/presentation/hooks/breakdown/useTrial";
import { useAddFood } from "@/presentation/hooks/diary/useAddFood";
import type { ScreenProps } from "@/presentation/navigation/routes";
import { useTextScale } from "@/presentation/theme/typography";

/** In a lower window, at the usual text size, a footer would crowd out the page, so the actions follow the preview. */
const ROOM_FOR_FOOTER = 560;

const styles = StyleSheet.create({ answer: { gap: 8 } });

export function BreakdownScreen({ route: { params } }: ScreenProps<"Breakdown">): ReactNode {
  const { date } = params;
  const [scope, setScope] = useState(params.scope);
  const [view, setView] = useState<Source["kind"]>("food");
  const [isTableOpen, setIsTableOpen] = useState(false);
  const [replacing, pickFoodFor] = useState<Source | null>(null);
  const { inquiry, isLoaded, selectNutrient } = useInquiry(date, scope, params.nutrient);
  const { breakdown, key } = inquiry;
  const explained = { breakdown, nutrient: useNutrients()[key] };
  const trial = useTrial(breakdown);
  const { path, open, reveal, track, ...scrolling } = useOpenLines<ReactElement>(
    `${scopeName(scope)} ${view} ${key}`,
  );
  const ranked = useMemo(() => topLines(breakdown, view, key), [breakdown, view, key]);
  const list = { ...heldInPlace(ranked, path[0]), path, changes: trial.changes, onOpen: open };
  const isLineOpen = list.held !== undefined && !list.held.isLeftOut;
  const hasFoods = breakdown.entries.length > 0;

  const addFoodTo = useAddFood();
  const mealSlot =
    scope.kind === "meal"
      ? scope.slot
      : scope.kind === "dish"
        ? breakdown.entries[0]?.mealSlot
        : undefined;
  const addFood = (): void => addFoodTo({ date, mealSlot });

  function previewWayBack(changes: Change[]): void {
    trial.replaceAll(changes);
    open([]);
  }

  const hasFooter = useWindowDimensions().height / useTextScale() >= ROOM_FOR_FOOTER;
  const actions = trial.preview?.ok && <TrialActions {...explained} onApplied={reveal} />;
  const preview = (
    <PreviewCard breakdown={breakdown} trial={trial} isInset={isLineOpen}>
      {!hasFooter && actions}
    </PreviewCard>
  );

  return (
    <WorkbenchContext value={{ inquiry, trial, preview, track, pickFoodFor }}>
      <ListScreen
        {...scrolling}
        header={<BreakdownHeader date={date} breakdown={breakdown} onAddFood={addFood} />}
        footer={hasFooter && actions}
        data={
          hasFoods
            ? [
                ...sourceRows(explained, list),
                ...factRows(explained, isTableOpen, () => setIsTableOpen(!isTableOpen)),
              ]
            : []
        }
        renderItem={({ item }) => item}
        initialNumToRender={4}
        windowSize={7}
      >
        <View style={styles.answer}>
          <ScopeBar breakdown={breakdown} onChange={setScope} />
          <MissingEntriesNotice days={[date]} />
          <StarFruitCaution foods={breakdown.entries} />
          {hasFoods && (
            <AnswerCard {...explained}>
              <WayBackOffer
                {...explained}
                onPreview={previewWayBack}
                onSeeDay={() => {
                  selectNutrient(key);
                  setScope({ kind: "day" });
                }}
              />
            </AnswerCard>
          )}
          {!isLineOpen && preview}
          {hasFoods && <NutrientTiles {...explained} onSelect={selectNutrient} />}
          {hasFoods && <SourcesHeading breakdown={breakdown} view={view} onView={setView} />}
          {!hasFoods && isLoaded && breakdown.isWhole && (
            <EmptyCard
              icon="silverware-fork-knife"
              title="Nothing logged here"
              hint="Add a food to see what it brings to the day."
            >
              <Button icon="plus" label="Add" onPress={addFood} />
            </EmptyCard>
          )}
        </View>
      </ListScreen>
      {replacing && <FoodPicker source={replacing} onClose={() => pickFoodFor(null)} />}
    </WorkbenchContext>
  );
}
