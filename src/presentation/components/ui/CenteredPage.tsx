import type { ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { GUTTER } from "@/presentation/theme/layout";

const styles = StyleSheet.create({
  page: { flexGrow: 1, justifyContent: "center", padding: GUTTER },
});

/** A page that needs neither navigation nor an account. */
export function CenteredPage({ children }: { children: ReactNode }): ReactNode {
  return (
    <ScrollView role="main" contentContainerStyle={styles.page}>
      {children}
    </ScrollView>
  );
}
