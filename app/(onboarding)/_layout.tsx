import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ReactNode } from "react";
import { useIsNewAccount } from "@/presentation/hooks/account/useAccountStatus";
import { useStackOptions } from "@/presentation/navigation/screenOptions";
import { FetchingScreen } from "./fetching";
import { OnboardingGoalsScreen } from "./goals";

const Stack = createNativeStackNavigator();

export function FirstRunLayout(): ReactNode {
  const hasNoGoals = useIsNewAccount();
  return (
    <Stack.Navigator screenOptions={useStackOptions()}>
      {hasNoGoals ? (
        <Stack.Screen name="OnboardingGoals" component={OnboardingGoalsScreen} />
      ) : (
        <Stack.Screen name="Fetching" component={FetchingScreen} />
      )}
    </Stack.Navigator>
  );
}
