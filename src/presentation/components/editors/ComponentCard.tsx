import type { ReactNode } from "react";
import { View } from "react-native";
import { type ComponentDraft, componentGrams, componentUnits } from "@/domain/foods/componentDraft";
import { componentName } from "@/domain/foods/food";
import { componentSalt } from "@/domain/foods/loggable";
import { shownName } from "@/domain/names/shownName";
import { QuantityField } from "@/presentation/components/diary/QuantityField";
import { SaltSwitch } from "@/presentation/components/foods/SaltSwitch";
import { StarFruitCaution } from "@/presentation/components/foods/StarFruitCaution";
import { AppText } from "@/presentation/components/ui/AppText";
import { IconButton } from "@/presentation/components/ui/Button";
import { Card } from "@/presentation/components/ui/Card";
import { SwitchRow } from "@/presentation/components/ui/SwitchRow";
import { useFoodLookup } from "@/presentation/hooks/foods/useFoodLookup";
import { layout } from "@/presentation/theme/layout";

interface Props {
  component: ComponentDraft;
  isDrinkMeal: boolean;
  /** Null removes the component. */
  onChange(component: ComponentDraft | null): void;
}

export function ComponentCard({ component, isDrinkMeal, onChange }: Props): ReactNode {
  const { quantity, fluidShare, opened } = component;
  const food = opened?.isPlainFluid ? { ...component.food, name: "Fluid" } : component.food;
  const name = shownName(food);
  const reading = componentGrams(component);
  const grams = reading.ok ? reading.value : food.servingG;
  const salt = componentSalt(food, { ...opened, ...component, grams }, useFoodLookup());
  return (
    <Card testID="component">
      <View style={layout.row}>
        <AppText type="label" style={layout.fill}>
          {shownName({ ...food, name: componentName(food) })}
        </AppText>
        <IconButton label={`Remove ${name}`} icon="close" onPress={() => onChange(null)} />
      </View>
      <StarFruitCaution foods={[food]} />
      <QuantityField
        foodName={name}
        draft={quantity}
        reading={reading}
        units={componentUnits(component)}
        onChange={(changed) => onChange({ ...component, quantity: changed })}
      />
      {(food.isDrink || fluidShare > 0 || Boolean(opened?.fluidShare)) &&
        !isDrinkMeal &&
        !opened?.isPlainFluid && (
          <SwitchRow
            label="Counts as fluid"
            isOn={fluidShare > 0}
            onChange={(isOn) =>
              onChange({ ...component, fluidShare: isOn ? opened?.fluidShare || 1 : 0 })
            }
          />
        )}
      <SaltSwitch
        salt={salt}
        showsAmount={reading.ok}
        onChange={(withoutSalt) => onChange({ ...component, withoutSalt })}
      />
    </Card>
  );
}
