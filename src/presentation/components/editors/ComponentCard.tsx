import { isEqual, unionWith } from "es-toolkit";
import type { ReactNode } from "react";
import { View } from "react-native";
import { componentName, loggableFood } from "@/domain/foods/loggable";
import { type ComponentDraft, componentGrams } from "@/domain/foods/mealForm";
import { QuantityField } from "@/presentation/components/diary/QuantityField";
import { AppText } from "@/presentation/components/ui/AppText";
import { IconButton } from "@/presentation/components/ui/Button";
import { Card } from "@/presentation/components/ui/Card";
import { SwitchRow } from "@/presentation/components/ui/SwitchRow";
import { layout } from "@/presentation/theme/layout";

interface Props {
  component: ComponentDraft;
  isDrinkMeal: boolean;
  /** Null removes the component. */
  onChange(component: ComponentDraft | null): void;
}

export function ComponentCard({ component, isDrinkMeal, onChange }: Props): ReactNode {
  const { food, quantity, fluidShare } = component;
  return (
    <Card testID="component">
      <View style={layout.row}>
        <AppText type="label" style={layout.fill}>
          {componentName(food)}
        </AppText>
        <IconButton label={`Remove ${food.name}`} icon="close" onPress={() => onChange(null)} />
      </View>
      <QuantityField
        foodName={food.name}
        draft={quantity}
        reading={componentGrams(component)}
        units={unionWith(loggableFood(food).units, [quantity.unit], isEqual)}
        onChange={(changed) => onChange({ ...component, quantity: changed })}
      />
      {(food.isDrink || fluidShare > 0) && !isDrinkMeal && (
        <SwitchRow
          label="Counts as fluid"
          isOn={fluidShare > 0}
          onChange={(isOn) => onChange({ ...component, fluidShare: Number(isOn) })}
        />
      )}
    </Card>
  );
}
