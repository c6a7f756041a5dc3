import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import { differenceText } from "@/domain/breakdown/changeText";
import { goalProgress } from "@/domain/goals/goalProgress";
import { isComplete } from "@/domain/nutrients/tally";
import { FreeLimitDialog } from "@/presentation/components/editors/FreeLimitDialog";
import { StatusLine } from "@/presentation/components/nutrients/StatusLine";
import { Announcement } from "@/presentation/components/ui/Announcement";
import { Button } from "@/presentation/components/ui/Button";
import { unitsKept } from "@/presentation/components/ui/unitsKept";
import { rewriteDiary, saveForNextTime } from "@/presentation/state/breakdownActions";
import { layout } from "@/presentation/theme/layout";
import { type Explained, useWorkbench } from "./explained";

const styles = StyleSheet.create({ button: { flexGrow: 1, paddingHorizontal: 2 } });

/** What the changes come to, and the two things to do with them. */
export function TrialActions({
  breakdown,
  nutrient,
  onApplied,
}: Explained & { onApplied(): void }): ReactNode {
  const { inquiry, trial } = useWorkbench();
  const [isOverLimit, setIsOverLimit] = useState(false);
  const { changes, preview } = trial;
  if (!preview?.ok) return null;

  async function apply(): Promise<void> {
    if (!(await rewriteDiary(breakdown.dayEntries, changes))) return;
    trial.replaceAll([]);
    onApplied();
  }

  const save = async (): Promise<void> =>
    setIsOverLimit((await saveForNextTime(inquiry, changes)).isOverLimit);

  const [before, after] = [
    breakdown.dayTotals[nutrient.key],
    preview.value.dayTotals[nutrient.key],
  ];
  const day = goalProgress(nutrient, after, breakdown.goals);
  // Trading a listed food for an unlisted one saves nothing that is known.
  const difference =
    isComplete(before) && isComplete(after)
      ? `${differenceText(nutrient, after.known - before.known)}. `
      : "";
  const outcome = `${difference}${nutrient.label} for the day: ${day.balanceText}`;
  return (
    <>
      <Announcement text={outcome} />
      <StatusLine status={day.status} text={unitsKept(outcome)} />
      <View style={layout.wrap}>
        <Button kind="outlined" label="This is what I ate" style={styles.button} onPress={apply} />
        <Button label="Save for next time" style={styles.button} onPress={save} />
      </View>
      {isOverLimit && (
        <FreeLimitDialog
          kept="Your changes stay on this screen."
          onClose={() => setIsOverLimit(false)}
        />
      )}
    </>
  );
}
