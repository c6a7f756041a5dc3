import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import type { Source } from "@/domain/breakdown/breakdown";
import { entryPortionText } from "@/domain/diary/entryAmount";
import { SLOT_NAMES } from "@/domain/diary/mealSlots";
import { shareOfText } from "@/domain/nutrients/nutrientText";
import { quantityText } from "@/domain/units/quantity";
import { Amount } from "@/presentation/components/nutrients/Amount";
import { AppText, Caption } from "@/presentation/components/ui/AppText";
import { Bar } from "@/presentation/components/ui/Bar";
import { Icon } from "@/presentation/components/ui/Icon";
import { Tap } from "@/presentation/components/ui/Tap";
import { layout } from "@/presentation/theme/layout";
import type { Explained } from "./explained";

export interface SourceLineProps extends Explained {
  source: Source;
  isOpen: boolean;
  onOpen(id: string | null): void;
}

const styles = StyleSheet.create({
  line: { ...layout.spread, rowGap: 4 },
  name: { flexGrow: 1, flexBasis: "68%" },
  portion: { flexGrow: 1, flexBasis: "45%" },
});

export const sourcePortionText = ({ partIndex, entry, quantity }: Source): string =>
  partIndex === null ? entryPortionText(entry) : quantityText(quantity);

export function SourceLine({
  breakdown: { scope, totals },
  nutrient,
  source,
  isOpen,
  onOpen,
}: SourceLineProps): ReactNode {
  const [own, whole] = [source.totals[nutrient.key], totals[nutrient.key]];
  const { mealSlot } = source.entry;
  const isListed = own.coverage !== "none";
  const meal =
    scope.kind === "day" && source.partIndex === null ? `${SLOT_NAMES[mealSlot]} · ` : "";
  return (
    <Tap
      aria-expanded={isOpen}
      style={styles.line}
      onPress={() => onOpen(isOpen ? null : source.id)}
    >
      <AppText type="label" style={styles.name}>
        {source.name}
      </AppText>
      <Amount nutrient={nutrient} tally={own} type="heading" />
      {isListed && <Bar share={own.known / whole.known} color={mealSlot} />}
      <Caption style={styles.portion}>{meal + sourcePortionText(source)}</Caption>
      {isListed && <Caption>{shareOfText(own, whole, scope.kind)}</Caption>}
      <Icon name={isOpen ? "chevron-up" : "chevron-down"} />
    </Tap>
  );
}
