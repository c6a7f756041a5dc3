import { useIsFocused } from "@react-navigation/native";
import type { ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { GUTTER } from "@/presentation/theme/layout";

const styles = StyleSheet.create({
  // With large text it scrolls rather than crowding out the screen.
  strip: { flexGrow: 0, flexShrink: 0, maxHeight: "40%" },
  content: { paddingHorizontal: GUTTER, paddingVertical: 4 },
});

/** A strip that stays in view while the screen scrolls. Only the screen in front draws it. */
export function Pinned({ children }: { children: ReactNode }): ReactNode {
  return (
    useIsFocused() && (
      <ScrollView
        style={styles.strip}
        contentContainerStyle={styles.content}
        keyboardShouldPersistTaps="handled"
      >
        {children}
      </ScrollView>
    )
  );
}
