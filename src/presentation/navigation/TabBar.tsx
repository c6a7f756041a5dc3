import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import type { ReactNode } from "react";
import { View } from "react-native";
import { AppText } from "@/presentation/components/ui/AppText";
import { Icon, type IconName } from "@/presentation/components/ui/Icon";
import { Tap } from "@/presentation/components/ui/Tap";
import { WIDEST_PAGE } from "@/presentation/theme/layout";
import { themedStyles } from "@/presentation/theme/theme";
import type { TabRoutes } from "./routes";

const ICONS: Record<keyof TabRoutes, [resting: IconName, active: IconName]> = {
  Today: ["home-outline", "home"],
  Favorites: ["star-outline", "star"],
  Trends: ["chart-box-outline", "chart-box"],
  Settings: ["cog-outline", "cog"],
};

const useStyles = themedStyles((colors) => ({
  bar: {
    alignItems: "center",
    borderTopWidth: 1,
    borderTopColor: colors.line,
    backgroundColor: colors.card,
  },
  tabs: { flexDirection: "row", width: "100%", maxWidth: WIDEST_PAGE },
  tab: { flex: 1, alignItems: "center", paddingVertical: 8 },
}));

/** The library's own bar has a fixed height, which clips large text. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const styles = useStyles();
  return (
    <View role="navigation" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {state.routes.map(({ key, name }, index) => {
          const isActive = index === state.index;
          const color = isActive ? "green" : "ink";
          return (
            <Tap
              key={key}
              role="tab"
              aria-label={name}
              aria-selected={isActive}
              style={styles.tab}
              onPress={() => {
                navigation.emit({ type: "tabPress", target: key, canPreventDefault: true });
                navigation.navigate(name);
              }}
            >
              <Icon
                name={ICONS[name as keyof TabRoutes][isActive ? 1 : 0]}
                color={color}
                size={26}
              />
              <AppText type="tab" color={color}>
                {name}
              </AppText>
            </Tap>
          );
        })}
      </View>
    </View>
  );
}
