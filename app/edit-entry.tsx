import type { ReactNode } from "react";
import { longDate } from "@/domain/diary/days";
import { EntryForm } from "@/presentation/components/diary/EntryForm";
import { EmptyCard } from "@/presentation/components/ui/EmptyCard";
import { Screen } from "@/presentation/components/ui/Screen";
import { BackBar } from "@/presentation/components/ui/TitleBar";
import { useDay } from "@/presentation/hooks/diary/useDiary";
import type { ScreenProps } from "@/presentation/navigation/routes";
import { useToday } from "@/presentation/state/calendar";

export function EditEntryScreen({ route: { params } }: ScreenProps<"EditEntry">): ReactNode {
  const entry = useDay(params.date).entries.find(({ id }) => id === params.id);
  const header = <BackBar title="Edit entry" eyebrow={longDate(params.date, useToday())} />;
  // The form starts over if the breakdown or another phone changes the entry meanwhile.
  if (entry)
    return (
      <EntryForm
        key={[entry.id, entry.amount, entry.unit, entry.mealSlot].join()}
        entry={entry}
        header={header}
      />
    );
  return (
    <Screen header={header}>
      <EmptyCard
        icon="trash-can-outline"
        title="This entry was deleted"
        hint="Go back to see the rest of the day."
      />
    </Screen>
  );
}
