import type { ReactNode } from "react";
import type { Nutrient } from "@/domain/nutrients/nutrientTable";
import { atLeast, figureText, NOT_LISTED } from "@/domain/nutrients/nutrientText";
import type { Tally } from "@/domain/nutrients/tally";
import { AppText, Caption } from "@/presentation/components/ui/AppText";
import type { TypeName } from "@/presentation/theme/typography";

interface Props {
  nutrient: Nutrient;
  tally: Tally;
  type?: TypeName;
  /** Takes the place of the unit. */
  suffix?: string;
}

export function Amount({
  nutrient,
  tally,
  type = "label",
  suffix = nutrient.unit,
}: Props): ReactNode {
  if (tally.coverage === "none") return <AppText type="label">{NOT_LISTED}</AppText>;
  return (
    <Caption>
      {atLeast(tally)}
      <AppText type={type}>{figureText(nutrient, tally.known)}</AppText> {suffix}
    </Caption>
  );
}
