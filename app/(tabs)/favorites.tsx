import { type ReactNode, useMemo } from "react";
import { View } from "react-native";
import { dayTitle } from "@/domain/diary/days";
import { SLOT_NAMES } from "@/domain/diary/mealSlots";
import { findLoggables, inNameOrder, type Loggable } from "@/domain/foods/loggable";
import { distinctNames } from "@/domain/names/distinctNames";
import { SlotChoices } from "@/presentation/components/diary/SlotChoices";
import { FoodCard } from "@/presentation/components/foods/FoodCard";
import { CatalogNotices } from "@/presentation/components/search/CatalogNotices";
import { Button } from "@/presentation/components/ui/Button";
import { EmptyCard } from "@/presentation/components/ui/EmptyCard";
import { ListScreen } from "@/presentation/components/ui/Screen";
import { TitleBar } from "@/presentation/components/ui/TitleBar";
import { useFoodLookup } from "@/presentation/hooks/foods/useFoodLookup";
import { useStarredIds } from "@/presentation/hooks/foods/useStarredIds";
import { useRoutes } from "@/presentation/navigation/routes";
import { chooseSlot, usePlacement, useToday } from "@/presentation/state/calendar";
import { logFood } from "@/presentation/state/diaryActions";
import { setStarred } from "@/presentation/state/foodActions";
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
  const [today, { date, mealSlot }] = [useToday(), usePlacement()];
  const [lookup, starred] = [useFoodLookup(), useStarredIds()];
  const items = useMemo(() => inNameOrder(findLoggables(lookup, [...starred])), [lookup, starred]);
  const names = distinctNames(items);

  return (
    <ListScreen
      header={
        <TitleBar
          title="Favorites"
          eyebrow={`Logs to ${dayTitle(date, today)} · ${SLOT_NAMES[mealSlot]}`}
        />
      }
      data={items}
      renderItem={({ item, index }) => (
        <View style={layout.listRow}>
          <FoodCard
            item={item}
            name={names[index]}
            quantity={item.serving}
            onOpen={() => navigation.navigate("FoodDetail", { id: item.id })}
            onLog={() => logFood({ item, quantity: item.serving })}
            onRemove={() => unstar(item)}
          />
        </View>
      )}
    >
      {starred.size === 0 ? (
        <EmptyCard
          icon="star-outline"
          title="No favorites yet"
          hint="Tap the star on a food or meal to keep it here."
        >
          <Button label="Find a food" onPress={() => navigation.navigate("FoodSearch")} />
        </EmptyCard>
      ) : (
        <SlotChoices value={mealSlot} onChange={chooseSlot} />
      )}
      {items.length < starred.size && <CatalogNotices />}
    </ListScreen>
  );
}
