import { type ReactNode, useMemo } from "react";
import { differenceText, swapNote } from "@/domain/breakdown/changeText";
import { isTried, type Offer, offersFor, withPickedFood } from "@/domain/breakdown/otherFood";
import { isAssumedSalt, type Source } from "@/domain/breakdown/sources";
import { isToReach } from "@/domain/goals/goals";
import type { Nutrient } from "@/domain/nutrients/nutrientTable";
import { AppText, Caption } from "@/presentation/components/ui/AppText";
import { Button } from "@/presentation/components/ui/Button";
import { useSurfaces } from "@/presentation/components/ui/Card";
import { Tap } from "@/presentation/components/ui/Tap";
import { unitsKept } from "@/presentation/components/ui/unitsKept";
import { useNutrients } from "@/presentation/hooks/account/usePreferences";
import { layout, RADIUS } from "@/presentation/theme/layout";
import { themedStyles } from "@/presentation/theme/theme";
import { useWorkbench } from "./explained";

const useStyles = themedStyles((colors) => ({
  swap: {
    ...layout.spread,
    paddingHorizontal: 12,
    paddingVertical: 9,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  // The thick border marks the choice for those who cannot see its colour.
  chosen: { borderWidth: 3, paddingHorizontal: 10, paddingVertical: 7 },
  note: { flexBasis: "100%" },
}));

function SwapRow({ swap, change, nutrient }: Offer & { nutrient: Nutrient }): ReactNode {
  const [styles, surfaces, { inquiry, trial }] = [useStyles(), useSurfaces(), useWorkbench()];
  const { proteinG } = useNutrients();
  const isChosen = isTried(trial.changes, change);
  const helps = (swap.saves ?? 0) > 0 && !isToReach(inquiry.breakdown.goals, nutrient.key);
  return (
    <Tap
      testID="swap-row"
      role="checkbox"
      aria-checked={isChosen}
      style={[styles.swap, isChosen && [styles.chosen, surfaces.chosen]]}
      onPress={() => (isChosen ? trial.drop(change) : trial.add(change))}
    >
      <AppText type="label">{swap.name}</AppText>
      <AppText type="label" color={helps ? "green" : "ink"}>
        {differenceText(nutrient, swap.saves === null ? null : -swap.saves)}
      </AppText>
      <Caption style={styles.note}>{unitsKept(swapNote(swap, proteinG))}</Caption>
    </Tap>
  );
}

export function OtherFood({ nutrient, source }: { nutrient: Nutrient; source: Source }): ReactNode {
  const { inquiry, trial, pickFoodFor } = useWorkbench();
  const offers = useMemo(() => offersFor(source, inquiry), [source, inquiry]);
  if (isAssumedSalt(source)) return null;

  return (
    <>
      <AppText type="label">Try another food</AppText>
      {withPickedFood(offers, trial.changes, source, inquiry).map((offer, index) => (
        <SwapRow key={index} {...offer} nutrient={nutrient} />
      ))}
      <Button
        kind="outlined"
        icon="magnify"
        label="Pick any food"
        onPress={() => pickFoodFor(source)}
      />
    </>
  );
}
