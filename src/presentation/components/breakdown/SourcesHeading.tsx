import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { Source } from "@/domain/breakdown/sources";
import { insideText } from "@/domain/breakdown/working";
import { hasIngredients } from "@/domain/foods/part";
import { Caption, Heading } from "@/presentation/components/ui/AppText";
import { Button } from "@/presentation/components/ui/Button";
import { layout, RADIUS, TARGET } from "@/presentation/theme/layout";
import { CardSlice } from "./CardSlice";
import type { Explained } from "./explained";

interface Props extends Pick<Explained, "breakdown"> {
  view: Source["kind"];
  onView(view: Source["kind"]): void;
}

const styles = StyleSheet.create({ pill: { minHeight: TARGET, borderRadius: RADIUS.card } });

export function SourcesHeading({
  breakdown: { scope, foods, entries },
  view,
  onView,
}: Props): ReactNode {
  const other = view === "food" ? "ingredient" : "food";
  const dish = scope.kind === "dish" ? foods[0] : undefined;
  return (
    <CardSlice isFirst>
      <View style={layout.spread}>
        <Heading>Where it came from</Heading>
        {!dish && (
          <Button
            kind="outlined"
            label={`By ${other}`}
            style={styles.pill}
            onPress={() => onView(other)}
          />
        )}
      </View>
      {dish && entries.some(hasIngredients) && <Caption>{insideText(dish)}</Caption>}
    </CardSlice>
  );
}
