import { type NavigatorScreenParams, useNavigation } from "@react-navigation/native";
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from "@react-navigation/native-stack";
import type { CodeKind } from "@/domain/account/credentials";
import type { Scope } from "@/domain/breakdown/breakdown";
import type { Day } from "@/domain/diary/days";
import type { NutrientKey } from "@/domain/nutrients/nutrientTable";
import type { Quantity } from "@/domain/units/quantity";
import type { SaidAmount } from "@/domain/units/readAmount";

export type TabRoutes = Record<"Today" | "Favorites" | "Trends" | "Settings", undefined>;

export type AuthRoutes = { SignIn: undefined; Code: { email: string; kind: CodeKind } };

export type Routes = {
  Tabs: NavigatorScreenParams<TabRoutes>;
  Breakdown: { date: Day; scope: Scope; nutrient?: NutrientKey };
  FoodSearch: undefined;
  /** `amountNote` says why an amount typed in search could not be used. */
  FoodDetail: { id: string; quantity?: Quantity; withoutSalt?: boolean; amountNote?: string };
  EditEntry: { date: Day; id: string };
  /** With `thenLog`, saving goes on to Food Detail, at the `amount` that was typed in search. */
  CustomFood: { id?: string; name?: string; amount?: SaidAmount | null; thenLog?: boolean };
  MealBuilder: { id?: string; thenLog?: boolean };
  Glass: undefined;
  Goals: undefined;
  ChangePassword: undefined;
  Upgrade: undefined;
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

export const useRoutes = (): NativeStackNavigationProp<Routes> => useNavigation();
