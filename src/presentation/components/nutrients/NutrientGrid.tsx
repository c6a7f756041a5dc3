import { Fragment, type ReactNode } from "react";
import { NUTRIENT_KEYS, type NutrientKey } from "@/domain/nutrients/nutrientTable";
import type { Totals } from "@/domain/nutrients/tally";
import { Caption } from "@/presentation/components/ui/AppText";
import { Grid } from "@/presentation/components/ui/Grid";
import { useNutrients } from "@/presentation/state/preferences";
import { Amount } from "./Amount";

export function NutrientGrid({
  totals,
  noteOf,
}: {
  totals: Totals;
  noteOf?(key: NutrientKey): string;
}): ReactNode {
  const nutrients = useNutrients();
  return (
    <Grid columns={3} cellWidth={84}>
      {NUTRIENT_KEYS.map((key) => (
        <Fragment key={key}>
          <Caption>{nutrients[key].label}</Caption>
          <Amount nutrient={nutrients[key]} tally={totals[key]} />
          {noteOf && <Caption>{noteOf(key)}</Caption>}
        </Fragment>
      ))}
    </Grid>
  );
}
