import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ReactNode } from "react";
import type { AuthRoutes } from "@/presentation/navigation/routes";
import { useStackOptions } from "@/presentation/navigation/screenOptions";
import { CodeScreen } from "./code";
import { SignInScreen } from "./sign-in";

const Stack = createNativeStackNavigator<AuthRoutes>();

export function SignInLayout(): ReactNode {
  return (
    <Stack.Navigator screenOptions={useStackOptions()}>
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="Code" component={CodeScreen} />
    </Stack.Navigator>
  );
}
