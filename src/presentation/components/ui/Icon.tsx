import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import { memoize } from "es-toolkit";
import type { ReactNode } from "react";
import { StyleSheet, Text } from "react-native";
import type { ColorName } from "@/presentation/theme/colors";
import { useInks } from "./AppText";

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

interface Props {
  name: IconName;
  color?: ColorName;
  size?: number;
}

const stylesAt = memoize((fontSize: number) =>
  StyleSheet.create({
    glyph: { fontFamily: MaterialCommunityIcons.getFontFamily(), fontSize, userSelect: "none" },
  }),
);

/**
 * Always decoration: the text or label beside it carries the meaning.
 * The font is loaded at launch, so a bare glyph does, which is far lighter in a list than the library's component.
 */
export function Icon({ name, color = "ink", size = 22 }: Props): ReactNode {
  return (
    <Text aria-hidden allowFontScaling={false} style={[stylesAt(size).glyph, useInks()[color]]}>
      {String.fromCodePoint(Number(MaterialCommunityIcons.glyphMap[name]))}
    </Text>
  );
}
