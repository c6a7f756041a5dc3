import type { ReactNode } from "react";
import { View } from "react-native";
import { isOverLimit } from "@/domain/breakdown/breakdown";
import { goalProgress } from "@/domain/goals/goalProgress";
import { NUTRIENT_KEYS, type NutrientKey } from "@/domain/nutrients/nutrientTable";
import { atLeast, NOT_LISTED, tallyText } from "@/domain/nutrients/nutrientText";
import { tallyOf } from "@/domain/nutrients/tally";
import { Amount } from "@/presentation/components/nutrients/Amount";
import { Caption } from "@/presentation/components/ui/AppText";
import { useSurfaces } from "@/presentation/components/ui/Card";
import { useCellStyle } from "@/presentation/components/ui/Grid";
import { Icon } from "@/presentation/components/ui/Icon";
import { Tap } from "@/presentation/components/ui/Tap";
import { useNutrients } from "@/presentation/hooks/account/usePreferences";
import { layout, RADIUS } from "@/presentation/theme/layout";
import { themedStyles } from "@/presentation/theme/theme";
import type { Explained } from "./explained";

const useStyles = themedStyles((colors) => ({
  tiles: { ...layout.grid, gap: 6 },
  tile: {
    paddingHorizontal: 9,
    paddingVertical: 4,
    borderRadius: RADIUS.field,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  // The thick border marks the choice for those who cannot see its colour.
  chosen: { borderWidth: 3, paddingHorizontal: 7, paddingVertical: 2 },
  label: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    marginRight: -4,
  },
}));

export function NutrientTiles({
  breakdown: { totals, dayTotals, goals },
  nutrient: selected,
  onSelect,
}: Explained & { onSelect(key: NutrientKey): void }): ReactNode {
  const [styles, surfaces, nutrients] = [useStyles(), useSurfaces(), useNutrients()];
  const cell = useCellStyle({ columns: 3, cellWidth: 108 });
  return (
    <View role="radiogroup" aria-label="Nutrient" style={styles.tiles}>
      {NUTRIENT_KEYS.map((key) => {
        const [nutrient, total, isChosen] = [nutrients[key], totals[key], key === selected.key];
        const { percentText } = goalProgress(nutrient, total, goals);
        const share = percentText === NOT_LISTED ? "" : `${percentText} of goal`;
        const day = `Day: ${goalProgress(nutrient, dayTotals[key], goals).balanceText}`;
        const isOver = isOverLimit(totals, goals, key);
        return (
          <Tap
            key={key}
            role="radio"
            aria-checked={isChosen}
            aria-label={[`${nutrient.label} ${tallyText(nutrient, total)}`, share, day]
              .filter(Boolean)
              .join(", ")}
            style={[cell, styles.tile, isChosen && [styles.chosen, surfaces.chosen]]}
            onPress={() => onSelect(key)}
          >
            <View style={styles.label}>
              <Caption>{nutrient.label}</Caption>
              {isOver && <Icon name="alert-circle" color="red" size={16} />}
            </View>
            {/* "At least" gets its own line, or the unit would be left alone on one. */}
            <Amount
              nutrient={nutrient}
              {...(total.coverage === "partial"
                ? { above: atLeast(total), tally: tallyOf(total.known) }
                : { tally: total })}
            />
            <Caption color={isOver ? "red" : "softInk"}>{share}</Caption>
          </Tap>
        );
      })}
    </View>
  );
}
