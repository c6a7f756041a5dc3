import { memo, type ReactNode } from "react";
import { View } from "react-native";
import { tryingText } from "@/domain/breakdown/changeText";
import {
  type Bookmark,
  bookmarkOf,
  heldInPlace,
  type Line,
  linesInside,
} from "@/domain/breakdown/lines";
import type { Source } from "@/domain/breakdown/sources";
import { insideText, saltedFoodText, workingText } from "@/domain/breakdown/working";
import { NutrientGrid } from "@/presentation/components/nutrients/NutrientGrid";
import { AppText, Caption } from "@/presentation/components/ui/AppText";
import { useSurfaces } from "@/presentation/components/ui/Card";
import { unitsKept } from "@/presentation/components/ui/unitsKept";
import { useNutrients } from "@/presentation/hooks/account/usePreferences";
import { themedStyles } from "@/presentation/theme/theme";
import { type Explained, useWorkbench } from "./explained";
import { OtherAmount } from "./OtherAmount";
import { OtherFood } from "./OtherFood";
import { LeftOutLine, SourceLine } from "./SourceLine";

interface Props extends Explained, Line {
  place: number;
  parent?: Source;
  trying?: string;
  /** The open lines that this one is inside. */
  above?: Bookmark[];
  /** Set while this line is open: the lines open inside it. */
  below?: Bookmark[];
  onOpen(path: Bookmark[]): void;
}

const useStyles = themedStyles((colors) => ({
  detail: { gap: 10, paddingVertical: 8 },
  inside: { gap: 10, paddingLeft: 10, borderLeftWidth: 2, borderLeftColor: colors.outline },
  top: { position: "absolute", top: 0 },
}));

/** Marks where an open line starts, to scroll to. */
function LineTop({ depth }: { depth: number }): ReactNode {
  const { track } = useWorkbench();
  return <View ref={(view) => track(depth, view)} collapsable={false} style={useStyles().top} />;
}

/** Only the innermost open line shows its controls, so that it is clear what they would change. */
function Detail({
  breakdown,
  nutrient,
  source,
  place,
  above = [],
  below = [],
  onOpen,
}: Props): ReactNode {
  const [styles, surfaces] = [useStyles(), useSurfaces()];
  const { trial, preview } = useWorkbench();
  const recipe = saltedFoodText(source, nutrient.key, useNutrients().sodiumMg);
  const { lines, held } = heldInPlace(recipe ? [] : linesInside(source, nutrient.key), below[0]);
  const explained = { breakdown, nutrient };
  return (
    <View style={styles.detail}>
      {recipe ? <Caption>{unitsKept(recipe)}</Caption> : null}
      {lines.length > 0 && (
        <View style={styles.inside}>
          <Caption>{unitsKept(insideText(source))}</Caption>
          {lines.map((line, index) => (
            <SourceRow
              key={`${line.source.id} ${line.isLeftOut}`}
              {...explained}
              {...line}
              place={index}
              parent={source}
              trying={line.isLeftOut ? undefined : tryingText(trial.changes, line.source)}
              above={[...above, bookmarkOf(source, place)]}
              below={line === held ? below.slice(1) : undefined}
              onOpen={onOpen}
            />
          ))}
        </View>
      )}
      {(!held || held.isLeftOut) && (
        <>
          <OtherAmount {...explained} source={source} />
          <OtherFood nutrient={nutrient} source={source} />
          {preview}
          <View style={surfaces.ruled}>
            <AppText type="label">As logged</AppText>
            <NutrientGrid totals={source.totals} />
            <Caption>{unitsKept(workingText(source, nutrient))}</Caption>
          </View>
        </>
      )}
    </View>
  );
}

export const SourceRow = memo(function SourceRow(props: Props): ReactNode {
  const { source, place, isLeftOut, above = [], below, onOpen } = props;
  const toggle = (): void => onOpen(below ? above : [...above, bookmarkOf(source, place)]);
  return (
    <View testID={isLeftOut ? undefined : "source-row"}>
      {below && <LineTop depth={above.length} />}
      {isLeftOut ? (
        <LeftOutLine {...props} />
      ) : (
        <SourceLine {...props} isOpen={Boolean(below)} onPress={toggle} />
      )}
      {below && !isLeftOut && <Detail {...props} />}
    </View>
  );
});
