import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Circle } from "react-native-svg";
import { goalProgress } from "@/domain/goals/goalProgress";
import type { Goals } from "@/domain/goals/goals";
import type { Nutrient } from "@/domain/nutrients/nutrientTable";
import { atLeast, NOT_LISTED } from "@/domain/nutrients/nutrientText";
import { isComplete, type Tally } from "@/domain/nutrients/tally";
import { AppText, Caption } from "@/presentation/components/ui/AppText";
import { Icon } from "@/presentation/components/ui/Icon";
import type { ColorName } from "@/presentation/theme/colors";
import { useColors } from "@/presentation/theme/theme";
import { useTextScale } from "@/presentation/theme/typography";

interface Props {
  nutrient: Nutrient;
  tally: Tally;
  goals: Goals;
  color: ColorName;
}

const SIZE = 78;
/** With room for "at least". */
const HEDGED_SIZE = 90;
const STROKE = 9;
const RING = {
  cx: SIZE / 2,
  cy: SIZE / 2,
  r: (SIZE - STROKE) / 2,
  strokeWidth: STROKE,
  fill: "none",
};
const AROUND = 2 * Math.PI * RING.r;

const styles = StyleSheet.create({ ring: { alignItems: "center", justifyContent: "center" } });

export function GoalRing({ nutrient, tally, goals, color }: Props): ReactNode {
  const colors = useColors();
  const { share, percentText } = goalProgress(nutrient, tally, goals);
  const isKnown = percentText !== NOT_LISTED;
  const isHedged = isKnown && !isComplete(tally);
  const size = (isHedged ? HEDGED_SIZE : SIZE) * Math.min(useTextScale(), 2.5);
  return (
    <View
      accessible
      role="img"
      aria-label={`${isKnown ? percentText : "An unknown share"} of your ${nutrient.noun} goal`}
      style={[styles.ring, { width: size, height: size }]}
    >
      <Svg
        width={size}
        height={size}
        viewBox={`0 0 ${SIZE} ${SIZE}`}
        style={StyleSheet.absoluteFill}
      >
        <Circle {...RING} stroke={colors.line} />
        {share > 0 && (
          <Circle
            {...RING}
            stroke={colors[color]}
            strokeLinecap="round"
            strokeDasharray={[Math.min(share, 1) * AROUND, AROUND]}
            transform={`rotate(-90 ${RING.cx} ${RING.cy})`}
          />
        )}
      </Svg>
      {isHedged && <Caption>{atLeast(tally).trim()}</Caption>}
      {isKnown ? (
        <AppText type="label">{percentText.slice(atLeast(tally).length)}</AppText>
      ) : (
        <Icon name="help" color="softInk" />
      )}
    </View>
  );
}
