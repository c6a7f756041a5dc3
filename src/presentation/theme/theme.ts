import { memoize } from "es-toolkit";
import { createContext, use } from "react";
import { StyleSheet } from "react-native";
import { COLORS, type Colors, type Scheme } from "./colors";

export const SchemeContext = createContext<Scheme>("light");

export const useColors = (): Colors => COLORS[use(SchemeContext)];

/** Makes a hook for styles that are built once per colour scheme. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (colors: Colors) => Styles,
): () => Styles {
  const stylesFor = memoize((colors: Colors) => StyleSheet.create(build(colors)));
  return function useStyles() {
    return stylesFor(useColors());
  };
}
