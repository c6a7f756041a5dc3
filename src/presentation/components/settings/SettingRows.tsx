import type { ReactNode } from "react";
import { View } from "react-native";
import { AppText, Caption, Heading } from "@/presentation/components/ui/AppText";
import { useSurfaces } from "@/presentation/components/ui/Card";
import { Icon, type IconName } from "@/presentation/components/ui/Icon";
import { Tap } from "@/presentation/components/ui/Tap";
import { BLOCK_GAP, layout, RADIUS } from "@/presentation/theme/layout";
import { themedStyles } from "@/presentation/theme/theme";

interface Words {
  label: string;
  value?: string | null;
}

const useStyles = themedStyles((colors) => ({
  group: { gap: 8, paddingBottom: 6 },
  line: { flexDirection: "row", alignItems: "center", gap: BLOCK_GAP },
  tile: {
    width: 40,
    height: 40,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.field,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.greenTint,
  },
}));

function Line({ icon, children }: { icon: IconName; children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.line}>
      <View style={styles.tile}>
        <Icon name={icon} color="green" />
      </View>
      <View style={layout.fill}>{children}</View>
    </View>
  );
}

export const RowText = ({ label, value }: Words): ReactNode => (
  <View style={layout.shrink}>
    <AppText type="label">{label}</AppText>
    {value ? <Caption>{value}</Caption> : null}
  </View>
);

export const SettingGroup = ({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactNode => (
  <View style={useStyles().group}>
    <Heading>{title}</Heading>
    {children}
  </View>
);

/** `head` stands beside the icon, and `children` below both. */
export const SettingRow = ({
  icon,
  head,
  children,
}: {
  icon: IconName;
  head: ReactNode;
  children?: ReactNode;
}): ReactNode => (
  <View style={[useSurfaces().smallCard, layout.stack]}>
    <Line icon={icon}>{head}</Line>
    {children}
  </View>
);

/** A row that opens another screen. */
export const LinkRow = ({
  icon,
  label,
  value,
  onPress,
}: Words & { icon: IconName; onPress(): unknown }): ReactNode => (
  <Tap
    aria-label={label}
    accessibilityHint={value ?? undefined}
    style={[useSurfaces().smallCard, layout.row]}
    onPress={onPress}
  >
    <View style={layout.fill}>
      <Line icon={icon}>
        <RowText label={label} value={value} />
      </Line>
    </View>
    <Icon name="chevron-right" color="softInk" />
  </Tap>
);
