import { memo, type ReactNode } from "react";
import { View } from "react-native";
import { shallow } from "zustand/shallow";
import type { DiaryEntry } from "@/data/diary/diaryRepository";
import type { DayRow } from "@/domain/diary/dayRows";
import { type MealSlot, SLOT_NAMES } from "@/domain/diary/mealSlots";
import { SLOT_ICONS } from "@/presentation/components/diary/SlotChoices";
import { AppText, Caption } from "@/presentation/components/ui/AppText";
import { Button } from "@/presentation/components/ui/Button";
import { Icon } from "@/presentation/components/ui/Icon";
import { Tap } from "@/presentation/components/ui/Tap";
import { useAddFood } from "@/presentation/hooks/diary/useAddFood";
import { useRoutes } from "@/presentation/navigation/routes";
import { useShownDay } from "@/presentation/state/calendar";
import { BLOCK_GAP, layout, RADIUS } from "@/presentation/theme/layout";
import { themedStyles } from "@/presentation/theme/theme";
import { CARD_PADDING, ColumnHeadings } from "./Columns";
import { EntryRow } from "./EntryRow";
import { SubtotalRow } from "./SubtotalRow";

/** A meal's card is cut into rows: a top, a middle for each entry, and a bottom. */
const useStyles = themedStyles((colors) => ({
  middle: {
    paddingHorizontal: CARD_PADDING,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  top: {
    marginTop: BLOCK_GAP,
    paddingTop: 10,
    paddingBottom: 6,
    borderTopWidth: 1,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  },
  bottom: {
    paddingBottom: 10,
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
  },
}));

function MealHeading({ slot }: { slot: MealSlot }): ReactNode {
  const [navigation, addFood, date] = [useRoutes(), useAddFood(), useShownDay()];
  const name = SLOT_NAMES[slot];
  return (
    <View style={layout.wrap}>
      <Tap
        aria-label={`${name} breakdown`}
        style={[layout.row, layout.grow]}
        onPress={() => navigation.navigate("Breakdown", { date, scope: { kind: "meal", slot } })}
      >
        <Icon name={SLOT_ICONS[slot]} size={26} />
        <View style={layout.shrink}>
          <AppText type="heading">{name}</AppText>
          <Caption color="green">See breakdown&nbsp;›</Caption>
        </View>
      </Tap>
      <Button
        kind="outlined"
        icon="plus"
        label="Add"
        aria-label={`Add to ${name}`}
        onPress={() => addFood({ mealSlot: slot })}
      />
    </View>
  );
}

export const DiaryRow = memo(
  function DiaryRow({ row }: { row: DayRow<DiaryEntry> }): ReactNode {
    const styles = useStyles();
    switch (row.kind) {
      case "heading":
        return (
          <View style={[styles.middle, styles.top, row.isEmpty && styles.bottom]}>
            <MealHeading slot={row.slot} />
            {row.hasColumns && <ColumnHeadings />}
          </View>
        );
      case "entry":
        return (
          <View testID={`meal-${row.entry.mealSlot}`} style={styles.middle}>
            <EntryRow entry={row.entry} hasColumns={row.hasColumns} />
          </View>
        );
      case "subtotal":
        return (
          <View style={[styles.middle, styles.bottom]}>
            <SubtotalRow subtotal={row.subtotal} hasColumns={row.hasColumns} />
          </View>
        );
    }
  },
  (before, after) => shallow(before.row, after.row),
);
