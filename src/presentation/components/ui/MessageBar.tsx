import { useIsFocused } from "@react-navigation/native";
import type { ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { dismissMessage, useMessage } from "@/presentation/state/message";
import { GUTTER, layout } from "@/presentation/theme/layout";
import { Button } from "./Button";
import { Notice } from "./Notice";

const styles = StyleSheet.create({
  // With large text it scrolls rather than crowding out the page.
  strip: { flexGrow: 0, flexShrink: 0, maxHeight: "28%" },
  content: { paddingHorizontal: GUTTER, paddingVertical: 4 },
});

/** Stays in view while the page scrolls. Only the screen in front draws it. */
export function MessageBar(): ReactNode {
  const [{ message }, isFocused] = [useMessage(), useIsFocused()];
  if (!message || !isFocused) return null;
  return (
    <ScrollView
      style={styles.strip}
      contentContainerStyle={styles.content}
      keyboardShouldPersistTaps="handled"
    >
      <Notice
        isSilent
        icon="check-circle-outline"
        isError={message.isError}
        text={message.text}
        dismiss={{ label: "Close message", onPress: dismissMessage }}
        actions={
          <View style={layout.wrap}>
            {message.actions?.map(({ label, onPress }) => (
              <Button
                key={label}
                kind="link"
                label={label}
                onPress={() => {
                  dismissMessage();
                  return onPress();
                }}
              />
            ))}
          </View>
        }
      />
    </ScrollView>
  );
}
