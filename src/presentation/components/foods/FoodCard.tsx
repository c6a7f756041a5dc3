import type { ReactNode } from "react";
import { View } from "react-native";
import { partsFor } from "@/domain/diary/entry";
import type { FoodAmount } from "@/domain/diary/recents";
import { kindText } from "@/domain/foods/loggable";
import { partsTotals } from "@/domain/foods/part";
import { recipeSaltOf } from "@/domain/foods/recipeSalt";
import { saltNote } from "@/domain/foods/saltText";
import { shownName } from "@/domain/names/shownName";
import { MAIN_NUTRIENT_KEYS } from "@/domain/nutrients/nutrientTable";
import { abbreviationNote } from "@/domain/search/words";
import { portionText, quantityText } from "@/domain/units/quantity";
import { NutrientLine } from "@/presentation/components/nutrients/NutrientLine";
import { AppText, Caption } from "@/presentation/components/ui/AppText";
import { Button } from "@/presentation/components/ui/Button";
import { useSurfaces } from "@/presentation/components/ui/Card";
import { Tap } from "@/presentation/components/ui/Tap";
import { useNutrients } from "@/presentation/hooks/account/usePreferences";
import { layout } from "@/presentation/theme/layout";
import { StarFruitCaution } from "./StarFruitCaution";

interface Props extends FoodAmount {
  /** What its list calls it, to tell it from namesakes. */
  name?: string;
  onOpen(): void;
  /** Adds a button that logs this amount in one tap. */
  onLog?(): unknown;
  onRemove?(): unknown;
}

export function FoodCard({
  item,
  quantity,
  name = shownName(item),
  onOpen,
  onLog,
  onRemove,
}: Props): ReactNode {
  const note = abbreviationNote(quantity.unit.label);
  const [salt, { sodiumMg }] = [recipeSaltOf(item, quantity), useNutrients()];
  const logLabel = `Log ${quantityText(quantity)}`;
  return (
    <View style={useSurfaces().smallCard}>
      <Tap style={layout.tightStack} onPress={onOpen}>
        <AppText type="label" testID="result-name">
          {name}
        </AppText>
        {note ? <Caption>{note}</Caption> : null}
        <Caption color="green">{`${portionText(quantity)} · ${kindText(item)}`}</Caption>
        {salt && <Caption>{saltNote(salt, sodiumMg)}</Caption>}
        <NutrientLine totals={partsTotals(partsFor(item, quantity))} keys={MAIN_NUTRIENT_KEYS} />
      </Tap>
      <StarFruitCaution foods={[item]} />
      {onLog && (
        <View style={layout.wrap}>
          <Button
            kind="outlined"
            icon="plus"
            label={logLabel}
            aria-label={`${logLabel} of ${name}`}
            style={layout.grow}
            onPress={onLog}
          />
          {onRemove && (
            <Button kind="link" label="Remove" aria-label={`Remove ${name}`} onPress={onRemove} />
          )}
        </View>
      )}
    </View>
  );
}
