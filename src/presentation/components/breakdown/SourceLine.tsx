import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { Source } from "@/domain/breakdown/sources";
import { sourcePortionText, sourceTitle } from "@/domain/breakdown/sourceText";
import { shareOfText, tallyText } from "@/domain/nutrients/nutrientText";
import { Amount } from "@/presentation/components/nutrients/Amount";
import { AppText, Caption } from "@/presentation/components/ui/AppText";
import { Bar } from "@/presentation/components/ui/Bar";
import { Button } from "@/presentation/components/ui/Button";
import { Icon } from "@/presentation/components/ui/Icon";
import { Tap } from "@/presentation/components/ui/Tap";
import { unitsKept } from "@/presentation/components/ui/unitsKept";
import { restoreIngredient } from "@/presentation/state/breakdownActions";
import { layout } from "@/presentation/theme/layout";
import type { Explained } from "./explained";

interface Props extends Explained {
  source: Source;
  parent?: Source;
  /** What is being tried on it. An open line shows that in its controls. */
  trying?: string;
  isOpen: boolean;
  onPress(): void;
}

const styles = StyleSheet.create({
  line: { ...layout.spread, rowGap: 2 },
  name: { flexGrow: 1, flexBasis: "68%" },
  portion: { flexGrow: 1, flexBasis: "45%" },
  share: { flexDirection: "row", alignItems: "center", maxWidth: "100%" },
  trying: { flexBasis: "100%" },
});

export function SourceLine({
  breakdown: { scope, totals },
  nutrient,
  source,
  parent,
  trying,
  isOpen,
  onPress,
}: Props): ReactNode {
  const [own, whole] = [source.totals[nutrient.key], totals[nutrient.key]];
  const [{ entry }] = source.helpings;
  const isOneMeal = source.helpings.every((helping) => helping.entry.mealSlot === entry.mealSlot);
  const hasShare = own.coverage === "full" || own.known > 0;
  return (
    <Tap aria-expanded={isOpen} style={styles.line} onPress={onPress}>
      <AppText type="label" style={styles.name}>
        {sourceTitle(source, parent)}
      </AppText>
      <Amount nutrient={nutrient} tally={own} type="strong" />
      {hasShare && (
        <Bar share={own.known / whole.known} color={isOneMeal ? entry.mealSlot : "outline"} />
      )}
      <Caption style={styles.portion}>
        {unitsKept(sourcePortionText(source, scope, parent))}
      </Caption>
      <View style={styles.share}>
        <Caption style={layout.shrink}>
          {hasShare ? shareOfText(own, whole, scope.kind) : "Could be any amount"}
        </Caption>
        <Icon name={isOpen ? "chevron-up" : "chevron-down"} size={20} />
      </View>
      {trying && !isOpen ? (
        <Caption color="green" style={styles.trying}>
          {trying}
        </Caption>
      ) : null}
    </Tap>
  );
}

export function LeftOutLine({ nutrient, source }: Pick<Props, "nutrient" | "source">): ReactNode {
  const title = sourceTitle(source);
  return (
    <View testID="left-out-row" style={styles.line}>
      <View style={styles.portion}>
        <AppText type="label">{title}</AppText>
        <Caption>
          {unitsKept(`Left out · ${tallyText(nutrient, source.totals[nutrient.key])} not counted`)}
        </Caption>
      </View>
      <Button
        kind="outlined"
        label="Restore"
        aria-label={`Restore ${title}`}
        onPress={() => restoreIngredient(source)}
      />
    </View>
  );
}
