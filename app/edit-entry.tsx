import { type ReactNode, useState } from "react";
import type { DiaryEntry } from "@/data/diary/diaryRepository";
import { longDate } from "@/domain/diary/days";
import { EntryForm } from "@/presentation/components/diary/EntryForm";
import { DeletedScreen } from "@/presentation/components/ui/DeletedScreen";
import { BackBar } from "@/presentation/components/ui/TitleBar";
import { useDay } from "@/presentation/hooks/diary/useDiary";
import type { ScreenProps } from "@/presentation/navigation/routes";
import { useToday } from "@/presentation/state/calendar";

export function EditEntryScreen({ route: { params } }: ScreenProps<"EditEntry">): ReactNode {
  const [moving, setMoving] = useState<DiaryEntry>();
  const entry = useDay(params.date).entries.find(({ id }) => id === params.id) ?? moving;
  const header = <BackBar title="Edit entry" eyebrow={longDate(params.date, useToday())} />;

  if (!entry) return <DeletedScreen header={header} noun="entry" />;
  return (
    <EntryForm
      entry={entry}
      header={header}
      onMoving={(isMoving) => setMoving(isMoving ? entry : undefined)}
    />
  );
}
