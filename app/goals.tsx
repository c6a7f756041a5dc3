import type { ReactNode } from "react";
import { GoalsForm } from "@/presentation/components/goals/GoalsForm";
import { BackBar } from "@/presentation/components/ui/TitleBar";
import { useGoals } from "@/presentation/hooks/goals/useGoals";
import type { ScreenProps } from "@/presentation/navigation/routes";
import { useToday } from "@/presentation/state/calendar";

export function EditGoalsScreen({ navigation }: ScreenProps<"Goals">): ReactNode {
  return (
    <GoalsForm
      header={<BackBar title="Daily goals" />}
      note="Confirm your goals with your clinician. Changes apply from today; past days keep the goals they had."
      goals={useGoals(useToday())}
      onSaved={navigation.goBack}
    />
  );
}
