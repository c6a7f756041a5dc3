import { memo, type ReactNode, useMemo, useState } from "react";
import { View } from "react-native";
import { ingredientsOf, rankSources, type Source } from "@/domain/breakdown/breakdown";
import { Caption } from "@/presentation/components/ui/AppText";
import { useSurfaces } from "@/presentation/components/ui/Card";
import { themedStyles } from "@/presentation/theme/theme";
import type { Explained } from "./explained";
import { SourceDetail } from "./SourceDetail";
import { SourceLine, type SourceLineProps } from "./SourceLine";

const useStyles = themedStyles((colors) => ({
  row: { gap: 8 },

  ingredients: { gap: 10, paddingLeft: 10, borderLeftWidth: 2, borderLeftColor: colors.outline },
}));

const SourceRow = memo(function SourceRow(props: SourceLineProps): ReactNode {
  const styles = useStyles();
  const { breakdown, nutrient, source, isOpen } = props;
  return (
    <View testID="source-row" style={styles.row}>
      <SourceLine {...props} />
      {isOpen && !source.part && (
        <View style={styles.ingredients}>
          <Caption>Ingredients, most {nutrient.noun} first</Caption>
          <SourceList breakdown={breakdown} nutrient={nutrient} sources={ingredientsOf(source)} />
        </View>
      )}
      {isOpen && <SourceDetail breakdown={breakdown} nutrient={nutrient} source={source} />}
    </View>
  );
});

/** Ranked foods, or a dish's ranked ingredients. One line is open at a time. */
export function SourceList({
  breakdown,
  nutrient,
  sources,
}: Explained & { sources: Source[] }): ReactNode {
  const surfaces = useSurfaces();
  const { scope } = breakdown;
  const [openId, setOpenId] = useState(scope.kind === "dish" ? scope.entryId : null);
  const ranking = useMemo(
    () => ({ breakdown, nutrient, ...rankSources(sources, nutrient.key) }),
    [breakdown, nutrient, sources],
  );

  // Keyed by place, a new ranking only rewrites text.
  const rowsOf = (some: Source[], explained: Explained): ReactNode =>
    some.map((source, place) => (
      <SourceRow
        key={place}
        breakdown={explained.breakdown}
        nutrient={explained.nutrient}
        source={source}
        isOpen={source.id === openId}
        onOpen={setOpenId}
      />
    ));

  return (
    <>
      {rowsOf(ranking.ranked, ranking)}

      {ranking.unlisted.length > 0 && (
        <Caption style={surfaces.ruled}>
          Not ranked, because the {nutrient.noun} could be any amount:
        </Caption>
      )}
      {rowsOf(ranking.unlisted, ranking)}
    </>
  );
}
