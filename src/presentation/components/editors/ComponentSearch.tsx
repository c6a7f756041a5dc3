import { type ReactNode, useState } from "react";
import type { Food } from "@/domain/foods/food";
import { distinctNames } from "@/domain/names/distinctNames";
import { FoodCard } from "@/presentation/components/foods/FoodCard";
import { SearchField } from "@/presentation/components/search/SearchField";
import { Caption } from "@/presentation/components/ui/AppText";
import { Card } from "@/presentation/components/ui/Card";
import { useFoodSearch } from "@/presentation/hooks/search/useFoodSearch";

const MOST_SHOWN = 10;

export function ComponentSearch({ onPick }: { onPick(food: Food): void }): ReactNode {
  const [typed, setTyped] = useState("");
  const { query, results, lookup } = useFoodSearch(typed, "All");
  // A component is always a food, so a ready-made dish goes in as USDA's food of the same id.
  const found = results
    .flatMap((item) => {
      const food = lookup.food(item.id);
      return food ? [{ item, food }] : [];
    })
    .slice(0, MOST_SHOWN);
  const names = distinctNames(found.map(({ item }) => item));

  function pick(food: Food): void {
    setTyped("");
    onPick(food);
  }

  return (
    <Card title="Add a food">
      <SearchField value={typed} onChangeText={setTyped} />
      {query !== "" && found.length === 0 && <Caption>No foods match. Try fewer words.</Caption>}
      {typed !== "" &&
        found.map(({ item, food }, index) => (
          <FoodCard
            key={item.id}
            item={item}
            name={names[index]}
            quantity={item.serving}
            onOpen={() => pick(food)}
          />
        ))}
    </Card>
  );
}
