import type { ReactNode } from "react";
import { View } from "react-native";
import type { RecipeSalt } from "@/domain/foods/recipeSalt";
import { saltExplanation } from "@/domain/foods/saltText";
import { Caption } from "@/presentation/components/ui/AppText";
import { useSurfaces } from "@/presentation/components/ui/Card";
import { SwitchRow } from "@/presentation/components/ui/SwitchRow";
import { useNutrients } from "@/presentation/hooks/account/usePreferences";

interface Props {
  /** Null for a food whose recipe holds none, which gets no switch. */
  salt: RecipeSalt | null;
  /** False while the form's amount cannot be read, when a figure would be for some other amount. */
  showsAmount: boolean;
  onChange(isWithoutSalt: boolean): unknown;
}

export function SaltSwitch({ salt, showsAmount, onChange }: Props): ReactNode {
  const [{ sodiumMg }, { ruled }] = [useNutrients(), useSurfaces()];
  return (
    salt && (
      <View style={ruled} testID="recipe-salt">
        <SwitchRow label="Made without salt" isOn={salt.isLeftOut} onChange={onChange} />
        {showsAmount && <Caption>{saltExplanation(salt, sodiumMg)}</Caption>}
      </View>
    )
  );
}
