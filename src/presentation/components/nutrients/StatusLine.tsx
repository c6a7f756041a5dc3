import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { GoalStatus } from "@/domain/nutrients/goalStatus";
import { Caption } from "@/presentation/components/ui/AppText";
import { Icon, type IconName } from "@/presentation/components/ui/Icon";
import type { ColorName } from "@/presentation/theme/colors";
import { layout } from "@/presentation/theme/layout";

export const STATUS_LOOK: Record<
  GoalStatus,
  { fill: ColorName; ink: ColorName; icon?: IconName; words: string }
> = {
  within: { fill: "green", ink: "softInk", words: "Within goal" },
  near: { fill: "amberFill", ink: "amber", icon: "alert-outline", words: "Near goal" },
  over: { fill: "red", ink: "red", icon: "alert-circle", words: "Over goal" },
  toGo: { fill: "neutral", ink: "softInk", words: "Short of goal" },
  reached: { fill: "green", ink: "green", icon: "check-circle", words: "Reached" },
};

const styles = StyleSheet.create({
  line: { flexDirection: "row", alignItems: "center", gap: 4, maxWidth: "100%" },
});

export function StatusLine({ status, text }: { status: GoalStatus; text: ReactNode }): ReactNode {
  const { icon, ink } = STATUS_LOOK[status];
  return (
    <View style={styles.line}>
      {icon && <Icon name={icon} color={ink} size={18} />}
      <Caption color={ink} style={layout.shrink}>
        {text}
      </Caption>
    </View>
  );
}
