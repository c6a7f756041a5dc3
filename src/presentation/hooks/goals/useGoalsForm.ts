import { zodResolver } from "@hookform/resolvers/zod";
import { useState } from "react";
import { type Control, useForm, useWatch } from "react-hook-form";
import type { Goals } from "@/domain/goals/goals";
import {
  type Doubt,
  doubtsAbout,
  goalChangesSchema,
  type GoalsDraft,
  goalsDraftOf,
  hasChanges,
  type Reading,
} from "@/domain/goals/goalsForm";
import { useNutrients } from "@/presentation/hooks/account/usePreferences";
import { useFollowStored } from "@/presentation/hooks/ui/useFollowStored";
import { saveGoals } from "@/presentation/state/goalActions";

interface GoalsFormState {
  control: Control<GoalsDraft, unknown, Partial<Goals>>;
  isChanged: boolean;
  /** Saves at once, unless a goal has to be asked about first. */
  submit(): Promise<void>;
  question?: { doubt: Doubt; onAnswer(reading: Reading): Promise<void>; onCancel(): void };
}

export function useGoalsForm(goals: Goals, onSaved: () => void): GoalsFormState {
  const stored = goalsDraftOf(goals, useNutrients());
  const form = useForm<GoalsDraft, unknown, Partial<Goals>>({
    resolver: zodResolver(goalChangesSchema(stored)),
    defaultValues: stored,
  });
  useFollowStored(form, stored);
  const { control, getValues, handleSubmit, setValue } = form;
  const draft = useWatch({ control, compute: (values: GoalsDraft) => ({ ...values }) });
  const [[doubt, ...laterDoubts], setDoubts] = useState<Doubt[]>([]);

  async function save(changes: Partial<Goals>): Promise<void> {
    if (await saveGoals(changes)) onSaved();
  }

  return {
    control,
    isChanged: hasChanges(stored, draft),
    submit: handleSubmit(async (changes) => {
      const doubts = doubtsAbout(changes, getValues());
      if (doubts.length > 0) setDoubts(doubts);
      else await save(changes);
    }),
    question: doubt && {
      doubt,
      async onAnswer(reading) {
        setValue(doubt.key, reading.draft);
        setDoubts(laterDoubts);
        if (laterDoubts.length === 0) await handleSubmit(save)();
      },
      onCancel: () => setDoubts([]),
    },
  };
}
