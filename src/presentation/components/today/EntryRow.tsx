import { compact } from "es-toolkit";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { DiaryEntry } from "@/data/diary/diaryRepository";
import { entryTotals, quantityOf } from "@/domain/diary/entry";
import { entryAmountText, entryPortionText } from "@/domain/diary/entryAmount";
import { fluidText } from "@/domain/diary/glass";
import { shownName } from "@/domain/names/shownName";
import { NUTRIENT_KEYS } from "@/domain/nutrients/nutrientTable";
import { spokenText } from "@/domain/nutrients/nutrientText";
import { SyncBadge, syncText } from "@/presentation/components/sync/SyncBadge";
import { AppText, Caption } from "@/presentation/components/ui/AppText";
import { useSurfaces } from "@/presentation/components/ui/Card";
import { Tap } from "@/presentation/components/ui/Tap";
import { useNutrients } from "@/presentation/hooks/account/usePreferences";
import { useRoutes } from "@/presentation/navigation/routes";
import { layout } from "@/presentation/theme/layout";
import { FigureColumns } from "./Columns";
import { FigurePairs } from "./FigurePairs";

const styles = StyleSheet.create({
  row: { justifyContent: "center", paddingTop: 7, paddingBottom: 5, gap: 0 },
});

export function EntryRow({
  entry,
  hasColumns,
}: {
  entry: DiaryEntry;
  hasColumns: boolean;
}): ReactNode {
  const [navigation, nutrients] = [useRoutes(), useNutrients()];
  const [name, totals, isFood] = [shownName(entry), entryTotals(entry), entry.refType !== "fluid"];
  const spoken = isFood
    ? [
        name,
        entryPortionText(entry),
        ...NUTRIENT_KEYS.map((key) => spokenText(nutrients[key], totals[key])),
      ]
    : [spokenText(nutrients.waterMl, totals.waterMl)];
  const Figures = hasColumns ? FigureColumns : FigurePairs;
  return (
    <Tap
      testID="entry"
      aria-label={compact([...spoken, syncText(entry)]).join(". ")}
      accessibilityHint="Edits this entry"
      style={[useSurfaces().ruled, styles.row]}
      onPress={() => navigation.navigate("EditEntry", { date: entry.date, id: entry.id })}
    >
      <View style={layout.spread}>
        <AppText type="label">{name}</AppText>
        {isFood ? (
          <Caption>{entryAmountText(entry)}</Caption>
        ) : (
          <AppText>{fluidText(quantityOf(entry), nutrients.waterMl)}</AppText>
        )}
      </View>
      {isFood && <Figures totals={totals} />}
      <SyncBadge mark={entry} />
    </Tap>
  );
}
