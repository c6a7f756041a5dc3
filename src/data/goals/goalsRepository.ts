import { isEqual, maxBy, pickBy, sortBy, union } from "es-toolkit";
import { oncePerObject } from "@/core/oncePerObject";
import type { DeviceStore, Edit } from "@/data/store/deviceStore";
import { changedFields } from "@/data/store/sameValues";
import type { StoredRow, UnreadableRow } from "@/data/store/storedRows";
import { rowsKey, timeOf, UNDATED } from "@/data/store/tables";
import { type Day, dayOf, daySchema } from "@/domain/diary/days";
import {
  type DatedGoals,
  datedGoals,
  datedGoalsSchema,
  DEFAULT_GOALS,
  type Goals,
  goalsOn,
} from "@/domain/goals/goals";

const LONG_AGO: Day = "1970-01-01";

/** Whatever fields can be read, and the defaults for the rest. */
const standInFor = oncePerObject(({ unreadable }: UnreadableRow): DatedGoals[] => {
  const fields = Object.entries(datedGoalsSchema.shape).flatMap(([name, schema]) =>
    schema.safeParse(unreadable[name]).success ? [[name, unreadable[name]]] : [],
  );
  return [{ ...datedGoals(LONG_AGO, DEFAULT_GOALS), ...Object.fromEntries(fields) }];
});

export class GoalsRepository {
  constructor(
    private readonly store: DeviceStore,
    private readonly now: () => Date,
    private readonly onWritten: (days: Day[]) => void,
  ) {}

  /** First goals that are still unsent must give way to another phone's after a relaunch too. */
  open(): void {
    for (const change of sortBy(this.store.outbox.all(), [({ row }) => row.updatedAt])) {
      const { row, isProvisional } = change;
      if (!isProvisional || !("effectiveFrom" in row)) continue;
      const day = row.effectiveFrom;
      const typed = changedFields(DEFAULT_GOALS, goalsOn([row], day));
      this.store.resume(change, () => this.firstEdits(day, typed, timeOf(row)));
    }
  }

  /** Never empty once goals are set, even if none of them can be read. */
  history(): readonly DatedGoals[] {
    const rows = this.store.rows("goals");
    if (rows.length > 0) return rows;
    const latest = maxBy(this.store.unreadable("goals"), timeOf);
    return latest ? standInFor(latest) : rows;
  }

  areSet(): boolean {
    return this.history().length > 0;
  }

  /** Goals that cannot be read may be the ones in force that day. */
  areInDoubt(day: Day): boolean {
    const begun = this.store.rows("goals").filter(({ effectiveFrom }) => effectiveFrom <= day);
    return this.store.unreadable("goals").some((doubtful) => {
      const start = daySchema.safeParse(doubtful.unreadable.effectiveFrom).data;
      return begun.every((row) =>
        start ? row.effectiveFrom < start && start <= day : timeOf(row) <= timeOf(doubtful),
      );
    });
  }

  /** From today on. Goals that are not named keep their newest values, or start as the defaults. */
  async change(changes: Partial<Goals>): Promise<void> {
    const moment = this.now();
    const today = dayOf(moment);
    const typed = this.areSet() ? changes : changedFields(DEFAULT_GOALS, changes);
    const areFirst = this.areFirst();
    await this.store.edit(() =>
      areFirst ? this.firstEdits(today, typed, moment.getTime()) : this.edits(today, typed),
    );
    this.onWritten([today]);
  }

  private onServer(): StoredRow[] {
    return this.store.confirmed.rows(rowsKey("goals", UNDATED)) ?? [];
  }

  /** After a restore, goals that the server once had can all be back in the outbox. */
  private areFirst(): boolean {
    const unsent = this.store.outbox.all().filter(({ table }) => table === "goals");
    return this.onServer().length === 0 && unsent.every(({ isProvisional }) => isProvisional);
  }

  private inForce(day: Day): Goals | undefined {
    return this.areSet() ? goalsOn(this.history(), day) : undefined;
  }

  /** Rows dated later change too: a phone in an earlier time zone can have left them. */
  private edits(from: Day, changes: Partial<Goals>): Edit[] {
    const later = this.store.rows("goals").map(({ effectiveFrom }) => effectiveFrom);
    const isProvisional = this.areFirst();
    return union([from], later).flatMap((day): Edit[] => {
      const newest = this.inForce(day);
      const goals = { ...DEFAULT_GOALS, ...newest, ...changes };
      if (day < from || isEqual(goals, newest)) return [];
      return [{ table: "goals", content: datedGoals(day, goals), isProvisional }];
    });
  }

  /** Where another phone has saved goals since, these only replace the placeholders that it left. */
  private firstEdits(from: Day, typed: Partial<Goals>, madeAt: number): Edit[] | null {
    const [saved, newest] = [this.onServer(), this.inForce(from)];
    if (saved.length === 0 || !newest) return this.edits(from, typed);
    const isLatest = saved.every((row) => timeOf(row) <= madeAt);
    const edits = this.edits(
      from,
      pickBy(typed, (_, key) => isLatest || newest[key] === DEFAULT_GOALS[key]),
    );
    return edits.length > 0 || isEqual(newest, { ...DEFAULT_GOALS, ...typed }) ? edits : null;
  }
}
