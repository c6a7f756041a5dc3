import { memo, type ReactNode } from "react";
import type { Placement } from "@/domain/diary/entry";
import type { Helping } from "@/domain/diary/recents";
import { HelpingCard } from "@/presentation/components/foods/HelpingCard";
import { useLogAndReturn } from "@/presentation/hooks/diary/useLogAndReturn";
import { useRoutes } from "@/presentation/navigation/routes";

interface Props extends Helping {
  placement: Placement;
  isRecent: boolean;
}

export const ResultCard = memo(function ResultCard({
  placement,
  isRecent,
  ...helping
}: Props): ReactNode {
  const navigation = useRoutes();
  const log = useLogAndReturn();
  return (
    <HelpingCard
      {...helping}
      onOpen={() => navigation.navigate("FoodDetail", { ...placement, id: helping.item.id })}
      onLog={isRecent ? () => log(helping, placement) : undefined}
    />
  );
});
