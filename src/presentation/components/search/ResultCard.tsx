import { memo, type ReactNode } from "react";
import type { FoodAmount } from "@/domain/diary/recents";
import { FoodCard } from "@/presentation/components/foods/FoodCard";
import { useLogAndReturn } from "@/presentation/hooks/diary/useLogAndReturn";
import { useRoutes } from "@/presentation/navigation/routes";

interface Props extends FoodAmount {
  name?: string;
  isRecent: boolean;
}

export const ResultCard = memo(function ResultCard({
  name,
  isRecent,
  ...foodAmount
}: Props): ReactNode {
  const navigation = useRoutes();
  const log = useLogAndReturn();
  return (
    <FoodCard
      {...foodAmount}
      name={name}
      onOpen={() => navigation.navigate("FoodDetail", { id: foodAmount.item.id })}
      onLog={isRecent ? () => log(foodAmount) : undefined}
    />
  );
});
