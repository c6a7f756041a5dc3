import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Circle } from "react-native-svg";
import { AppText } from "@/presentation/components/ui/AppText";
import type { ColorName } from "@/presentation/theme/colors";
import { useColors } from "@/presentation/theme/theme";
import { useTextScale } from "@/presentation/theme/typography";

interface Props {
  share: number;
  text: string;
  spoken: string;
  color: ColorName;
}

const SIZE = 92;
const STROKE = 12;
const RING = {
  cx: SIZE / 2,
  cy: SIZE / 2,
  r: (SIZE - STROKE) / 2,
  strokeWidth: STROKE,
  fill: "none",
};
const AROUND = 2 * Math.PI * RING.r;

const styles = StyleSheet.create({ ring: { alignItems: "center", justifyContent: "center" } });

export function GoalRing({ share, text, spoken, color }: Props): ReactNode {
  const colors = useColors();
  const size = SIZE * Math.min(useTextScale(), 2.5);
  return (
    <View
      accessible
      role="img"
      aria-label={spoken}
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
      <AppText type="heading">{text}</AppText>
    </View>
  );
}
