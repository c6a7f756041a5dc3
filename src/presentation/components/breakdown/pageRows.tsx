import { type ComponentType, memo, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { Change } from "@/domain/breakdown/changes";
import { tryingText } from "@/domain/breakdown/changeText";
import type { Bookmark, Line } from "@/domain/breakdown/lines";
import { BLOCK_GAP } from "@/presentation/theme/layout";
import { CardSlice } from "./CardSlice";
import type { Explained } from "./explained";
import { Credit, FluidCard, PhosphorusCard } from "./FactCards";
import { TableHeading, TableRow, TableTotal } from "./FullTable";
import { MealByMealCard } from "./MealByMealCard";
import { SourceRow } from "./SourceRow";

interface SourceList {
  lines: Line[];
  held?: Line;
  path: Bookmark[];
  changes: Change[];
  onOpen(path: Bookmark[]): void;
}

const styles = StyleSheet.create({ spaced: { paddingTop: BLOCK_GAP } });

const CardRow = memo(function CardRow({
  Card,
  ...explained
}: Explained & { Card: ComponentType<Explained> }): ReactNode {
  return (
    <View style={styles.spaced}>
      <Card {...explained} />
    </View>
  );
});

export const sourceRows = (
  explained: Explained,
  { lines, held, path, changes, onOpen }: SourceList,
): ReactElement[] =>
  lines.map((line, place) => (
    // Keyed by place, a new ranking only rewrites text.
    <CardSlice key={place} isLast={place === lines.length - 1}>
      <SourceRow
        {...explained}
        {...line}
        place={place}
        trying={line.isLeftOut ? undefined : tryingText(changes, line.source)}
        below={line === held ? path.slice(1) : undefined}
        onOpen={onOpen}
      />
    </CardSlice>
  ));

/** What follows the sources. Each card is a row, so that none is drawn until it nears the view. */
export function factRows(
  explained: Explained,
  isTableOpen: boolean,
  onToggleTable: () => void,
): ReactElement[] {
  const { breakdown } = explained;
  const table = (): ReactElement[] => [
    ...breakdown.foods.map((source) => (
      <TableRow key={`table ${source.id}`} breakdown={breakdown} source={source} />
    )),
    <TableTotal key="total" breakdown={breakdown} />,
  ];
  return [
    <CardRow key="meals" Card={MealByMealCard} {...explained} />,
    <CardRow key="fluid" Card={FluidCard} {...explained} />,
    <CardRow key="phosphorus" Card={PhosphorusCard} {...explained} />,
    <View key="table" style={styles.spaced}>
      <TableHeading isOpen={isTableOpen} onPress={onToggleTable} />
    </View>,
    ...(isTableOpen ? table() : []),
    <CardRow key="credit" Card={Credit} {...explained} />,
  ];
}
