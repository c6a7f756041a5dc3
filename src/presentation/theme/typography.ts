import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import { Lora_700Bold_Italic } from "@expo-google-fonts/lora/700Bold_Italic";
import { Nunito_700Bold } from "@expo-google-fonts/nunito/700Bold";
import { WorkSans_400Regular } from "@expo-google-fonts/work-sans/400Regular";
import { type TextStyle, useWindowDimensions } from "react-native";
import { BROWSER_TEXT_SCALE } from "./browserTextScale";

export const FONTS = {
  Lora: Lora_700Bold_Italic,
  Nunito: Nunito_700Bold,
  WorkSans: WorkSans_400Regular,
  ...MaterialCommunityIcons.font,
};

function face(
  fontFamily: "Lora" | "Nunito" | "WorkSans",
  size: number,
  leading: number,
  mostScale?: number,
): { style: TextStyle; mostScale?: number } {
  const scale = Math.min(BROWSER_TEXT_SCALE, mostScale ?? Infinity);
  return { style: { fontFamily, fontSize: size * scale, lineHeight: leading * scale }, mostScale };
}

/** Faces in headers, the calendar and the tab bar stop growing before a word or a number would break. */
export const TYPE = {
  title: face("Lora", 27, 34, 1.4),
  tightTitle: face("Lora", 24, 32, 1),
  eyebrow: face("WorkSans", 14, 19, 1.5),
  calendarDay: face("Nunito", 17, 22, 1.5),
  strong: face("Nunito", 17, 23),
  figure: face("Lora", 32, 40, 1.4),
  heading: face("Nunito", 18, 24),
  label: face("Nunito", 16, 21),
  body: face("WorkSans", 16, 23),
  column: face("Nunito", 14, 17),
  caption: face("WorkSans", 14, 20),
  tab: face("WorkSans", 13, 17, 1.25),
};

export type TypeName = keyof typeof TYPE;

export const useTextScale = (): number => useWindowDimensions().fontScale * BROWSER_TEXT_SCALE;
