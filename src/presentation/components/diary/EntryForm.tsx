import { type ReactNode, useRef, useState } from "react";
import type { ScrollView } from "react-native";
import type { DiaryEntry } from "@/data/diary/diaryRepository";
import { entryTotals, quantityOf } from "@/domain/diary/entry";
import { unitsOfEntry } from "@/domain/diary/entryAmount";
import { type EntryEdits, hasEdits, realEdits, withEdits } from "@/domain/diary/entryEdits";
import { entrySalt } from "@/domain/diary/entrySalt";
import { findLoggable } from "@/domain/foods/loggable";
import { shownName } from "@/domain/names/shownName";
import { draftOf, parseQuantity, type QuantityDraft } from "@/domain/units/quantityDraft";
import { SaltSwitch } from "@/presentation/components/foods/SaltSwitch";
import { NutrientGrid } from "@/presentation/components/nutrients/NutrientGrid";
import { SyncBadge } from "@/presentation/components/sync/SyncBadge";
import { Button } from "@/presentation/components/ui/Button";
import { Card } from "@/presentation/components/ui/Card";
import { Dialog } from "@/presentation/components/ui/Dialog";
import { DiscardQuestion } from "@/presentation/components/ui/DiscardQuestion";
import { Screen } from "@/presentation/components/ui/Screen";
import { useFoodLookup } from "@/presentation/hooks/foods/useFoodLookup";
import { useDraftGuard } from "@/presentation/hooks/ui/useDraftGuard";
import { useRoutes } from "@/presentation/navigation/routes";
import { deleteEntry, editEntry } from "@/presentation/state/diaryActions";
import { DayChooser } from "./DayChooser";
import { QuantityField } from "./QuantityField";
import { SlotChoices } from "./SlotChoices";

/** A field is absent until the user touches it, so that it follows the stored entry. */
type Touched = Omit<EntryEdits, "quantity"> & { draft?: QuantityDraft };

interface Props {
  entry: DiaryEntry;
  header: ReactNode;
  /** Moving takes the entry off its day, and the form must stay until the screen has closed. */
  onMoving(isMoving: boolean): void;
}

export function EntryForm({ entry, header, onMoving }: Props): ReactNode {
  const navigation = useRoutes();
  const lookup = useFoodLookup();
  const guard = useDraftGuard();
  const scrollRef = useRef<ScrollView>(null);
  const [touched, setTouched] = useState<Touched>({});
  const [asksToSave, setAsksToSave] = useState(false);

  const draft = touched.draft ?? draftOf(quantityOf(entry));
  const reading = parseQuantity(draft);
  const isUnreadable = touched.draft !== undefined && !reading.ok;
  const quantity = touched.draft && reading.ok ? reading.value : undefined;
  const edits = realEdits(entry, { ...touched, quantity });
  const edited = withEdits(entry, edits);

  const touch = (fields: Touched): void => setTouched({ ...touched, ...fields });
  const showQuantity = (): void => scrollRef.current?.scrollTo({ y: 0, animated: false });

  async function save(): Promise<boolean> {
    onMoving(edits.date !== undefined);
    const isSaved = await editEntry(entry, edits);
    if (!isSaved) onMoving(false);
    return isSaved;
  }

  async function leaveAfter(saving: Promise<boolean>): Promise<void> {
    if (await saving) guard.leave(navigation.goBack);
  }

  function openBreakdown(): void {
    // The breakdown may change the entry, and the form must then show that.
    setTouched({});
    navigation.navigate("Breakdown", {
      date: entry.date,
      scope: { kind: "dish", entryId: entry.id },
    });
  }

  /** The breakdown explains the stored entry, so it opens only once that is what the form shows. */
  function askForBreakdown(): void {
    if (isUnreadable) showQuantity();
    else if (hasEdits(edits)) setAsksToSave(true);
    else openBreakdown();
  }

  async function saveAndOpenBreakdown(): Promise<void> {
    setAsksToSave(false);
    if (!(await save())) return;
    const { date, mealSlot: slot } = edited;
    if (date === entry.date) openBreakdown();
    else
      guard.leave(() => navigation.replace("Breakdown", { date, scope: { kind: "meal", slot } }));
  }

  return (
    <Screen
      header={header}
      scrollRef={scrollRef}
      footer={
        <Button label="Save" onPress={isUnreadable ? showQuantity : () => leaveAfter(save())} />
      }
    >
      <Card title={shownName(entry)}>
        <SyncBadge mark={entry} />
        <QuantityField
          draft={draft}
          reading={reading}
          units={unitsOfEntry(entry, findLoggable(lookup, entry.refId ?? ""))}
          onChange={(typed) => touch({ draft: typed })}
        />
        <SaltSwitch
          salt={entrySalt(edited)}
          showsAmount={!isUnreadable}
          onChange={(isWithoutSalt) => touch({ isWithoutSalt })}
        />
        {!isUnreadable && <NutrientGrid totals={entryTotals(edited)} />}
      </Card>
      <Card title="Day and meal">
        <DayChooser value={edited.date} onChange={(date) => touch({ date })}>
          <SlotChoices value={edited.mealSlot} onChange={(mealSlot) => touch({ mealSlot })} />
        </DayChooser>
      </Card>
      <Button kind="outlined" icon="chart-donut" label="See breakdown" onPress={askForBreakdown} />
      <Button
        kind="danger"
        icon="trash-can-outline"
        label="Delete"
        onPress={() => leaveAfter(deleteEntry(entry))}
      />
      {asksToSave && (
        <Dialog
          title="Save your changes first?"
          text="The breakdown explains the entry as it is saved."
          confirm={{ label: "Save and see breakdown", onPress: saveAndOpenBreakdown }}
          cancelLabel="Keep editing"
          onCancel={() => setAsksToSave(false)}
        />
      )}
      <DiscardQuestion hasChanges={isUnreadable || hasEdits(edits)} guard={guard} />
    </Screen>
  );
}
