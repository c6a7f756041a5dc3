import { isEqual } from "es-toolkit";
import type { DeviceStore } from "@/data/store/deviceStore";
import { type Day, dayOf } from "@/domain/diary/days";
import {
  type DatedGoals,
  DEFAULT_GOALS,
  type Goals,
  goalsOn,
  rowsForNewGoals,
} from "@/domain/goals/goals";

export class GoalsRepository {
  constructor(
    private readonly store: DeviceStore,
    private readonly now: () => Date,
    private readonly onWritten: (days: Day[]) => void,
  ) {}

  history(): readonly DatedGoals[] {
    return this.store.rows("goals");
  }

  areSet(): boolean {
    return this.history().length > 0;
  }

  /** From today on. Goals that are not named keep their newest values, or start as the defaults. */
  async change(changes: Partial<Goals>): Promise<void> {
    const today = dayOf(this.now());
    await this.store.edit(() => {
      const newest = this.areSet() ? goalsOn(this.history(), today) : undefined;
      const goals = { ...DEFAULT_GOALS, ...newest, ...changes };
      if (isEqual(goals, newest)) return [];
      return rowsForNewGoals(this.history(), today, goals).map((content) => ({
        table: "goals",
        content,
      }));
    });
    this.onWritten([today]);
  }
}
