import type { ReactNode } from "react";
import { MINERAL_UNITS, SHOWN_FLUID_UNITS } from "@/domain/nutrients/nutrientTable";
import { Caption } from "@/presentation/components/ui/AppText";
import { Card } from "@/presentation/components/ui/Card";
import { Choices } from "@/presentation/components/ui/Choices";
import { usePreferences } from "@/presentation/hooks/account/usePreferences";
import { changePreferences } from "@/presentation/state/accountActions";

export function UnitsCard(): ReactNode {
  const { mineralUnit, fluidUnit } = usePreferences();
  return (
    <Card title="Units">
      <Caption>How sodium, potassium and phosphorus are shown. You always type them in mg.</Caption>
      <Choices
        label="Show minerals in"
        options={MINERAL_UNITS}
        value={mineralUnit}
        onChange={(unit) => changePreferences({ mineralUnit: unit })}
      />
      <Caption>How fluid is shown.</Caption>
      <Choices
        label="Show fluid in"
        options={SHOWN_FLUID_UNITS}
        value={fluidUnit}
        onChange={(unit) => changePreferences({ fluidUnit: unit })}
      />
    </Card>
  );
}
