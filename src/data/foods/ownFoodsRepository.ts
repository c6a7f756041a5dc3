import type { DeviceStore, Edit } from "@/data/store/deviceStore";
import { isSameContent } from "@/data/store/tables";
import type { Food, Meal } from "@/domain/foods/food";
import { withFluidOf } from "@/domain/foods/mealForm";
import { maySaveCustomItem } from "@/domain/premium/plan";
import { mergeChanges } from "./mergeChanges";

export type OwnItem = Food | Meal;
export type SaveOutcome = "saved" | "overLimit" | "deleted" | "unreadable";

const tableOf = (item: OwnItem): "foods" | "meals" => ("components" in item ? "meals" : "foods");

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

  /** Foods and meals that cannot be read, and so are not offered. */
  unreadableCount(): number {
    return this.store.unreadable("foods").length + this.store.unreadable("meals").length;
  }

  /** With the item as its form was `opened`, only what differs is saved, onto the newest version. */
  async save(item: OwnItem, opened?: OwnItem): Promise<SaveOutcome> {
    const { store } = this;
    const table = tableOf(item);
    const before = opened ?? store.rowsById(table).get(item.id);
    let outcome: SaveOutcome = "saved";
    const plan = (): Edit[] | null => {
      outcome = this.outcomeOfSaving(item);
      if (outcome !== "saved") return null;
      const newest = store.rowsById(table).get(item.id);
      if (!newest) return [{ table, content: item }];
      const content = mergeChanges<OwnItem>(newest, before ?? newest, item);
      const edits = isSameContent(table, content, newest) ? [] : [{ table, content }];
      const isSwitched = "per100" in content && item.isDrink !== before?.isDrink;
      return isSwitched ? [...edits, ...this.mealsFollowing(content)] : edits;
    };
    await (store.rowsById(table).has(item.id) ? store.edit(plan) : store.put(plan));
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

  /** The meals that hold a food count its fluid as the food now says. */
  private mealsFollowing(food: Food): Edit[] {
    return this.store.rows("meals").flatMap((meal): Edit[] => {
      const content = withFluidOf(food, meal);
      const isKept =
        isSameContent("meals", content, meal) || this.outcomeOfSaving(meal) !== "saved";
      return isKept ? [] : [{ table: "meals", content }];
    });
  }

  private outcomeOfSaving(item: OwnItem): SaveOutcome {
    const { store } = this;
    if (store.unreadable(tableOf(item)).some(({ id }) => id === item.id)) return "unreadable";
    if (store.rowsById(tableOf(item)).get(item.id)?.deletedAt) return "deleted";
    return maySaveCustomItem(item.id, this.all(), store.progress.plan, this.now())
      ? "saved"
      : "overLimit";
  }
}
