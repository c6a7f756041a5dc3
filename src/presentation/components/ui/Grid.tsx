import { Children, type ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useTextScale } from "@/presentation/theme/typography";

interface Props {
  columns: 2 | 3;
  /** The width that a cell needs at the usual text size. Larger text gives fewer columns. */
  cellWidth: number;
  children: ReactNode;
}

const styles = StyleSheet.create({ grid: { flexDirection: "row", flexWrap: "wrap", gap: 10 } });

export function Grid({ columns, cellWidth, children }: Props): ReactNode {
  const minWidth = Math.min(cellWidth * useTextScale(), useWindowDimensions().width / 2);
  const cell = { flexGrow: 1, flexBasis: columns === 2 ? "40%" : "28%", minWidth } as const;
  return (
    <View style={styles.grid}>
      {Children.map(children, (child) => child && <View style={cell}>{child}</View>)}
    </View>
  );
}
