import { memo, type ReactNode } from "react";
import { View } from "react-native";
import { totalsOf } from "@/domain/diary/entry";
import { type MealSlot, SLOT_NAMES } from "@/domain/diary/mealSlots";
import { shareOfText } from "@/domain/nutrients/nutrientText";
import type { Totals } from "@/domain/nutrients/tally";
import { SLOT_ICONS } from "@/presentation/components/diary/SlotChoices";
import { NutrientGrid } from "@/presentation/components/nutrients/NutrientGrid";
import { AppText, Caption } from "@/presentation/components/ui/AppText";
import { Button } from "@/presentation/components/ui/Button";
import { Card } from "@/presentation/components/ui/Card";
import { Icon } from "@/presentation/components/ui/Icon";
import { Tap } from "@/presentation/components/ui/Tap";
import type { DiaryEntry } from "@/presentation/hooks/diary/useDiary";
import { useRoutes } from "@/presentation/navigation/routes";
import { shownDay } from "@/presentation/state/calendar";
import { layout, RADIUS } from "@/presentation/theme/layout";
import { themedStyles } from "@/presentation/theme/theme";
import { EntryRow } from "./EntryRow";

const useStyles = themedStyles((colors) => ({
  tile: { padding: 10, borderRadius: RADIUS.control, borderWidth: 1, borderColor: colors.line },
}));

const SlotHeading = memo(function SlotHeading({ mealSlot }: { mealSlot: MealSlot }): ReactNode {
  const navigation = useRoutes();
  const name = SLOT_NAMES[mealSlot];
  return (
    <View style={layout.wrap}>
      <Tap
        aria-label={`${name} breakdown`}
        style={[layout.row, layout.grow]}
        onPress={() =>
          navigation.navigate("Breakdown", {
            date: shownDay(),
            scope: { kind: "meal", slot: mealSlot },
          })
        }
      >
        <View style={useStyles().tile}>
          <Icon name={SLOT_ICONS[mealSlot]} />
        </View>
        <View style={layout.shrink}>
          <AppText type="heading">{name}</AppText>
          <Caption color="green">See breakdown ›</Caption>
        </View>
      </Tap>
      <Button
        kind="outlined"
        icon="plus"
        label="Add"
        aria-label={`Add to ${name}`}
        onPress={() => navigation.navigate("FoodSearch", { date: shownDay(), mealSlot })}
      />
    </View>
  );
});

interface Props {
  slot: MealSlot;
  dayEntries: DiaryEntry[];
  dayTotals: Totals;
}

export const SlotCard = memo(function SlotCard({ slot, dayEntries, dayTotals }: Props): ReactNode {
  const entries = dayEntries.filter(({ mealSlot }) => mealSlot === slot);
  const totals = totalsOf(entries);
  return (
    <Card testID={`meal-${slot}`}>
      <SlotHeading mealSlot={slot} />
      {entries.length > 0 && (
        <View testID="subtotal">
          <NutrientGrid
            totals={totals}
            noteOf={(key) => shareOfText(totals[key], dayTotals[key], "day")}
          />
        </View>
      )}
      {entries.map((entry) => (
        <EntryRow key={entry.id} entry={entry} />
      ))}
    </Card>
  );
});
