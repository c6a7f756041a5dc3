import { memo, type ReactNode } from "react";
import type { Day } from "@/domain/diary/days";
import { slotAt } from "@/domain/diary/mealSlots";
import { Button } from "@/presentation/components/ui/Button";
import { Grid } from "@/presentation/components/ui/Grid";
import { useRoutes } from "@/presentation/navigation/routes";
import { logQuickFluid } from "@/presentation/state/diaryActions";

export const QuickAdd = memo(function QuickAdd({ date }: { date: Day }): ReactNode {
  const navigation = useRoutes();
  return (
    <Grid columns={2} cellWidth={68}>
      <Button
        icon="plus"
        label="Add"
        onPress={() => navigation.navigate("FoodSearch", { date, mealSlot: slotAt(new Date()) })}
      />
      <Button
        kind="outlined"
        label="+ Fluid"
        onPress={() =>
          void logQuickFluid(date, ({ id }) => navigation.navigate("EditEntry", { date, id }))
        }
      />
    </Grid>
  );
});
