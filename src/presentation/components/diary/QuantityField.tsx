import type { ReactNode } from "react";
import { View } from "react-native";
import type { Result } from "@/core/result";
import { type QuantityDraft, type Unit, withUnit } from "@/domain/units/quantity";
import { Choices } from "@/presentation/components/ui/Choices";
import { Field } from "@/presentation/components/ui/Field";
import { layout } from "@/presentation/theme/layout";

interface Props {
  draft: QuantityDraft;
  reading: Result<unknown>;
  /** A serving, if there is one, comes first. */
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
        onChangeText={(text) => onChange({ text, unit: draft.unit })}
      />
      <Choices
        label={named("Unit")}
        options={units}
        value={draft.unit}
        textOf={(unit) =>
          unit === units[0] && unit.kind === "serving" && !unit.label.includes("serving")
            ? `serving (${unit.label})`
            : unit.label
        }
        onChange={(unit) => onChange(withUnit(draft, unit))}
      />
    </View>
  );
}
