import { type ReactNode, useState } from "react";
import type { DiaryEntry, Revision } from "@/data/diary/diaryRepository";
import { entryTotals, type LogEntry, quantityOf, withQuantity } from "@/domain/diary/entry";
import { unitsOfEntry } from "@/domain/diary/entryAmount";
import type { MealSlot } from "@/domain/diary/mealSlots";
import { draftOf, parseQuantity, type QuantityDraft } from "@/domain/units/quantity";
import { NutrientGrid } from "@/presentation/components/nutrients/NutrientGrid";
import { SyncBadge } from "@/presentation/components/sync/SyncBadge";
import { Button } from "@/presentation/components/ui/Button";
import { Card } from "@/presentation/components/ui/Card";
import { DiscardQuestion } from "@/presentation/components/ui/DiscardQuestion";
import { Screen } from "@/presentation/components/ui/Screen";
import { useDraftGuard } from "@/presentation/hooks/ui/useDraftGuard";
import { useRoutes } from "@/presentation/navigation/routes";
import { reviseEntries } from "@/presentation/state/diaryActions";
import { QuantityField } from "./QuantityField";
import { SlotChoices } from "./SlotChoices";

export function EntryForm({ entry, header }: { entry: DiaryEntry; header: ReactNode }): ReactNode {
  const navigation = useRoutes();
  const guard = useDraftGuard();
  // Undefined until the user touches it, so that it follows the stored entry.
  const [typed, setTyped] = useState<QuantityDraft>();
  const [pickedSlot, setPickedSlot] = useState<MealSlot>();
  const draft = typed ?? draftOf(quantityOf(entry));
  const mealSlot = pickedSlot ?? entry.mealSlot;
  const reading = parseQuantity(draft);

  const withEdits = (stored: LogEntry): LogEntry => ({
    ...(typed && reading.ok ? withQuantity(stored, reading.value) : stored),
    mealSlot: pickedSlot ?? stored.mealSlot,
  });
  const edited = reading.ok ? withEdits(entry) : null;

  async function finish(change: Revision["change"], text: string): Promise<void> {
    if (await reviseEntries([{ id: entry.id, date: entry.date, change }], text))
      guard.leave(navigation.goBack);
  }

  return (
    <Screen
      header={header}
      footer={<Button label="Save" onPress={() => edited && finish(withEdits, "Entry changed.")} />}
    >
      <Card title={entry.name}>
        <SyncBadge mark={entry} />
        <QuantityField
          draft={draft}
          reading={reading}
          units={unitsOfEntry(entry)}
          onChange={setTyped}
        />
        {edited && <NutrientGrid totals={entryTotals(edited)} />}
      </Card>
      <Card title="Meal">
        <SlotChoices value={mealSlot} onChange={setPickedSlot} />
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
      <Button
        kind="danger"
        icon="trash-can-outline"
        label="Delete"
        onPress={() => finish(() => null, "Entry deleted.")}
      />
      <DiscardQuestion
        hasChanges={draft.exact !== entry.amount || mealSlot !== entry.mealSlot}
        guard={guard}
      />
    </Screen>
  );
}
