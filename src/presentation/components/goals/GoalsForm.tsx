import { zodResolver } from "@hookform/resolvers/zod";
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
import { saveGoals } from "@/presentation/state/libraryActions";

interface Props {
  header: ReactNode;
  note: string;
  goals: Goals;
  onSaved?(): void;
}

export function GoalsForm({ header, note, goals, onSaved }: Props): ReactNode {
  const guard = useDraftGuard();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(goalsFormSchema),
    defaultValues: perNutrient((key) => toFieldText(goals[key])),
  });
  const save = handleSubmit(
    async (typed) => (await saveGoals(typed)) && onSaved && guard.leave(onSaved),
  );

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
