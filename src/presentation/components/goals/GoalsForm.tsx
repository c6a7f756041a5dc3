import { zodResolver } from "@hookform/resolvers/zod";
import { pickBy } from "es-toolkit";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { type Goals, goalsFormSchema } from "@/domain/goals/goals";
import { toFieldText } from "@/domain/numbers/numberText";
import { NUTRIENTS, perNutrient } from "@/domain/nutrients/nutrientTable";
import { Button } from "@/presentation/components/ui/Button";
import { Card } from "@/presentation/components/ui/Card";
import { DiscardQuestion } from "@/presentation/components/ui/DiscardQuestion";
import { FormField } from "@/presentation/components/ui/Field";
import { Notice } from "@/presentation/components/ui/Notice";
import { Screen } from "@/presentation/components/ui/Screen";
import { useDraftGuard } from "@/presentation/hooks/ui/useDraftGuard";
import { useFollowStored } from "@/presentation/hooks/ui/useFollowStored";
import { saveGoals } from "@/presentation/state/goalActions";

interface Props {
  header: ReactNode;
  note: string;
  goals: Goals;
  onSaved?(): void;
}

export function GoalsForm({ header, note, goals, onSaved }: Props): ReactNode {
  const guard = useDraftGuard();
  const stored = perNutrient((key) => toFieldText(goals[key]));
  const form = useForm({ resolver: zodResolver(goalsFormSchema), defaultValues: stored });
  useFollowStored(form, stored);
  const { control, formState } = form;

  const save = form.handleSubmit(async (typed) => {
    const changes = pickBy(typed, (_, key) => form.getValues(key) !== stored[key]);
    if ((await saveGoals(changes)) && onSaved) guard.leave(onSaved);
  });

  return (
    <Screen header={header} footer={<Button label="Save" onPress={save} />}>
      <Notice icon="stethoscope" text={note} />
      <Card>
        {Object.values(NUTRIENTS).map(({ key, label, unit }) => (
          <FormField key={key} isNumber control={control} name={key} label={`${label} (${unit})`} />
        ))}
      </Card>
      {onSaved && <DiscardQuestion hasChanges={formState.isDirty} guard={guard} />}
    </Screen>
  );
}
