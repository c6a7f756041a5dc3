import { compact } from "es-toolkit";
import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { partsFor } from "@/domain/diary/entry";
import type { FoodChoice } from "@/domain/diary/foodChoices";
import { kindText } from "@/domain/foods/loggable";
import { partsTotals } from "@/domain/foods/part";
import { recipeSaltOf } from "@/domain/foods/recipeSalt";
import { saltNote } from "@/domain/foods/saltText";
import { portionText } from "@/domain/units/quantity";
import { MainNutrients } from "@/presentation/components/nutrients/MainNutrients";
import { AppText, Caption } from "@/presentation/components/ui/AppText";
import { Button, type ButtonProps } from "@/presentation/components/ui/Button";
import { useSurfaces } from "@/presentation/components/ui/Card";
import { Icon } from "@/presentation/components/ui/Icon";
import { Tap } from "@/presentation/components/ui/Tap";
import { useNutrients } from "@/presentation/hooks/account/usePreferences";
import { layout } from "@/presentation/theme/layout";
import { useTextScale } from "@/presentation/theme/typography";
import { StarFruitCaution } from "./StarFruitCaution";

interface Props {
  choice: FoodChoice;
  /** It belongs to earlier text, and takes no tap. */
  isStale?: boolean;
  onOpen(): void;
  action?: ButtonProps;
  children?: ReactNode;
}

/** Both at the usual text size. In a narrower window the button goes under the figures. */
const ACTION_WIDTH = 72;
const ROOM_FOR_ACTION = 270;

const styles = StyleSheet.create({
  // Over the card's own tap, not inside it: a screen reader cannot reach a button within a button.
  corner: { position: "absolute", top: 12, right: 12, paddingHorizontal: 0 },
  besideAction: { minHeight: 48, justifyContent: "center", paddingRight: 8 },
});

const amountLine = ({ item, quantity, basis, amountNote }: FoodChoice): string =>
  compact([
    (amountNote ? "Shown for " : "") + portionText(quantity, item),
    basis === "last" && "as last time",
    (item.isOwn || item.refType === "meal") && kindText(item),
  ]).join(" · ");

export function FoodCard({ choice, isStale, onOpen, action, children }: Props): ReactNode {
  const { item, quantity, name, amountNote } = choice;
  const [salt, { sodiumMg }] = [recipeSaltOf(item, quantity), useNutrients()];
  const [{ width: windowWidth }, scale] = [useWindowDimensions(), useTextScale()];
  const isBeside = action && windowWidth / scale >= ROOM_FOR_ACTION;
  const width = ACTION_WIDTH * scale;

  return (
    <View testID={`result-${item.fdcId ?? item.id}`} style={useSurfaces().smallCard}>
      <Tap style={layout.tightStack} disabled={isStale} onPress={onOpen}>
        <View style={isBeside && [styles.besideAction, { marginRight: width }]}>
          <AppText type="label" testID="result-name">
            {name}
          </AppText>
          <Caption color="green">{amountLine(choice)}</Caption>
        </View>
        {amountNote ? (
          <View style={layout.row}>
            <Icon name="alert" color="amber" size={18} />
            <Caption color="amber" style={layout.shrink}>
              {amountNote}
            </Caption>
          </View>
        ) : null}
        {salt && <Caption>{saltNote(salt, sodiumMg)}</Caption>}
        <MainNutrients totals={partsTotals(partsFor(item, quantity))} />
      </Tap>
      <StarFruitCaution foods={[item]} />
      {action && (
        <Button
          {...action}
          kind={amountNote ? "outlined" : "main"}
          disabled={isStale}
          style={isBeside && [styles.corner, { width }]}
        />
      )}
      {children}
    </View>
  );
}
