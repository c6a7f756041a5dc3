import { clamp, mapValues } from "es-toolkit";
import type { ReactNode } from "react";
import { View } from "react-native";
import type { ColorName } from "@/presentation/theme/colors";
import { themedStyles } from "@/presentation/theme/theme";

const useStyles = themedStyles((colors) => ({
  track: { width: "100%", height: 9, borderRadius: 5, backgroundColor: colors.line },
  fill: { height: 9, borderRadius: 5 },
}));

const useFills = themedStyles((colors) =>
  mapValues(colors, (backgroundColor) => ({ backgroundColor })),
);

/** Decoration for a figure that is always written beside it. */
export function Bar({ share, color }: { share: number; color: ColorName }): ReactNode {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.track}>
      <View
        testID="bar-fill"
        style={[styles.fill, useFills()[color], { width: `${clamp(share || 0, 0, 1) * 100}%` }]}
      />
    </View>
  );
}
