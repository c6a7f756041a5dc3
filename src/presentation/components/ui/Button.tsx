import type { ReactNode } from "react";
import { ActivityIndicator } from "react-native";
import type { ColorName } from "@/presentation/theme/colors";
import { RADIUS } from "@/presentation/theme/layout";
import { themedStyles, useColors } from "@/presentation/theme/theme";
import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { useRevealError } from "./PageErrors";
import { Tap, type TapProps } from "./Tap";

const INKS = {
  main: "buttonLabel",
  outlined: "ink",
  danger: "red",
  link: "green",
} satisfies Record<string, ColorName>;

export interface ButtonProps extends TapProps {
  label: string;
  kind?: keyof typeof INKS;
  icon?: IconName;
  isBusy?: boolean;
}

const useStyles = themedStyles((colors) => ({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: 6,
    borderRadius: RADIUS.control,
    borderWidth: 1,
  },
  main: { minHeight: 48, backgroundColor: colors.button, borderColor: colors.buttonEdge },
  outlined: { minHeight: 48, backgroundColor: colors.card, borderColor: colors.outline },
  danger: { minHeight: 48, backgroundColor: colors.card, borderColor: colors.red },
  link: { borderWidth: 0, paddingHorizontal: 4 },
  label: { flexShrink: 1, textAlign: "center" },
  underlined: { textDecorationLine: "underline" },
  glyph: { alignItems: "center", justifyContent: "center" },
  tile: {
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
}));

export function Button({
  label,
  kind = "main",
  icon,
  isBusy,
  style,
  disabled,
  onPress,
  ...props
}: ButtonProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const ink = INKS[kind];
  const revealError = useRevealError();

  async function press(): Promise<void> {
    await onPress();
    if (kind === "main") revealError();
  }

  return (
    <Tap
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      style={[styles.button, styles[kind], style]}
      onPress={press}
      {...props}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors[ink]} />
      ) : (
        icon && <Icon name={icon} color={ink} size={20} />
      )}
      <AppText
        type="label"
        color={ink}
        style={[styles.label, kind === "link" && styles.underlined]}
      >
        {label}
      </AppText>
    </Tap>
  );
}

export function IconButton({
  label,
  icon,
  isBare,
  ...props
}: TapProps & { label: string; icon: IconName; isBare?: boolean }): ReactNode {
  const styles = useStyles();
  return (
    <Tap aria-label={label} style={[styles.glyph, !isBare && styles.tile]} {...props}>
      <Icon name={icon} size={24} />
    </Tap>
  );
}
