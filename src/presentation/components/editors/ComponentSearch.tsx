import type { ReactNode } from "react";
import type { FoodChoice } from "@/domain/diary/foodChoices";
import type { Food } from "@/domain/foods/food";
import { FoodCard } from "@/presentation/components/foods/FoodCard";
import { SearchField } from "@/presentation/components/search/SearchField";
import { SearchNote } from "@/presentation/components/search/SearchNote";
import { Caption } from "@/presentation/components/ui/AppText";
import { Card } from "@/presentation/components/ui/Card";
import { useFoodSearch } from "@/presentation/hooks/search/useFoodSearch";

const MOST_SHOWN = 10;

interface Props {
  onPick(food: Food, choice: FoodChoice): void;
}

export function ComponentSearch({ onPick }: Props): ReactNode {
  const search = useFoodSearch();
  const hasSearched = search.holds === "results";
  // A component is always a food, so a ready-made dish goes in as USDA's food of the same id.
  const found = (hasSearched ? search.rows : [])
    .filter(({ id }) => search.lookup.food(id))
    .slice(0, MOST_SHOWN)
    .flatMap((row) => {
      const [choice, food] = [row.choice(), search.lookup.food(row.id)];
      return choice && food ? [{ choice, food }] : [];
    });

  function pick(food: Food, choice: FoodChoice): void {
    search.searchFor("");
    onPick(food, choice);
  }

  return (
    <Card title="Add a food">
      <SearchField search={search} />
      <SearchNote note={search.note} />
      {hasSearched && found.length === 0 && <Caption>No foods match. Try another name.</Caption>}
      {found.map(({ choice, food }) => (
        <FoodCard
          key={food.id}
          choice={choice}
          isStale={search.isStale}
          onOpen={() => pick(food, choice)}
        />
      ))}
    </Card>
  );
}
