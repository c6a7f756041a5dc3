import type { ReactNode } from "react";
import { View } from "react-native";
import { partsFor } from "@/domain/diary/entry";
import type { FoodAmount } from "@/domain/diary/recents";
import { kindText } from "@/domain/foods/loggable";
import { partsTotals } from "@/domain/foods/part";
import { MAIN_NUTRIENT_KEYS } from "@/domain/nutrients/nutrientTable";
import { abbreviationNote } from "@/domain/search/words";
import { portionText, quantityText } from "@/domain/units/quantity";
import { NutrientLine } from "@/presentation/components/nutrients/NutrientLine";
import { AppText, Caption } from "@/presentation/components/ui/AppText";
import { Button } from "@/presentation/components/ui/Button";
import { useSurfaces } from "@/presentation/components/ui/Card";
import { Tap } from "@/presentation/components/ui/Tap";
import { layout } from "@/presentation/theme/layout";

interface Props extends FoodAmount {
  onOpen(): void;
  /** Adds a button that logs this amount in one tap. */
  onLog?(): unknown;
  onRemove?(): unknown;
}

export function FoodCard({ item, quantity, onOpen, onLog, onRemove }: Props): ReactNode {
  const note = abbreviationNote(`${item.name} ${quantity.unit.label}`);
  const logLabel = `Log ${quantityText(quantity)}`;
  return (
    <View style={useSurfaces().smallCard}>
      <Tap style={layout.tightStack} onPress={onOpen}>
        <AppText type="label" testID="result-name">
          {item.name}
        </AppText>
        {note ? <Caption>{note}</Caption> : null}
        <Caption color="green">{`${portionText(quantity)} · ${kindText(item)}`}</Caption>
        <NutrientLine totals={partsTotals(partsFor(item, quantity))} keys={MAIN_NUTRIENT_KEYS} />
      </Tap>
      {onLog && (
        <View style={layout.wrap}>
          <Button
            kind="outlined"
            icon="plus"
            label={logLabel}
            aria-label={`${logLabel} of ${item.name}`}
            style={layout.grow}
            onPress={onLog}
          />
          {onRemove && (
            <Button
              kind="link"
              label="Remove"
              aria-label={`Remove ${item.name}`}
              onPress={onRemove}
            />
          )}
        </View>
      )}
    </View>
  );
}
