import { isEqual } from "es-toolkit";
import type { ReactNode } from "react";
import { View } from "react-native";
import { RADIUS } from "@/presentation/theme/layout";
import { themedStyles } from "@/presentation/theme/theme";
import { AppText } from "./AppText";
import { Tap } from "./Tap";

interface Props<Option> {
  label: string;
  options: readonly Option[];
  value: Option | null;
  onChange(option: NoInfer<Option>): void;
  textOf?(option: Option): string;
  /** Tabs switch what the screen shows; radios set a value. */
  role?: "radio" | "tab";
}

const useStyles = themedStyles((colors) => ({
  group: { flexDirection: "row", flexWrap: "wrap", gap: 6 },
  chip: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: 7,
    paddingVertical: 4,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  // The thick border marks the choice for those who cannot see its colour.
  chosen: {
    borderWidth: 3,
    paddingHorizontal: 5,
    paddingVertical: 2,
    borderColor: colors.green,
    backgroundColor: colors.greenTint,
  },
}));

export function Choices<Option>({
  label,
  options,
  value,
  onChange,
  textOf = String,
  role = "radio",
}: Props<Option>): ReactNode {
  const styles = useStyles();
  return (
    <View role={role === "tab" ? "tablist" : "radiogroup"} aria-label={label} style={styles.group}>
      {options.map((option, index) => {
        const isChosen = isEqual(option, value);
        const state = role === "tab" ? { "aria-selected": isChosen } : { "aria-checked": isChosen };
        return (
          <Tap
            key={index}
            role={role}
            {...state}
            style={[styles.chip, isChosen && styles.chosen]}
            onPress={() => onChange(option)}
          >
            <AppText type="label">{textOf(option)}</AppText>
          </Tap>
        );
      })}
    </View>
  );
}
