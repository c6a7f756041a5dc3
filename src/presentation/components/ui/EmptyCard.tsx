import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { layout } from "@/presentation/theme/layout";
import { AppText, Heading } from "./AppText";
import { Card } from "./Card";
import { Icon, type IconName } from "./Icon";

interface Props {
  icon: IconName;
  title: string;
  hint: string;
  children?: ReactNode;
}

const styles = StyleSheet.create({ message: { alignItems: "center", gap: 4 } });

export function EmptyCard({ icon, title, hint, children }: Props): ReactNode {
  return (
    <Card>
      <View style={styles.message}>
        <Icon name={icon} size={32} color="green" />
        <Heading style={layout.centered}>{title}</Heading>
        <AppText color="softInk" style={layout.centered}>
          {hint}
        </AppText>
      </View>
      {children}
    </Card>
  );
}
