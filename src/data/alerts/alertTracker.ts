import { difference, isEqual, uniqBy } from "es-toolkit";
import { z } from "zod";
import { serialQueue } from "@/core/serialQueue";
import type { DeviceStore } from "@/data/store/deviceStore";
import { alertFor, type AlertSent, alertSentSchema, nutrientsOver } from "@/domain/alerts/alerts";
import { type Day, dayOf } from "@/domain/diary/days";
import { totalsOf } from "@/domain/diary/entry";
import { type Goals, goalsOn } from "@/domain/goals/goals";
import type { NutrientKey } from "@/domain/nutrients/nutrientTable";
import type { Totals } from "@/domain/nutrients/tally";

export interface Crossing {
  day: Day;
  nutrients: NutrientKey[];
  totals: Totals;
  goals: Goals;
}

interface AlertEvents {
  now(): Date;
  onChange(): void;
  onCrossed(crossing: Crossing): void;
}

const BANNER = "banner";
const shownSchema = z.array(alertSentSchema.shape.nutrient);

/** Raises each alert once per nutrient and day on this phone, whatever other phones have shown. */
export class AlertTracker {
  /** Alerts not yet dismissed. */
  banner: AlertSent[] = [];
  private readonly inTurn = serialQueue();

  constructor(
    private readonly store: DeviceStore,
    private readonly events: AlertEvents,
  ) {}

  async open(): Promise<void> {
    this.banner = (await this.store.folder.read(BANNER, z.array(alertSentSchema))) ?? [];
  }

  dismiss(): Promise<void> {
    return this.inTurn(() => {
      this.show([]);
      return this.store.folder.remove([BANNER]);
    });
  }

  /** With `mayRaise` off, it only withdraws alerts that no longer hold. */
  review(day: Day, { mayRaise } = { mayRaise: true }): Promise<void> {
    return this.inTurn(async () => {
      const { store } = this;
      const today = dayOf(this.events.now());
      if (day > today || store.rows("goals").length === 0) return;
      const shownKey = `shown/${day}`;
      const [shown = []] = await Promise.all([
        store.folder.read(shownKey, shownSchema),
        store.confirmed.load("log_entries", [day]),
        store.confirmed.load("alerts_sent", [day]),
      ]);

      const [totals, goals] = [
        totalsOf(store.rows("log_entries", day)),
        goalsOn(store.rows("goals"), day),
      ];
      const over = nutrientsOver(totals, goals);
      // A day that has not fully arrived can prove a crossing, but not a return under the goal.
      const holds = (nutrient: NutrientKey): boolean =>
        over.includes(nutrient) || !store.hasArrived(day);
      const crossed = mayRaise ? difference(over, shown) : [];
      // A new alert replaces those of other past days, which would bury it.
      const kept = this.banner.filter(({ date, nutrient }) =>
        date === day ? holds(nutrient) : date === today || crossed.length === 0,
      );
      const banner = uniqBy(
        [...kept, ...crossed.map((nutrient) => alertFor(day, nutrient))],
        ({ id }) => id,
      );
      const nowShown = [...shown.filter(holds), ...crossed];

      if (!isEqual([banner, nowShown], [this.banner, shown])) {
        // Shown before it is stored: a crash in between repeats an alert rather than losing one.
        this.show(banner);
        if (crossed.length > 0) this.events.onCrossed({ day, nutrients: crossed, totals, goals });
        await store.folder.write({ [BANNER]: banner, [shownKey]: nowShown });
      }

      const sent = store.rows("alerts_sent", day);
      for (const alert of sent)
        if (!holds(alert.nutrient)) await store.remove("alerts_sent", alert);
      for (const nutrient of difference(
        nowShown,
        sent.map((alert) => alert.nutrient),
      )) {
        if (over.includes(nutrient)) await store.save("alerts_sent", alertFor(day, nutrient));
      }
    });
  }

  private show(banner: AlertSent[]): void {
    this.banner = banner;
    this.events.onChange();
  }
}
