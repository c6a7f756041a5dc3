import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { type Breakdown, isOverLimit } from "@/domain/breakdown/breakdown";
import { changeTexts } from "@/domain/breakdown/changeText";
import { goalProgress } from "@/domain/goals/goalProgress";
import { countOf } from "@/domain/numbers/numberText";
import { NUTRIENT_KEYS } from "@/domain/nutrients/nutrientTable";
import { atLeast, figureText, tallyText } from "@/domain/nutrients/nutrientText";
import type { Totals } from "@/domain/nutrients/tally";
import { StarFruitCaution } from "@/presentation/components/foods/StarFruitCaution";
import { Amount } from "@/presentation/components/nutrients/Amount";
import { StatusLine } from "@/presentation/components/nutrients/StatusLine";
import { AppText, Caption, Heading } from "@/presentation/components/ui/AppText";
import { Button } from "@/presentation/components/ui/Button";
import { useSurfaces } from "@/presentation/components/ui/Card";
import { InlineError } from "@/presentation/components/ui/Field";
import { unitsKept } from "@/presentation/components/ui/unitsKept";
import { useNutrients } from "@/presentation/hooks/account/usePreferences";
import type { Trial } from "@/presentation/hooks/breakdown/useTrial";
import { layout } from "@/presentation/theme/layout";
import type { Explained } from "./explained";

interface Props {
  breakdown: Breakdown;
  trial: Trial;
  /** It sits inside the card of sources. */
  isInset: boolean;
  children: ReactNode;
}

const styles = StyleSheet.create({
  card: { gap: 6 },
  figures: {
    ...layout.spread,
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: "flex-end",
    columnGap: 4,
  },
  status: { alignItems: "flex-end" },
});

function BeforeAndAfter({
  breakdown: { dayTotals, goals },
  nutrient,
  after,
}: Explained & { after: Totals }): ReactNode {
  const { key, label } = nutrient;
  const before = dayTotals[key];
  const wasOver = isOverLimit(dayTotals, goals, key);
  const { status, balanceText } = goalProgress(nutrient, after[key], goals);
  const spoken = `${label}: from ${tallyText(nutrient, before)} to ${tallyText(nutrient, after[key])}, ${balanceText}`;
  return (
    <View accessible role="group" aria-label={spoken}>
      <View style={layout.spread}>
        <AppText>{label}</AppText>
        <View style={styles.figures}>
          <Caption color={wasOver ? "red" : "softInk"}>
            {`${atLeast(before)}${figureText(nutrient, before.known)}${wasOver ? " (over)" : ""} →`}
          </Caption>
          <Amount nutrient={nutrient} tally={after[key]} type="strong" />
        </View>
      </View>
      {status !== "within" && (
        <View style={styles.status}>
          <StatusLine status={status} text={unitsKept(balanceText)} />
        </View>
      )}
    </View>
  );
}

/** The day's six nutrients with everything that is being tried. */
export function PreviewCard({ breakdown, trial, isInset, children }: Props): ReactNode {
  const [surfaces, nutrients] = [useSurfaces(), useNutrients()];
  const { changes, preview } = trial;
  if (!preview) return null;
  return (
    <View testID="preview-table" style={[isInset ? surfaces.inset : surfaces.card, styles.card]}>
      <View style={layout.spread}>
        <Heading>{`The day with ${countOf(changes.length, "change")}`}</Heading>
        <Button
          kind="link"
          label="Clear"
          aria-label="Clear changes"
          onPress={() => trial.replaceAll([])}
        />
      </View>
      {changeTexts(changes, breakdown.scope).map((text, index) => (
        <Caption key={index} color="green">
          {unitsKept(`With ${text}`)}
        </Caption>
      ))}
      {preview.ok ? (
        <>
          {NUTRIENT_KEYS.map((key) => (
            <BeforeAndAfter
              key={key}
              breakdown={breakdown}
              nutrient={nutrients[key]}
              after={preview.value.dayTotals}
            />
          ))}
          <StarFruitCaution
            foods={changes.flatMap((change) => (change.kind === "food" ? change.item : []))}
          />
          {children}
        </>
      ) : (
        <InlineError message={preview.message} />
      )}
    </View>
  );
}
