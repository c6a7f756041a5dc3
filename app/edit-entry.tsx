import type { ReactNode } from "react";
import { longDate } from "@/domain/diary/days";
import { EntryForm } from "@/presentation/components/diary/EntryForm";
import { DeletedScreen } from "@/presentation/components/ui/DeletedScreen";
import { BackBar } from "@/presentation/components/ui/TitleBar";
import { useDay } from "@/presentation/hooks/diary/useDiary";
import type { ScreenProps } from "@/presentation/navigation/routes";
import { useToday } from "@/presentation/state/calendar";

export function EditEntryScreen({ route: { params } }: ScreenProps<"EditEntry">): ReactNode {
  const entry = useDay(params.date).entries.find(({ id }) => id === params.id);
  const header = <BackBar title="Edit entry" eyebrow={longDate(params.date, useToday())} />;

  if (entry) return <EntryForm entry={entry} header={header} />;
  return <DeletedScreen header={header} noun="entry" />;
}
