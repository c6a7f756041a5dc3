import type { ReactNode } from "react";
import { View } from "react-native";
import type { Result } from "@/core/result";
import { including, unitName } from "@/domain/units/foodUnits";
import type { Unit } from "@/domain/units/quantity";
import { type QuantityDraft, withText, withUnit } from "@/domain/units/quantityDraft";
import { Choices } from "@/presentation/components/ui/Choices";
import { Field } from "@/presentation/components/ui/Field";
import { layout } from "@/presentation/theme/layout";

interface Props {
  draft: QuantityDraft;
  reading: Result<unknown>;
  units: Unit[];
  /** Tells several fields on one screen apart when they are read aloud. */
  foodName?: string;
  onChange(draft: QuantityDraft): void;
}

export function QuantityField({ draft, reading, units, foodName, onChange }: Props): ReactNode {
  const named = (label: string): string => (foodName ? `${label} of ${foodName}` : label);
  return (
    <View style={layout.stack}>
      <Field
        isNumber
        label="Quantity"
        aria-label={named("Quantity")}
        value={draft.text}
        error={reading.ok ? undefined : reading.message}
        onChangeText={(text) => onChange(withText(draft, text, units))}
      />
      <Choices
        label={named("Unit")}
        options={including(units, draft.unit)}
        value={draft.unit}
        textOf={unitName}
        onChange={(unit) => onChange(withUnit(draft, unit))}
      />
    </View>
  );
}
