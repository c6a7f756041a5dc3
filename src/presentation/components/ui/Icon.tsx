import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import type { ReactNode } from "react";
import type { ColorName } from "@/presentation/theme/colors";
import { useColors } from "@/presentation/theme/theme";

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

/** Always decoration: the text or label beside it carries the meaning. */
export function Icon({
  name,
  color = "ink",
  size = 22,
}: {
  name: IconName;
  color?: ColorName;
  size?: number;
}): ReactNode {
  return <MaterialCommunityIcons aria-hidden name={name} size={size} color={useColors()[color]} />;
}
