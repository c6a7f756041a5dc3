import { StyleSheet } from "react-native";

export const GUTTER = 18;
export const BLOCK_GAP = 12;
export const TARGET = 44;
export const WIDEST_PAGE = 560;
export const RADIUS = { sheet: 24, card: 22, smallCard: 18, control: 16, field: 14 };

export const layout = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  grow: { flexGrow: 1 },
  stack: { gap: BLOCK_GAP },
  /** A virtualised list measures its rows, not the gaps between them. */
  listRow: { paddingTop: BLOCK_GAP, gap: BLOCK_GAP },
  tightStack: { gap: 4 },
  row: { flexDirection: "row", alignItems: "center", gap: 8 },
  wrap: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: 8, maxWidth: "100%" },
  /** Two ends of a line, which become two lines when text is large. */
  spread: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: 8,
  },
  grid: { flexDirection: "row", flexWrap: "wrap", gap: 10 },
  centered: { textAlign: "center" },
});
