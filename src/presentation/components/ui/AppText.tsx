import { mapValues } from "es-toolkit";
import type { ReactNode } from "react";
import { StyleSheet, Text, type TextProps } from "react-native";
import type { ColorName } from "@/presentation/theme/colors";
import { themedStyles } from "@/presentation/theme/theme";
import { TYPE, type TypeName } from "@/presentation/theme/typography";

interface Props extends TextProps {
  type?: TypeName;
  color?: ColorName;
}

const faces = StyleSheet.create(
  mapValues(TYPE, ({ style }) => ({ ...style, maxWidth: "100%" as const })),
);
export const useInks = themedStyles((colors) => mapValues(colors, (color) => ({ color })));

export function AppText({ type = "body", color = "ink", style, ...props }: Props): ReactNode {
  const inks = useInks();
  return (
    <Text
      maxFontSizeMultiplier={TYPE[type].mostScale}
      style={[faces[type], inks[color], style]}
      {...props}
    />
  );
}

export const Heading = (props: Props): ReactNode => (
  <AppText role="heading" aria-level={2} type="heading" {...props} />
);

export const Caption = (props: Props): ReactNode => (
  <AppText type="caption" color="softInk" {...props} />
);
