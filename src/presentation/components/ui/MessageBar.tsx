import { type ReactNode } from "react";
import { View } from "react-native";
import { useAfterPaint } from "@/presentation/hooks/ui/useAfterPaint";
import { dismissMessage, useMessage } from "@/presentation/state/message";
import { layout } from "@/presentation/theme/layout";
import { Button } from "./Button";
import { Notice } from "./Notice";
import { Pinned } from "./Pinned";

export function MessageBar(): ReactNode {
  const { message } = useMessage();
  // The figures that a change moves are painted before the word that it was made.
  const isDue = useAfterPaint(message !== null);
  if (!message || !isDue) return null;
  return (
    <Pinned>
      <Notice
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
                  onPress();
                }}
              />
            ))}
          </View>
        }
      />
    </Pinned>
  );
}
