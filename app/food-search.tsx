import { type ReactNode, useState } from "react";
import { FlatList, View } from "react-native";
import { dayTitle } from "@/domain/diary/days";
import { SLOT_NAMES } from "@/domain/diary/mealSlots";
import { type Filter, FILTERS } from "@/domain/search/filters";
import { CatalogNotices } from "@/presentation/components/search/CatalogNotices";
import { ResultCard } from "@/presentation/components/search/ResultCard";
import { SearchField } from "@/presentation/components/search/SearchField";
import { Caption, Heading } from "@/presentation/components/ui/AppText";
import { Button } from "@/presentation/components/ui/Button";
import { Choices } from "@/presentation/components/ui/Choices";
import { EmptyCard } from "@/presentation/components/ui/EmptyCard";
import { Screen, SCROLLING_LIST } from "@/presentation/components/ui/Screen";
import { BackBar } from "@/presentation/components/ui/TitleBar";
import { useSyncOnFocus } from "@/presentation/hooks/app/useSyncOnFocus";
import { MOST_RESULTS, useFoodSearch } from "@/presentation/hooks/search/useFoodSearch";
import type { ScreenProps } from "@/presentation/navigation/routes";
import { useToday } from "@/presentation/state/calendar";
import { layout } from "@/presentation/theme/layout";

const NO_MATCH = {
  title: "No foods match",
  hint: "Try fewer words or another tab, or enter the food from its label.",
};
const NOTHING_TYPED = {
  title: "Nothing here yet",
  hint: "Type the name of a food or drink, or create your own.",
};

export function FoodSearchScreen({
  route: { params: placement },
  navigation,
}: ScreenProps<"FoodSearch">): ReactNode {
  const today = useToday();
  const [typed, setTyped] = useState("");
  const [filter, setFilter] = useState<Filter>("All");
  const { query, results, recents } = useFoodSearch(typed, filter);
  const showsRecents = recents.length > 0;
  useSyncOnFocus();

  return (
    <Screen
      isList
      header={
        <BackBar
          title="Add food"
          eyebrow={`${dayTitle(placement.date, today)} · ${SLOT_NAMES[placement.mealSlot]}`}
        />
      }
    >
      <FlatList
        {...SCROLLING_LIST}
        data={showsRecents ? recents : results.map((item) => ({ item, quantity: item.serving }))}
        keyExtractor={({ item }) => item.id}
        renderItem={({ item: foodAmount }) => (
          <ResultCard {...foodAmount} placement={placement} isRecent={showsRecents} />
        )}
        ListHeaderComponent={
          <View style={layout.stack}>
            <SearchField autoFocus value={typed} onChangeText={setTyped} />
            <Choices
              role="tab"
              label="Kind of food"
              options={FILTERS}
              value={filter}
              onChange={setFilter}
            />
            <CatalogNotices />
            {showsRecents && <Heading>Recent</Heading>}
          </View>
        }
        ListEmptyComponent={<EmptyCard icon="magnify" {...(query ? NO_MATCH : NOTHING_TYPED)} />}
        ListFooterComponent={
          <View style={layout.stack}>
            {results.length === MOST_RESULTS && (
              <Caption>
                These are the first {MOST_RESULTS}. Type another word to narrow them.
              </Caption>
            )}
            <Button
              kind="outlined"
              label="Create custom food"
              onPress={() =>
                navigation.navigate("CustomFood", { name: typed.trim(), thenLog: placement })
              }
            />
            <Button
              kind="outlined"
              label="Create custom meal"
              onPress={() => navigation.navigate("MealBuilder", { thenLog: placement })}
            />
          </View>
        }
      />
    </Screen>
  );
}
