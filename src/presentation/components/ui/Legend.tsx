import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { ColorName } from "@/presentation/theme/colors";
import { layout } from "@/presentation/theme/layout";
import { Caption } from "./AppText";
import { Icon, type IconName } from "./Icon";

const styles = StyleSheet.create({
  legend: { flexDirection: "row", flexWrap: "wrap", columnGap: 14, rowGap: 4 },
  item: { flexDirection: "row", alignItems: "center", gap: 4, maxWidth: "100%" },
});

export function Legend({
  items,
}: {
  items: { icon: IconName; color: ColorName; text: string }[];
}): ReactNode {
  return (
    <View style={styles.legend}>
      {items.map(({ icon, color, text }, index) => (
        <View key={index} style={styles.item}>
          <Icon name={icon} color={color} size={14} />
          <Caption style={layout.shrink}>{text}</Caption>
        </View>
      ))}
    </View>
  );
}
