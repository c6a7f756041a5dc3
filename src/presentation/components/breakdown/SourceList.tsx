import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { ingredientsOf, rankSources, type Source } from "@/domain/breakdown/breakdown";
import { workingText } from "@/domain/breakdown/sentences";
import { countOf } from "@/domain/numbers/numberText";
import { NutrientGrid } from "@/presentation/components/nutrients/NutrientGrid";
import { AppText, Caption } from "@/presentation/components/ui/AppText";
import { useSurfaces } from "@/presentation/components/ui/Card";
import { themedStyles } from "@/presentation/theme/theme";
import type { Explained } from "./explained";
import { OtherAmount } from "./OtherAmount";
import { SourceLine } from "./SourceLine";

interface Props extends Explained {
  sources: Source[];
  most?: number;
}

const useStyles = themedStyles((colors) => ({
  row: { gap: 8 },
  ingredients: { gap: 10, paddingLeft: 10, borderLeftWidth: 2, borderLeftColor: colors.outline },
}));

/** Ranked foods, or a dish's ranked ingredients. One line is open at a time. */
export function SourceList({ sources, most, ...explained }: Props): ReactNode {
  const [styles, surfaces] = [useStyles(), useSurfaces()];
  const {
    breakdown: { scope },
    nutrient,
  } = explained;
  const [openId, setOpenId] = useState(scope.kind === "dish" ? scope.entryId : null);
  const { ranked, unlisted } = rankSources(sources, nutrient.key);

  const rowOf = (source: Source): ReactNode => (
    <View key={source.id} testID="source-row" style={styles.row}>
      <SourceLine {...explained} source={source} isOpen={source.id === openId} onOpen={setOpenId} />
      {source.id === openId && (
        <>
          {!source.part && (
            <View style={styles.ingredients}>
              <Caption>Ingredients, most {nutrient.noun} first</Caption>
              <SourceList {...explained} sources={ingredientsOf(source)} />
            </View>
          )}
          <View style={surfaces.inset}>
            {!source.part && <AppText type="heading">The whole dish</AppText>}
            <NutrientGrid totals={source.totals} />
            <Caption>
              {source.part
                ? workingText(source.part, nutrient)
                : `The sum of ${countOf(source.entry.parts.length, "ingredient")}`}
            </Caption>
            {/* Starts afresh once an amount is applied, so that a second tap cannot halve it again. */}
            <OtherAmount key={source.quantity.amount} {...explained} source={source} />
          </View>
        </>
      )}
    </View>
  );

  return (
    <>
      {ranked.slice(0, most).map(rowOf)}
      {unlisted.length > 0 && (
        <Caption style={surfaces.ruled}>
          Not ranked, because the {nutrient.noun} could be any amount:
        </Caption>
      )}
      {unlisted.map(rowOf)}
    </>
  );
}
