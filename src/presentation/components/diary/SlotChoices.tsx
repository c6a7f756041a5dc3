import type { ReactNode } from "react";
import { MEAL_SLOTS, type MealSlot, SLOT_NAMES } from "@/domain/diary/mealSlots";
import { Choices } from "@/presentation/components/ui/Choices";
import type { IconName } from "@/presentation/components/ui/Icon";

export const SLOT_ICONS: Record<MealSlot, IconName> = {
  breakfast: "coffee-outline",
  lunch: "bowl-mix-outline",
  dinner: "silverware-fork-knife",
  snacks: "food-apple-outline",
};

export const SlotChoices = (props: {
  value: MealSlot;
  onChange(slot: MealSlot): void;
}): ReactNode => (
  <Choices label="Meal" options={MEAL_SLOTS} textOf={(slot) => SLOT_NAMES[slot]} {...props} />
);
