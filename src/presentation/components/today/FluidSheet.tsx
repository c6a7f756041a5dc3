import type { ReactNode } from "react";
import { fluidSizes, fluidText } from "@/domain/diary/glass";
import type { Quantity } from "@/domain/units/quantity";
import { GlassCard } from "@/presentation/components/settings/GlassCard";
import { Button } from "@/presentation/components/ui/Button";
import { Sheet } from "@/presentation/components/ui/Sheet";
import { useNutrients } from "@/presentation/hooks/account/usePreferences";

interface Props {
  onPick(quantity: Quantity): unknown;
  onClose(): void;
}

export function FluidSheet({ onPick, onClose }: Props): ReactNode {
  const { waterMl } = useNutrients();
  return (
    <Sheet title="Add water" onClose={onClose}>
      {fluidSizes(waterMl).map(({ name, quantity }) => (
        <Button
          key={name}
          kind="outlined"
          label={`${name}, ${fluidText(quantity, waterMl)}`}
          onPress={() => {
            onClose();
            return onPick(quantity);
          }}
        />
      ))}
      <GlassCard onLeave={onClose} />
    </Sheet>
  );
}
