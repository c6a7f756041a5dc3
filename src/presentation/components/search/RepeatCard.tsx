import { upperFirst } from "es-toolkit";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { type LogEntry, totalsOf } from "@/domain/diary/entry";
import { datedMealText, entryPhrase } from "@/domain/diary/logText";
import { countOf } from "@/domain/numbers/numberText";
import { StarFruitCaution } from "@/presentation/components/foods/StarFruitCaution";
import { MainNutrients } from "@/presentation/components/nutrients/MainNutrients";
import { Caption, Heading } from "@/presentation/components/ui/AppText";
import { Button } from "@/presentation/components/ui/Button";
import { useSurfaces } from "@/presentation/components/ui/Card";
import { useToday } from "@/presentation/state/calendar";
import { layout } from "@/presentation/theme/layout";

interface Props {
  entries: LogEntry[];
  isStale: boolean;
  onRepeat(): unknown;
}

const MOST_LISTED = 12;

const styles = StyleSheet.create({ title: { flexGrow: 1, flexBasis: "45%" } });

/** A meal's last occurrence, to log again whole. */
export function RepeatCard({ entries, isStale, onRepeat }: Props): ReactNode {
  const [today, { smallCard }, [first]] = [useToday(), useSurfaces(), entries];
  if (!first) return null;
  const listed = entries.slice(0, MOST_LISTED).map(entryPhrase);
  const unlisted = entries.length - listed.length;
  return (
    <View testID="last-meal" style={smallCard}>
      <View style={layout.wrap}>
        <View style={styles.title}>
          <Heading>{upperFirst(datedMealText(first, today))}</Heading>
          <Caption color="green">{countOf(entries.length, "food")}</Caption>
        </View>
        <Button icon="repeat" label="Repeat" disabled={isStale} onPress={onRepeat} />
      </View>
      <Caption>{listed.join(", ") + (unlisted > 0 ? ` and ${unlisted} more` : "")}</Caption>
      <MainNutrients totals={totalsOf(entries)} />
      <StarFruitCaution foods={entries} />
    </View>
  );
}
