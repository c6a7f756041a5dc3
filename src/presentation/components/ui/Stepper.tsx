import type { ReactNode } from "react";
import { View } from "react-native";
import { layout } from "@/presentation/theme/layout";
import { Announcement } from "./Announcement";
import { AppText } from "./AppText";
import { IconButton } from "./Button";

interface Props {
  unit: "day" | "month";
  text: string;
  onStep(step: -1 | 1): void;
  children?: ReactNode;
}

export function Stepper({ unit, text, onStep, children }: Props): ReactNode {
  return (
    <View style={layout.row}>
      <IconButton
        label={`Previous ${unit}`}
        icon="chevron-left"
        isRepeatable
        onPress={() => onStep(-1)}
      />
      <Announcement onlyChanges text={text} />
      <AppText type="calendarDay" style={[layout.fill, layout.centered]}>
        {text}
      </AppText>
      <IconButton
        label={`Next ${unit}`}
        icon="chevron-right"
        isRepeatable
        onPress={() => onStep(1)}
      />
      {children}
    </View>
  );
}
