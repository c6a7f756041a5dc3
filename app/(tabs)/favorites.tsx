import { type ReactNode, useEffect, useMemo, useState } from "react";
import { FlatList, View } from "react-native";
import { dayTitle } from "@/domain/diary/days";
import { type MealSlot, SLOT_NAMES, slotAt } from "@/domain/diary/mealSlots";
import { findLoggables, inNameOrder, type Loggable } from "@/domain/foods/loggable";
import { NewAlertBanner } from "@/presentation/components/alerts/AlertBanner";
import { SlotChoices } from "@/presentation/components/diary/SlotChoices";
import { FoodCard } from "@/presentation/components/foods/FoodCard";
import { CatalogNotices } from "@/presentation/components/search/CatalogNotices";
import { Button } from "@/presentation/components/ui/Button";
import { EmptyCard } from "@/presentation/components/ui/EmptyCard";
import { Screen, SCROLLING_LIST } from "@/presentation/components/ui/Screen";
import { TitleBar } from "@/presentation/components/ui/TitleBar";
import { useSyncOnFocus } from "@/presentation/hooks/app/useSyncOnFocus";
import { useFoodLookup, useStarredIds } from "@/presentation/hooks/foods/useFoodLookup";
import { useRoutes } from "@/presentation/navigation/routes";
import { useCalendar } from "@/presentation/state/calendar";
import { logFood } from "@/presentation/state/diaryActions";
import { setStarred } from "@/presentation/state/libraryActions";
import { showMessage } from "@/presentation/state/message";
import { layout } from "@/presentation/theme/layout";

async function unstar(item: Loggable): Promise<void> {
  if (await setStarred(item, false))
    showMessage({
      text: "Favorite removed.",
      actions: [{ label: "Undo", onPress: () => setStarred(item, true) }],
    });
}

export function FavoritesScreen(): ReactNode {
  const navigation = useRoutes();
  const { today, shownDay: date } = useCalendar();
  const [chosenSlot, setChosenSlot] = useState<MealSlot>();
  // Each visit starts from the meal for the time of day.
  useEffect(() => () => setChosenSlot(undefined), []);
  const placement = { date, mealSlot: chosenSlot ?? slotAt(new Date()) };
  const [lookup, starred] = [useFoodLookup(), useStarredIds()];
  const items = useMemo(() => inNameOrder(findLoggables(lookup, [...starred])), [lookup, starred]);
  useSyncOnFocus();

  const header = (
    <>
      <TitleBar
        title="Favorites"
        eyebrow={`Logs to ${dayTitle(date, today)} · ${SLOT_NAMES[placement.mealSlot]}`}
      />
      <NewAlertBanner />
    </>
  );

  return (
    <Screen isList header={header}>
      <FlatList
        {...SCROLLING_LIST}
        data={items}
        renderItem={({ item }) => (
          <FoodCard
            item={item}
            quantity={item.serving}
            onOpen={() => navigation.navigate("FoodDetail", { ...placement, id: item.id })}
            onLog={() => logFood({ item, quantity: item.serving }, placement)}
            onRemove={() => unstar(item)}
          />
        )}
        ListHeaderComponent={
          starred.size === 0 ? (
            <EmptyCard
              icon="star-outline"
              title="No favorites yet"
              hint="Tap the star on a food or meal to keep it here."
            >
              <Button
                label="Find a food"
                onPress={() => navigation.navigate("FoodSearch", placement)}
              />
            </EmptyCard>
          ) : (
            <View style={layout.stack}>
              <SlotChoices value={placement.mealSlot} onChange={setChosenSlot} />
              {items.length < starred.size && <CatalogNotices />}
            </View>
          )
        }
      />
    </Screen>
  );
}
