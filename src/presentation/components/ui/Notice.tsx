import type { ReactNode } from "react";
import { View, type ViewProps } from "react-native";
import { layout, RADIUS } from "@/presentation/theme/layout";
import { themedStyles } from "@/presentation/theme/theme";
import { Announcement } from "./Announcement";
import { AppText } from "./AppText";
import { IconButton } from "./Button";
import { Icon, type IconName } from "./Icon";

interface Props extends ViewProps {
  text: string;
  isError?: boolean;
  isHeadline?: boolean;
  /** Not announced: it is no news, or was announced where it arose. */
  isSilent?: boolean;
  icon?: IconName;
  /** Beside the text where they fit. */
  actions?: ReactNode;
  dismiss?: { label: string; onPress(): unknown };
}

const useStyles = themedStyles((colors) => ({
  notice: {
    paddingHorizontal: 12,
    borderRadius: RADIUS.smallCard,
    borderWidth: 1,
    borderColor: colors.green,
    backgroundColor: colors.greenTint,
  },
  error: { borderColor: colors.red, backgroundColor: colors.redTint },
  text: { flexGrow: 1, flexBasis: "70%", paddingVertical: 10 },
  dismiss: { marginHorizontal: -8, alignSelf: "flex-start" },
}));

export function Notice({
  text,
  isError,
  isHeadline,
  isSilent,
  role = isError && !isSilent ? "alert" : undefined,
  icon = "information-outline",
  actions,
  dismiss,
  children,
  ...props
}: Props): ReactNode {
  const styles = useStyles();
  return (
    <View role={role} style={[styles.notice, isError && styles.error]} {...props}>
      <Announcement text={isSilent ? null : text} isAlert={role === "alert"} />
      <View style={layout.row}>
        <Icon name={isError ? "alert-circle" : icon} color={isError ? "red" : "green"} />
        <View style={[layout.spread, layout.fill]}>
          <AppText type={isHeadline ? "label" : "caption"} style={styles.text}>
            {text}
          </AppText>
          {actions}
        </View>
        {dismiss && (
          <View style={styles.dismiss}>
            <IconButton isBare icon="close" {...dismiss} />
          </View>
        )}
      </View>
      {children}
    </View>
  );
}
