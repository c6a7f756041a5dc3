import { parseISO } from "date-fns/parseISO";
import { difference, isEqual, uniq, uniqBy } from "es-toolkit";
import { z } from "zod";
import { serialQueue } from "@/core/serialQueue";
import type { GoalsRepository } from "@/data/goals/goalsRepository";
import type { DeviceStore } from "@/data/store/deviceStore";
import { alertFor, alertSentSchema, nutrientsOver } from "@/domain/alerts/alerts";
import { type Day, dayOf, shiftDay } from "@/domain/diary/days";
import { type LogEntry, totalsOf } from "@/domain/diary/entry";
import { type Goals, goalsOn, isToReach } from "@/domain/goals/goals";
import type { NutrientKey } from "@/domain/nutrients/nutrientTable";
import type { Totals } from "@/domain/nutrients/tally";

export interface Crossing {
  day: Day;
  nutrients: NutrientKey[];
  totals: Totals;
  goals: Goals;
  /** Food logged ahead of the day took every one of them over. */
  wasPlanned: boolean;
}

interface AlertEvents {
  now(): Date;
  onChange(): void;
  onCrossed(crossing: Crossing): void;
}

const BANNER = "banner";
const shownSchema = z.array(alertSentSchema.shape.nutrient);
const bannerItemSchema = alertSentSchema.extend({
  /** Food logged ahead of the day took it over. */
  wasPlanned: z.boolean().default(false),
});

type BannerItem = z.infer<typeof bannerItemSchema>;

const overAsPlanned = (entries: readonly LogEntry[], goals: Goals): NutrientKey[] =>
  nutrientsOver(
    totalsOf(
      entries.filter(({ createdAt, date }) => Date.parse(createdAt) < parseISO(date).getTime()),
    ),
    goals,
  );

/** Raises each alert once per nutrient and day on this phone, whatever other phones have shown. */
export class AlertTracker {
  /** Alerts not yet dismissed. */
  banner: BannerItem[] = [];
  private readonly inTurn = serialQueue();

  constructor(
    private readonly store: DeviceStore,
    private readonly goals: GoalsRepository,
    private readonly events: AlertEvents,
  ) {}

  async open(): Promise<void> {
    this.banner = (await this.store.folder.read(BANNER, z.array(bannerItemSchema))) ?? [];
  }

  dismiss(): Promise<void> {
    return this.inTurn(() => {
      this.show([]);
      return this.store.folder.remove([BANNER]);
    });
  }

  async reviewAfterPull(): Promise<void> {
    const today = dayOf(this.events.now());
    const recent = [today, shiftDay(today, -1)];
    for (const day of uniq([...recent, ...this.banner.map(({ date }) => date)]))
      await this.review(day, { mayRaise: recent.includes(day) });
  }

  /** With `mayRaise` off, it only withdraws alerts that no longer hold. */
  review(day: Day, { mayRaise } = { mayRaise: true }): Promise<void> {
    return this.inTurn(async () => {
      const { store } = this;
      const today = dayOf(this.events.now());
      if (day > today || !this.goals.areSet()) return;
      const shownKey = `shown/${day}`;
      const [shown = []] = await Promise.all([
        store.folder.read(shownKey, shownSchema),
        store.confirmed.load("log_entries", [day]),
        store.confirmed.load("alerts_sent", [day]),
      ]);

      const entries = store.rows("log_entries", day);
      const [totals, goals] = [totalsOf(entries), goalsOn(this.goals.history(), day)];
      const over = nutrientsOver(totals, goals);
      // Part of a day can prove a crossing, but not a return under the goal.
      const holds = (nutrient: NutrientKey): boolean =>
        over.includes(nutrient) || (!this.knowsAllOf(day) && !isToReach(goals, nutrient));
      const crossed = mayRaise ? difference(over, shown) : [];
      const planned = crossed.length > 0 ? overAsPlanned(entries, goals) : [];
      const raised = crossed.map((nutrient) => ({
        ...alertFor(day, nutrient),
        wasPlanned: planned.includes(nutrient),
      }));
      // A new alert replaces those of days before yesterday, which would bury it.
      const kept = this.banner.filter(({ date, nutrient }) =>
        date === day ? holds(nutrient) : date >= shiftDay(today, -1) || crossed.length === 0,
      );
      const banner = uniqBy([...kept, ...raised], ({ id }) => id);
      const nowShown = [...shown.filter(holds), ...crossed];

      if (!isEqual([banner, nowShown], [this.banner, shown])) {
        // Shown before it is stored: a crash in between repeats an alert rather than losing one.
        this.show(banner);
        const wasPlanned = raised.every((item) => item.wasPlanned);
        if (crossed.length > 0)
          this.events.onCrossed({ day, nutrients: crossed, totals, goals, wasPlanned });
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

  private knowsAllOf(day: Day): boolean {
    const { store, goals } = this;
    return (
      store.hasArrived(day) &&
      store.unreadable("log_entries", day).length === 0 &&
      !goals.areInDoubt(day)
    );
  }

  private show(banner: BannerItem[]): void {
    this.banner = banner;
    this.events.onChange();
  }
}
