import { type ReactNode, useCallback, useState } from "react";
import type { Quantity } from "@/domain/units/quantity";
import { Button } from "@/presentation/components/ui/Button";
import { Grid } from "@/presentation/components/ui/Grid";
import { usePreferences } from "@/presentation/hooks/account/usePreferences";
import { useAddFood } from "@/presentation/hooks/diary/useAddFood";
import { useRoutes } from "@/presentation/navigation/routes";
import { logFluid } from "@/presentation/state/fluidActions";
import { FluidSheet } from "./FluidSheet";

export function QuickAdd(): ReactNode {
  const [navigation, addFood, { glass }] = [useRoutes(), useAddFood(), usePreferences()];
  const [showsSizes, setShowsSizes] = useState(false);
  const closeSizes = useCallback(() => setShowsSizes(false), []);

  const drink = (quantity: Quantity): Promise<void> =>
    logFluid(quantity, ({ date, id }) => navigation.navigate("EditEntry", { date, id }));

  return (
    <>
      <Grid columns={3} cellWidth={84}>
        <Button icon="plus" label="Add" onPress={addFood} />
        <Button kind="outlined" label="+ Fluid" isRepeatable onPress={() => drink(glass)} />
        <Button
          kind="outlined"
          label="Sizes"
          icon="cup-water"
          aria-label="Other fluid sizes"
          onPress={() => setShowsSizes(true)}
        />
      </Grid>
      {showsSizes && <FluidSheet onPick={drink} onClose={closeSizes} />}
    </>
  );
}
