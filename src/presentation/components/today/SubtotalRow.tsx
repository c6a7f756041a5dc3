import type { ReactNode } from "react";
import {
  columnsTitle,
  dayShareText,
  shortShareText,
  spokenSubtotal,
  type Subtotal,
  subtotalTitle,
} from "@/domain/diary/subtotal";
import { goalProgress } from "@/domain/goals/goalProgress";
import { NUTRIENT_KEYS } from "@/domain/nutrients/nutrientTable";
import { NutrientGrid } from "@/presentation/components/nutrients/NutrientGrid";
import { StatusLine } from "@/presentation/components/nutrients/StatusLine";
import { AppText, Caption } from "@/presentation/components/ui/AppText";
import { Tap } from "@/presentation/components/ui/Tap";
import { useNutrients } from "@/presentation/hooks/account/usePreferences";
import { useGoals } from "@/presentation/hooks/goals/useGoals";
import { useRoutes } from "@/presentation/navigation/routes";
import { useShownDay } from "@/presentation/state/calendar";
import { themedStyles } from "@/presentation/theme/theme";
import { FigureColumns, NoteColumns } from "./Columns";

const useStyles = themedStyles((colors) => ({
  row: { borderTopWidth: 1, borderTopColor: colors.outline, paddingTop: 6, gap: 1 },
}));

export function SubtotalRow({
  subtotal,
  hasColumns,
}: {
  subtotal: Subtotal;
  hasColumns: boolean;
}): ReactNode {
  const [navigation, nutrients, date] = [useRoutes(), useNutrients(), useShownDay()];
  const [{ slot, totals }, goals] = [subtotal, useGoals(date)];
  const over = NUTRIENT_KEYS.filter(
    (key) => goalProgress(nutrients[key], totals[key], goals).status === "over",
  );
  const overText =
    over.length > 0
      ? `Over the day's goal by itself: ${over.map((key) => nutrients[key].noun).join(", ")}`
      : null;
  return (
    <Tap
      testID="subtotal"
      aria-label={spokenSubtotal(subtotal, nutrients) + (overText ? `. ${overText}` : "")}
      accessibilityHint="Shows where it came from"
      style={useStyles().row}
      onPress={() => navigation.navigate("Breakdown", { date, scope: { kind: "meal", slot } })}
    >
      {hasColumns ? (
        <>
          <Caption>{columnsTitle(subtotal)}</Caption>
          <FigureColumns totals={totals} type="label" over={over} />
          <NoteColumns noteOf={(key) => shortShareText(subtotal, key)} />
        </>
      ) : (
        <>
          <AppText type="label">{subtotalTitle(subtotal)}</AppText>
          <NutrientGrid totals={totals} noteOf={(key) => dayShareText(subtotal, key)} />
        </>
      )}
      {overText && <StatusLine status="over" text={overText} />}
    </Tap>
  );
}
