import type { ReactNode } from "react";
import { Button } from "@/presentation/components/ui/Button";
import { Grid } from "@/presentation/components/ui/Grid";
import { useAddFood } from "@/presentation/hooks/diary/useAddFood";
import { useRoutes } from "@/presentation/navigation/routes";
import { logQuickFluid } from "@/presentation/state/fluidActions";

export function QuickAdd(): ReactNode {
  const [navigation, addFood] = [useRoutes(), useAddFood()];
  return (
    <Grid columns={2} cellWidth={68}>
      <Button icon="plus" label="Add" onPress={addFood} />
      <Button
        kind="outlined"
        label="+ Fluid"
        isRepeatable
        onPress={() =>
          logQuickFluid(({ date, id }) => navigation.navigate("EditEntry", { date, id }))
        }
      />
    </Grid>
  );
}
