import type { ReactNode } from "react";
import { DEFAULT_GOALS } from "@/domain/goals/goals";
import { NewAccountNotice } from "@/presentation/components/auth/NewAccountNotice";
import { GoalsForm } from "@/presentation/components/goals/GoalsForm";
import { PageBanner } from "@/presentation/components/ui/Screen";
import { TitleBar } from "@/presentation/components/ui/TitleBar";

export const OnboardingGoalsScreen = (): ReactNode => (
  <PageBanner value={NewAccountNotice}>
    <GoalsForm
      header={<TitleBar eyebrow="Before you start" title="Your daily goals" />}
      note="These starting numbers are only placeholders. Confirm your goals with your clinician."
      goals={DEFAULT_GOALS}
    />
  </PageBanner>
);
