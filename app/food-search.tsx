import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { dayTitle } from "@/domain/diary/days";
import { SLOT_NAMES } from "@/domain/diary/mealSlots";
import { countOf } from "@/domain/numbers/numberText";
import { type Filter, FILTERS } from "@/domain/search/filters";
import { CatalogNotices } from "@/presentation/components/search/CatalogNotices";
import { RepeatCard } from "@/presentation/components/search/RepeatCard";
import { ResultCard } from "@/presentation/components/search/ResultCard";
import { SearchEnding } from "@/presentation/components/search/SearchEnding";
import { SearchField } from "@/presentation/components/search/SearchField";
import { SearchNote } from "@/presentation/components/search/SearchNote";
import { Heading } from "@/presentation/components/ui/AppText";
import { Button } from "@/presentation/components/ui/Button";
import { Choices } from "@/presentation/components/ui/Choices";
import { ListScreen } from "@/presentation/components/ui/Screen";
import { BackBar } from "@/presentation/components/ui/TitleBar";
import { useFoodSearch } from "@/presentation/hooks/search/useFoodSearch";
import { useMealLogging } from "@/presentation/hooks/search/useMealLogging";
import { useRoomForResults } from "@/presentation/hooks/search/useRoomForResults";
import type { ScreenProps } from "@/presentation/navigation/routes";
import { usePlacement, useToday } from "@/presentation/state/calendar";

export function FoodSearchScreen({ navigation }: ScreenProps<"FoodSearch">): ReactNode {
  const [today, { date, mealSlot }] = [useToday(), usePlacement()];
  const [filter, setFilter] = useState<Filter>("All");
  const search = useFoodSearch(filter);
  const { fieldRef, listRef, addedCount, log, repeat } = useMealLogging(search);
  const { showsDone, showsTabs, onFieldLayout } = useRoomForResults(search, listRef);
  const { rows, query, isStale } = search;
  const added = addedCount > 0 ? `${countOf(addedCount, "food")} added` : undefined;

  return (
    <ListScreen
      header={
        <BackBar title="Add food" eyebrow={`${dayTitle(date, today)} · ${SLOT_NAMES[mealSlot]}`} />
      }
      footer={
        showsDone && (
          <Button
            kind={added ? "main" : "outlined"}
            label={added ? `Done · ${added}` : "Done"}
            aria-label="Done"
            accessibilityHint={added}
            onPress={navigation.goBack}
          />
        )
      }
      listRef={listRef}
      data={rows}
      // New text gets new cards, so a finger that came down on an old one logs nothing.
      keyExtractor={({ id }) => `${id} ${query}`}
      renderItem={({ item: row }) => {
        const choice = row.choice();
        return choice ? <ResultCard choice={choice} isStale={isStale} onLog={log} /> : null;
      }}
      ListFooterComponent={<SearchEnding search={search} filter={filter} />}
    >
      <View onLayout={onFieldLayout}>
        <SearchField ref={fieldRef} autoFocus search={search} />
      </View>
      {(showsTabs || filter !== "All") && (
        <Choices
          role="tab"
          label="Kind of food"
          options={FILTERS}
          value={filter}
          onChange={setFilter}
        />
      )}
      <CatalogNotices />
      <SearchNote note={search.note} />
      <RepeatCard entries={search.toRepeat} isStale={isStale} onRepeat={repeat} />
      {search.holds === "recents" && rows.length > 0 && <Heading>Recent</Heading>}
    </ListScreen>
  );
}
