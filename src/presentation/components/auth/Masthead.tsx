import type { ReactNode } from "react";
import { Image, StyleSheet, View } from "react-native";
import { AppText, Caption } from "@/presentation/components/ui/AppText";
import { layout, RADIUS } from "@/presentation/theme/layout";

const styles = StyleSheet.create({
  masthead: { alignItems: "center", gap: 4, paddingTop: 32, paddingBottom: 8 },
  logo: { width: 72, height: 72, borderRadius: RADIUS.card, marginBottom: 8 },
});

export function Masthead({ title }: { title: string }): ReactNode {
  return (
    <View style={styles.masthead}>
      <Image aria-hidden source={require("../../../../assets/icon.png")} style={styles.logo} />
      <Caption style={layout.centered}>Kidney Nutrient Tracker</Caption>
      <AppText role="heading" aria-level={1} type="title" style={layout.centered}>
        {title}
      </AppText>
      <AppText color="softInk" style={layout.centered}>
        See six nutrients against your daily goals.
      </AppText>
    </View>
  );
}
