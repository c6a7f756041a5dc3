import { DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { hide, preventAutoHideAsync } from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { setBackgroundColorAsync } from "expo-system-ui";
import { type ReactNode, useEffect, useMemo } from "react";
import { useColorScheme, View } from "react-native";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";
import { OtherTabScreen } from "@/presentation/components/sync/OtherTabScreen";
import { ScreenGuard } from "@/presentation/components/ui/ScreenGuard";
import { TapShield } from "@/presentation/components/ui/TapShield";
import { useAccountUpkeep } from "@/presentation/hooks/app/useAccountUpkeep";
import { useLaunch } from "@/presentation/hooks/app/useLaunch";
import { useHasGoals } from "@/presentation/hooks/goals/useGoals";
import { useSession } from "@/presentation/state/session";
import { COLORS } from "@/presentation/theme/colors";
import { layout } from "@/presentation/theme/layout";
import { SchemeContext, useColors } from "@/presentation/theme/theme";
import { SignInLayout } from "./(auth)/_layout";
import { NewPasswordScreen } from "./(auth)/new-password";
import { FirstRunLayout } from "./(onboarding)/_layout";
import { DiaryStack } from "./_stack";

void preventAutoHideAsync();

function SignedIn(): ReactNode {
  useAccountUpkeep();
  const hasGoals = useHasGoals();
  const isChoosingPassword = useSession((state) => state.isChoosingPassword);
  if (isChoosingPassword) return <NewPasswordScreen />;
  return hasGoals ? <DiaryStack /> : <FirstRunLayout />;
}

function Launched(): ReactNode {
  const launch = useLaunch();
  const isReady = launch === "ready";
  const isSignedIn = useSession((state) => state.isSignedIn);
  const { page } = useColors();
  const theme = useMemo(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: page } }),
    [page],
  );
  useEffect(() => {
    if (isReady) hide();
  }, [isReady]);

  if (launch === "inAnotherTab") return <OtherTabScreen />;
  return (
    isReady && (
      <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
        {isSignedIn ? <SignedIn /> : <SignInLayout />}
      </NavigationContainer>
    )
  );
}

export function RootLayout(): ReactNode {
  const scheme = useColorScheme() === "dark" ? "dark" : "light";
  const backgroundColor = COLORS[scheme].page;
  useEffect(() => void setBackgroundColorAsync(backgroundColor), [backgroundColor]);

  return (
    <SchemeContext value={scheme}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <StatusBar style="auto" />
        <View style={[layout.fill, { backgroundColor }]}>
          <ScreenGuard onError={hide}>
            <Launched />
          </ScreenGuard>
          <TapShield />
        </View>
      </SafeAreaProvider>
    </SchemeContext>
  );
}
