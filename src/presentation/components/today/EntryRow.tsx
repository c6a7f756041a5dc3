import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import type { DiaryEntry } from "@/data/diary/diaryRepository";
import { entryTotals } from "@/domain/diary/entry";
import { entryPortionText } from "@/domain/diary/entryAmount";
import { shownName } from "@/domain/names/shownName";
import { NutrientLine } from "@/presentation/components/nutrients/NutrientLine";
import { SyncBadge } from "@/presentation/components/sync/SyncBadge";
import { AppText, Caption } from "@/presentation/components/ui/AppText";
import { useSurfaces } from "@/presentation/components/ui/Card";
import { Tap } from "@/presentation/components/ui/Tap";
import { useRoutes } from "@/presentation/navigation/routes";

const styles = StyleSheet.create({ row: { paddingBottom: 10 } });

export function EntryRow({ entry }: { entry: DiaryEntry }): ReactNode {
  const navigation = useRoutes();
  return (
    <Tap
      testID="entry"
      accessibilityHint="Edits this entry"
      style={[useSurfaces().ruled, styles.row]}
      onPress={() => navigation.navigate("EditEntry", { date: entry.date, id: entry.id })}
    >
      <AppText type="label">{shownName(entry)}</AppText>
      <Caption>{entryPortionText(entry)}</Caption>
      {entry.refType !== "fluid" && <NutrientLine totals={entryTotals(entry)} />}
      <SyncBadge mark={entry} />
    </Tap>
  );
}
