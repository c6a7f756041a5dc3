import { type ReactNode, useState } from "react";
import { entryTotals, type LogEntry, quantityOf, withQuantity } from "@/domain/diary/entry";
import { unitsOfEntry } from "@/domain/diary/entryAmount";
import { draftOf, parseQuantity } from "@/domain/units/quantity";
import { NutrientGrid } from "@/presentation/components/nutrients/NutrientGrid";
import { SyncBadge } from "@/presentation/components/sync/SyncBadge";
import { Button } from "@/presentation/components/ui/Button";
import { Card } from "@/presentation/components/ui/Card";
import { DiscardQuestion } from "@/presentation/components/ui/DiscardQuestion";
import { Screen } from "@/presentation/components/ui/Screen";
import { absorbSecondTap } from "@/presentation/components/ui/TapShield";
import type { DiaryEntry } from "@/presentation/hooks/diary/useDiary";
import { useDraftGuard } from "@/presentation/hooks/ui/useDraftGuard";
import { useSingleTap } from "@/presentation/hooks/ui/useSingleTap";
import { useRoutes } from "@/presentation/navigation/routes";
import { replaceEntry } from "@/presentation/state/diaryActions";
import { QuantityField } from "./QuantityField";
import { SlotChoices } from "./SlotChoices";

export function EntryForm({ entry, header }: { entry: DiaryEntry; header: ReactNode }): ReactNode {
  const navigation = useRoutes();
  const guard = useDraftGuard();
  const [draft, setDraft] = useState(draftOf(quantityOf(entry)));
  const [mealSlot, setMealSlot] = useState(entry.mealSlot);
  const reading = parseQuantity(draft);
  const edited = reading.ok ? { ...withQuantity(entry, reading.value), mealSlot } : null;

  const finish = useSingleTap(async (result: LogEntry | null) => {
    if (!(await replaceEntry(entry, result))) return;
    absorbSecondTap();
    guard.leave(navigation.goBack);
  });

  return (
    <Screen
      header={header}
      footer={<Button label="Save" onPress={() => edited && finish(edited)} />}
    >
      <Card title={entry.name}>
        <SyncBadge mark={entry} />
        <QuantityField
          draft={draft}
          reading={reading}
          units={unitsOfEntry(entry)}
          onChange={setDraft}
        />
        {edited && <NutrientGrid totals={entryTotals(edited)} />}
      </Card>
      <Card title="Meal">
        <SlotChoices value={mealSlot} onChange={setMealSlot} />
      </Card>
      <Button
        kind="outlined"
        icon="chart-donut"
        label="See breakdown"
        onPress={() =>
          navigation.navigate("Breakdown", {
            date: entry.date,
            scope: { kind: "dish", entryId: entry.id },
          })
        }
      />
      <Button kind="danger" icon="trash-can-outline" label="Delete" onPress={() => finish(null)} />
      <DiscardQuestion
        hasChanges={draft.exact !== entry.amount || mealSlot !== entry.mealSlot}
        guard={guard}
      />
    </Screen>
  );
}
