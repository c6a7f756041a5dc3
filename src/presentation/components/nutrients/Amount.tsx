import type { ReactNode } from "react";
import type { TextProps } from "react-native";
import type { Nutrient } from "@/domain/nutrients/nutrientTable";
import { atLeast, figureText, NOT_LISTED } from "@/domain/nutrients/nutrientText";
import type { Tally } from "@/domain/nutrients/tally";
import { AppText, Caption } from "@/presentation/components/ui/AppText";
import type { TypeName } from "@/presentation/theme/typography";

interface Props extends Pick<TextProps, "style"> {
  nutrient: Nutrient;
  tally: Tally;
  type?: TypeName;
  /** Takes the place of the unit. */
  suffix?: string;
  /** Lines of the same text, so that they are read aloud with the figure. */
  above?: string;
  below?: string;
}

export function Amount({
  nutrient,
  tally,
  type = "label",
  suffix = nutrient.unit,
  above,
  below,
  style,
}: Props): ReactNode {
  const isListed = tally.coverage !== "none";
  return (
    <Caption style={style}>
      {above && `${above}\n`}
      {isListed && atLeast(tally)}
      <AppText type={isListed ? type : "label"}>
        {isListed ? figureText(nutrient, tally.known) : NOT_LISTED}
      </AppText>
      {isListed && ` ${suffix}`}
      {below && `\n${below}`}
    </Caption>
  );
}
