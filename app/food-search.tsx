import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { dayTitle } from "@/domain/diary/days";
import { SLOT_NAMES } from "@/domain/diary/mealSlots";
import { distinctNames } from "@/domain/names/distinctNames";
import { type Filter, FILTERS } from "@/domain/search/filters";
import { CatalogNotices } from "@/presentation/components/search/CatalogNotices";
import { ResultCard } from "@/presentation/components/search/ResultCard";
import { SearchField } from "@/presentation/components/search/SearchField";
import { Caption, Heading } from "@/presentation/components/ui/AppText";
import { Button } from "@/presentation/components/ui/Button";
import { Choices } from "@/presentation/components/ui/Choices";
import { EmptyCard } from "@/presentation/components/ui/EmptyCard";
import { ListScreen } from "@/presentation/components/ui/Screen";
import { BackBar } from "@/presentation/components/ui/TitleBar";
import { MOST_RESULTS, useFoodSearch } from "@/presentation/hooks/search/useFoodSearch";
import type { ScreenProps } from "@/presentation/navigation/routes";
import { usePlacement, useToday } from "@/presentation/state/calendar";
import { layout } from "@/presentation/theme/layout";

const NO_MATCH = {
  title: "No foods match",
  hint: "Try fewer words or another tab, or enter the food from its label.",
};
const NOTHING_TYPED = {
  title: "Nothing here yet",
  hint: "Type the name of a food or drink, or create your own.",
};

export function FoodSearchScreen({ navigation }: ScreenProps<"FoodSearch">): ReactNode {
  const [today, placement] = [useToday(), usePlacement()];
  const [typed, setTyped] = useState("");
  const [filter, setFilter] = useState<Filter>("All");
  const { query, results, recents } = useFoodSearch(typed, filter);
  const showsRecents = recents.length > 0;
  const rows = showsRecents ? recents : results.map((item) => ({ item, quantity: item.serving }));
  const names = distinctNames(rows.map(({ item }) => item));

  return (
    <ListScreen
      header={
        <BackBar
          title="Add food"
          eyebrow={`${dayTitle(placement.date, today)} · ${SLOT_NAMES[placement.mealSlot]}`}
        />
      }

      data={rows}
      keyExtractor={({ item }) => item.id}
      renderItem={({ item: foodAmount, index }) => (
        <View style={layout.listRow}>
          <ResultCard {...foodAmount} name={names[index]} isRecent={showsRecents} />
        </View>
      )}
      ListFooterComponent={
        <View style={layout.listRow}>
          {results.length === MOST_RESULTS && (
            <Caption>These are the first {MOST_RESULTS}. Type another word to narrow them.</Caption>
          )}
          <Button
            kind="outlined"
            label="Create custom food"
            onPress={() => navigation.navigate("CustomFood", { name: typed.trim(), thenLog: true })}
          />
          <Button
            kind="outlined"
            label="Create custom meal"
            onPress={() => navigation.navigate("MealBuilder", { thenLog: true })}
          />
        </View>
      }
    >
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
      {!showsRecents && results.length === 0 && (
        <EmptyCard icon="magnify" {...(query ? NO_MATCH : NOTHING_TYPED)} />
      )}
    </ListScreen>
  );
}
