import type { ReactNode } from "react";
import { View } from "react-native";
import type { Filter } from "@/domain/search/filters";
import { Caption } from "@/presentation/components/ui/AppText";
import { Button } from "@/presentation/components/ui/Button";
import { EmptyCard } from "@/presentation/components/ui/EmptyCard";
import { type FoodSearch, MOST_RESULTS } from "@/presentation/hooks/search/useFoodSearch";
import { useRoutes } from "@/presentation/navigation/routes";
import { useCatalogStatus } from "@/presentation/state/catalog";
import { layout } from "@/presentation/theme/layout";

const NOTHING_TYPED = {
  title: "What did you have?",
  hint: "Type a food or drink, with its amount if you like: “3 oz chicken breast”, “half a cup of rice”.",
};

const NOT_LOADED = {
  title: "Not found yet",
  hint: "The food list has not fully loaded. Wait for it, or enter the food from its label.",
};

const noMatchIn = (filter: Filter): typeof NOTHING_TYPED => ({
  title: "Food not found",
  hint:
    filter === "All"
      ? "No foods match. Try another name, or enter the food from its label."
      : `No foods match in ${filter}. Try the All tab, or enter the food from its label.`,
});

/** What follows the results, or stands in their place. */
export function SearchEnding({
  search: { rows, holds, name, amount, isStale },
  filter,
}: {
  search: FoodSearch;
  filter: Filter;
}): ReactNode {
  const navigation = useRoutes();
  const isLoaded = useCatalogStatus(
    ({ activity, extent }) => activity === "ready" && extent !== null,
  );
  if (holds === "nothingYet") return null;
  const isNotFound = holds === "results" && rows.length === 0;
  const noMatch = isLoaded ? noMatchIn(filter) : NOT_LOADED;
  return (
    <View style={layout.listRow}>
      {rows.length === 0 && (
        <EmptyCard icon="magnify" {...(isNotFound ? noMatch : NOTHING_TYPED)} />
      )}
      {rows.length === MOST_RESULTS && (
        <Caption>These are the first {MOST_RESULTS}. Type more to find others.</Caption>
      )}
      <Button
        kind={isNotFound ? "main" : "outlined"}
        label="Create custom food"
        disabled={isStale}
        onPress={() =>
          navigation.navigate("CustomFood", {
            name,
            amount,
            thenLog: true,
          })
        }
      />
      <Button
        kind="outlined"
        label="Create custom meal"
        onPress={() => navigation.navigate("MealBuilder", { thenLog: true })}
      />
    </View>
  );
}
