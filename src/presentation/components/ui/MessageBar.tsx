import { type ReactNode, useDeferredValue } from "react";
import { View } from "react-native";
import { dismissMessage, useMessage } from "@/presentation/state/message";
import { layout } from "@/presentation/theme/layout";
import { Button } from "./Button";
import { Notice } from "./Notice";
import { Pinned } from "./Pinned";

export function MessageBar(): ReactNode {
  // The figures that a change moves are painted before the word that it was made.
  const message = useDeferredValue(useMessage().message);
  if (!message) return null;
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
