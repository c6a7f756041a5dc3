import type { ReactNode } from "react";
import Svg, { Line, Rect } from "react-native-svg";
import { dayStack } from "@/domain/breakdown/dayStack";
import { useColors } from "@/presentation/theme/theme";
import type { Explained } from "./explained";

const HEIGHT = 22;
const THICKNESS = { inScope: 14, other: 6 };

// Stops short of the edge, so that a tick at the very end is drawn whole.
const along = (position: number): string => `${position * 99.5}%`;
const band = (height: number): { y: number; height: number } => ({
  y: (HEIGHT - height) / 2,
  height,
});

/** The day by meal. What is being explained is drawn thick, so that colour is not the only sign of it. */
export function StackedBar({ breakdown, nutrient }: Explained): ReactNode {
  const { segments, goalAt } = dayStack(breakdown, nutrient.key);
  const colors = useColors();
  const upright = (position: number): { x1: string; x2: string; y1: number; y2: number } => ({
    x1: along(position),
    x2: along(position),
    y1: 0,
    y2: HEIGHT,
  });
  return (
    <Svg aria-hidden width="100%" height={HEIGHT}>
      <Rect width={along(1)} {...band(THICKNESS.inScope)} rx={4} fill={colors.line} />
      {segments.map(({ slot, isInScope, start, length }) => (
        <Rect
          key={start}
          x={along(start)}
          width={along(length)}
          {...band(isInScope ? THICKNESS.inScope : THICKNESS.other)}
          rx={2}
          fill={colors[slot]}
        />
      ))}
      {segments.slice(1).map(({ start }) => (
        <Line key={start} {...upright(start)} stroke={colors.card} strokeWidth={2} />
      ))}
      <Line {...upright(goalAt)} stroke={colors.card} strokeWidth={5} />
      <Line {...upright(goalAt)} stroke={colors.ink} strokeWidth={2} />
    </Svg>
  );
}
