import type { ReactNode } from "react";
import type { Scope } from "@/domain/breakdown/breakdown";
import { MEAL_SLOTS, SLOT_NAMES } from "@/domain/diary/mealSlots";
import { Choices } from "@/presentation/components/ui/Choices";

const SCOPES: Scope[] = [
  ...MEAL_SLOTS.map((slot) => ({ kind: "meal" as const, slot })),
  { kind: "day" },
];

export const scopeName = (scope: Scope): string =>
  scope.kind === "meal" ? SLOT_NAMES[scope.slot] : { day: "Day", dish: "Dish" }[scope.kind];

export function ScopeTabs(props: { value: Scope; onChange(scope: Scope): void }): ReactNode {
  return (
    <Choices role="tab" label="Part of the day" options={SCOPES} textOf={scopeName} {...props} />
  );
}
