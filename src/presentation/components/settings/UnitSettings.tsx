import type { ReactNode } from "react";
import { MINERAL_UNITS, SHOWN_FLUID_UNITS } from "@/domain/nutrients/nutrientTable";
import { Choices } from "@/presentation/components/ui/Choices";
import { usePreferences } from "@/presentation/hooks/account/usePreferences";
import { changePreferences } from "@/presentation/state/accountActions";
import { GlassCard } from "./GlassCard";
import { RowText, SettingGroup, SettingRow } from "./SettingRows";

export function UnitSettings(): ReactNode {
  const { mineralUnit, fluidUnit } = usePreferences();
  return (
    <SettingGroup title="Units">
      <SettingRow
        icon="shaker-outline"
        head={<RowText label="Show minerals in" value="Sodium, potassium and phosphorus" />}
      >
        <Choices
          label="Show minerals in"
          options={MINERAL_UNITS}
          value={mineralUnit}
          onChange={(unit) => changePreferences({ mineralUnit: unit })}
        />
      </SettingRow>
      <SettingRow icon="water-outline" head={<RowText label="Show fluid in" />}>
        <Choices
          label="Show fluid in"
          options={SHOWN_FLUID_UNITS}
          value={fluidUnit}
          onChange={(unit) => changePreferences({ fluidUnit: unit })}
        />
      </SettingRow>
      <GlassCard />
    </SettingGroup>
  );
}
