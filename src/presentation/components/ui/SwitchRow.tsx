import type { ReactNode } from "react";
import { View } from "react-native";
import { layout } from "@/presentation/theme/layout";
import { AppText, Caption } from "./AppText";
import { Icon } from "./Icon";
import { Tap } from "./Tap";

interface Props {
  label: string;
  isOn: boolean;
  onChange(isOn: boolean): void;
}

/** The whole row is the target, since the platform's switch is under 44 points. */
export function SwitchRow({ label, isOn, onChange }: Props): ReactNode {
  return (
    <Tap
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      style={layout.spread}
      onPress={() => onChange(!isOn)}
    >
      <AppText type="label">{label}</AppText>
      <View style={layout.row}>
        <Caption>{isOn ? "On" : "Off"}</Caption>
        <Icon
          name={isOn ? "toggle-switch" : "toggle-switch-off-outline"}
          color={isOn ? "green" : "outline"}
          size={48}
        />
      </View>
    </Tap>
  );
}
