import { mapValues } from "es-toolkit";
import type { FunctionComponent, ReactNode } from "react";
import { StyleSheet, Text, type TextProps } from "react-native";
import type { ColorName } from "@/presentation/theme/colors";
import { themedStyles } from "@/presentation/theme/theme";
import { TYPE, type TypeName } from "@/presentation/theme/typography";

interface Props extends TextProps {
  type?: TypeName;
  color?: ColorName;
  "aria-level"?: number;
}

const faces = StyleSheet.create(
  mapValues(TYPE, ({ style }) => ({ ...style, maxWidth: "100%" as const })),
);
export const useInks = themedStyles((colors) => mapValues(colors, (color) => ({ color })));

const textWith = (usual: Props): FunctionComponent<Props> =>
  function StyledText(given: Props): ReactNode {
    const { type = "body", color = "ink", style, ...props } = { ...usual, ...given };
    const inks = useInks();
    return (
      <Text
        maxFontSizeMultiplier={TYPE[type].mostScale}
        style={[faces[type], inks[color], style]}
        {...props}
      />
    );
  };

export const AppText = textWith({});
export const Heading = textWith({ role: "heading", "aria-level": 2, type: "heading" });
export const Caption = textWith({ type: "caption", color: "softInk" });
