import { sumBy } from "es-toolkit";
import { now } from "@/core/clock";
import type { DiaryChange } from "@/data/diary/diaryRepository";
import { dayOf } from "@/domain/diary/days";
import { type LogEntry, newFluidEntry } from "@/domain/diary/entry";
import { placeText } from "@/domain/diary/logText";
import { type MealSlot, slotAt } from "@/domain/diary/mealSlots";
import { nutrientsShownIn } from "@/domain/nutrients/nutrientTable";
import { amountText } from "@/domain/nutrients/nutrientText";
import type { Quantity } from "@/domain/units/quantity";
import { placementNow } from "./calendar";
import { fresh, undoAction } from "./diaryActions";
import { trySaving } from "./errors";
import { type Message, showMessage, useMessage } from "./message";
import { currentAccount } from "./session";

/** The glasses that the message on screen counts, which its Undo takes back together. */
let glasses: { message: Message; mealSlot: MealSlot; change: DiaryChange } | undefined;

export async function logFluid(
  quantity: Quantity,
  onChangeAmount: (entry: LogEntry) => void,
): Promise<void> {
  const mealSlot = slotAt(now());
  const entry = newFluidEntry(fresh({ date: placementNow().date, mealSlot }), quantity);
  const added = await trySaving(() => currentAccount().diary.add([entry]));
  if (!added.ok) return;

  const isAnother =
    glasses?.message === useMessage.getState().message && glasses.mealSlot === mealSlot;
  const change = [...(isAnother && glasses ? glasses.change : []), ...added.value];
  const { waterMl } = nutrientsShownIn(currentAccount().account.preferences);
  const amount = amountText(
    waterMl,
    sumBy(change, ({ after }) => after?.fluidMl ?? 0),
  );
  const message = {
    text: `Added ${amount} of water to ${placeText(entry, dayOf(now()))}.`,
    actions: [
      undoAction(change),
      ...(isAnother ? [] : [{ label: "Change amount", onPress: () => onChangeAmount(entry) }]),
    ],
  };
  glasses = { message, mealSlot, change };
  showMessage(message);
}
