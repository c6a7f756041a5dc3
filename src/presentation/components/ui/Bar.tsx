import { clamp } from "es-toolkit";
import type { ReactNode } from "react";
import { View } from "react-native";
import type { ColorName } from "@/presentation/theme/colors";
import { themedStyles, useColors } from "@/presentation/theme/theme";

const useStyles = themedStyles((colors) => ({
  track: { width: "100%", height: 9, borderRadius: 5, backgroundColor: colors.line },
  fill: { height: 9, borderRadius: 5 },
}));

/** Decoration for a figure that is always written beside it. */
export function Bar({ share, color }: { share: number; color: ColorName }): ReactNode {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.track}>
      <View
        testID="bar-fill"
        style={[
          styles.fill,
          { width: `${clamp(share || 0, 0, 1) * 100}%`, backgroundColor: useColors()[color] },
        ]}
      />
    </View>
  );
}
