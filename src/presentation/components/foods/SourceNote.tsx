import { compact } from "es-toolkit";
import type { ReactNode } from "react";
import { View } from "react-native";
import { kindText, type Loggable } from "@/domain/foods/loggable";
import { shownName } from "@/domain/names/shownName";
import { abbreviationNote } from "@/domain/search/words";
import { Caption } from "@/presentation/components/ui/AppText";

/** Where a food's figures come from, with USDA's full description where the name on screen is shorter. */
export function SourceNote({ item }: { item: Loggable }): ReactNode {
  const { name, fdcId } = item;
  return (
    <View accessible testID="food-source">
      <Caption>
        {compact([kindText(item), fdcId && `FoodData Central ${fdcId}`]).join(" · ")}
      </Caption>
      {shownName(item) !== name && (
        <Caption>{compact([`Listed as “${name}”`, abbreviationNote(name)]).join(" · ")}</Caption>
      )}
    </View>
  );
}
