export const MEAL_SLOTS = ["breakfast", "lunch", "dinner", "snacks"] as const;

export type MealSlot = (typeof MEAL_SLOTS)[number];

export const SLOT_NAMES: Record<MealSlot, string> = {
  breakfast: "Breakfast",
  lunch: "Lunch",
  dinner: "Dinner",
  snacks: "Snacks",
};

export const perSlot = <Value>(valueOf: (slot: MealSlot) => Value): Record<MealSlot, Value> =>
  Object.fromEntries(MEAL_SLOTS.map((slot) => [slot, valueOf(slot)])) as Record<MealSlot, Value>;

export function slotAt(moment: Date): MealSlot {
  const hour = moment.getHours();
  if (hour >= 4 && hour < 11) return "breakfast";
  if (hour >= 11 && hour < 15) return "lunch";
  return hour >= 17 && hour < 21 ? "dinner" : "snacks";
}
