import { memoize } from "es-toolkit";
import { Children, type ReactNode } from "react";
import { type FlexStyle, StyleSheet, useWindowDimensions, View } from "react-native";
import { layout } from "@/presentation/theme/layout";
import { useTextScale } from "@/presentation/theme/typography";

interface Columns {
  columns: 2 | 3;
  /** The width that a cell needs at the usual text size. Larger text gives fewer columns. */
  cellWidth: number;
}

const cellsOf = memoize((minWidth: number) =>
  StyleSheet.create({
    2: { flexGrow: 1, flexBasis: "40%", minWidth },
    3: { flexGrow: 1, flexBasis: "28%", minWidth },
  }),
);

export const useCellStyle = ({ columns, cellWidth }: Columns): FlexStyle =>
  cellsOf(Math.min(cellWidth * useTextScale(), useWindowDimensions().width / 2))[columns];

export function Grid({ children, ...columns }: Columns & { children: ReactNode }): ReactNode {
  const cell = useCellStyle(columns);
  return (
    <View style={layout.grid}>
      {Children.map(children, (child) => child && <View style={cell}>{child}</View>)}
    </View>
  );
}
