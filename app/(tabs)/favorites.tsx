import { type ReactNode, useMemo } from "react";
import { StyleSheet } from "react-native";
import { dayTitle } from "@/domain/diary/days";
import { foodRows, listed } from "@/domain/diary/foodChoices";
import { SLOT_NAMES } from "@/domain/diary/mealSlots";
import { findLoggables, inNameOrder, type Loggable } from "@/domain/foods/loggable";
import { spokenName } from "@/domain/names/spokenName";
import { SlotChoices } from "@/presentation/components/diary/SlotChoices";
import { CatalogNotices } from "@/presentation/components/search/CatalogNotices";
import { ResultCard } from "@/presentation/components/search/ResultCard";
import { Button } from "@/presentation/components/ui/Button";
import { EmptyCard } from "@/presentation/components/ui/EmptyCard";
import { ListScreen } from "@/presentation/components/ui/Screen";
import { TitleBar } from "@/presentation/components/ui/TitleBar";
import { useFoodLookup } from "@/presentation/hooks/foods/useFoodLookup";
import { useStarredIds } from "@/presentation/hooks/foods/useStarredIds";
import { useRecents } from "@/presentation/hooks/search/useRecents";
import { useRoutes } from "@/presentation/navigation/routes";
import { chooseSlot, usePlacement, useToday } from "@/presentation/state/calendar";
import { logFood } from "@/presentation/state/diaryActions";
import { setStarred } from "@/presentation/state/foodActions";
import { showMessage } from "@/presentation/state/message";

const styles = StyleSheet.create({ remove: { alignSelf: "flex-start", marginVertical: -6 } });

async function unstar(item: Loggable): Promise<void> {
  if (await setStarred(item, false))
    showMessage({
      text: `Removed ${spokenName(item)} from Favorites.`,
      actions: [{ label: "Undo", onPress: () => setStarred(item, true) }],
    });
}

export function FavoritesScreen(): ReactNode {
  const navigation = useRoutes();
  const [today, { date, mealSlot }] = [useToday(), usePlacement()];
  const [lookup, starred, habits] = [useFoodLookup(), useStarredIds(), useRecents()];
  const items = useMemo(() => inNameOrder(findLoggables(lookup, [...starred])), [lookup, starred]);
  const choices = useMemo(() => {
    const rows = habits ? foodRows(items.map(listed), habits.lastQuantity) : [];
    return rows.flatMap((row) => row.choice() ?? []);
  }, [items, habits]);

  return (
    <ListScreen
      header={
        <TitleBar
          title="Favorites"
          eyebrow={`Logs to ${dayTitle(date, today)} · ${SLOT_NAMES[mealSlot]}`}
        />
      }
      data={choices}
      keyExtractor={({ item }) => item.id}
      renderItem={({ item: choice }) => (
        <ResultCard choice={choice} onLog={logFood}>
          <Button
            kind="link"
            label="Remove"
            aria-label={`Remove ${choice.name}`}
            style={styles.remove}
            onPress={() => unstar(choice.item)}
          />
        </ResultCard>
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
