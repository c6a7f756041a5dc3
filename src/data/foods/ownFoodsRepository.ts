import { isEqual, pickBy } from "es-toolkit";
import type { DeviceStore, Edit } from "@/data/store/deviceStore";
import type { Food, Meal } from "@/domain/foods/food";
import { maySaveCustomItem } from "@/domain/premium/plan";

export type OwnItem = Food | Meal;
export type SaveOutcome = "saved" | "overLimit" | "deleted";

const tableOf = (item: OwnItem): "foods" | "meals" => ("components" in item ? "meals" : "foods");

const changedFields = <Fields extends object>(before: Fields, after: Fields): Partial<Fields> =>
  pickBy(after, (value, key) => !isEqual(value, before[key as keyof Fields]));

function withChanges(newest: OwnItem, before: OwnItem, after: OwnItem): OwnItem {
  const item = { ...newest, ...changedFields(before, after) } as OwnItem;
  return "per100" in newest && "per100" in before && "per100" in after
    ? { ...item, per100: { ...newest.per100, ...changedFields(before.per100, after.per100) } }
    : item;
}

/** The user's custom foods and meals. */
export class OwnFoodsRepository {
  constructor(
    private readonly store: DeviceStore,
    private readonly now: () => Date,
    private readonly onWritten: () => void,
  ) {}

  /** Deleted ones too, for the meals that still hold them. */
  foodsById(): ReadonlyMap<string, Food> {
    return this.store.rowsById("foods");
  }

  mealsById(): ReadonlyMap<string, Meal> {
    return this.store.rowsById("meals");
  }

  all(): OwnItem[] {
    return [...this.store.rows("foods"), ...this.store.rows("meals")];
  }

  /** Why the server refused an item, if it did. */
  refusalOf(id: string): string | null {
    const { store } = this;
    return (store.rowsById("foods").get(id) ?? store.rowsById("meals").get(id))?.failure ?? null;
  }

  /** With the item as its form was `opened`, only what differs is saved, onto the newest version. */
  async save(item: OwnItem, opened?: OwnItem): Promise<SaveOutcome> {
    const { store } = this;
    const table = tableOf(item);
    let outcome: SaveOutcome = "saved";
    await store.edit(() => {
      const newest = store.rowsById(table).get(item.id);
      if (newest?.deletedAt) outcome = "deleted";
      else if (!maySaveCustomItem(item.id, this.all(), store.progress.plan, this.now()))
        outcome = "overLimit";
      const content = newest ? withChanges(newest, opened ?? newest, item) : item;
      return outcome === "saved" && !isEqual(content, newest) ? [{ table, content }] : [];
    });
    this.onWritten();
    return outcome;
  }

  async remove(item: OwnItem): Promise<void> {
    await this.store.edit(() =>
      [tableOf(item), "favorites" as const].flatMap((table): Edit[] => {
        const content = this.store.rows(table).find(({ id }) => id === item.id);
        return content ? [{ table, content, isDeletion: true }] : [];
      }),
    );
    this.onWritten();
  }
}
