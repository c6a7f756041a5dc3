import { isEqual, orderBy, pick, uniqBy } from "es-toolkit";
import { z } from "zod";
import type { JsonFolder } from "@/core/storage/jsonFolder";
import { isReadable, type StoredRow } from "@/data/store/storedRows";
import { quantityOf } from "@/domain/diary/entry";
import { loggedAt } from "@/domain/diary/recents";
import { unitSchema } from "@/domain/units/quantity";

/** Under `rows/`, so that it is removed and rebuilt with the rows that it comes from. */
const KEY = "rows/last-amounts";
const MOST_FOODS = 500;

const lastAmountSchema = z.object({
  id: z.string(),
  date: z.string(),
  foodId: z.string(),
  time: z.number(),
  quantity: z.object({ amount: z.number().positive(), unit: unitSchema }),
});

type LastAmount = z.infer<typeof lastAmountSchema>;

function amountIn(row: StoredRow): LastAmount[] {
  if (!isReadable(row) || !("amount" in row) || row.refId === null || row.deletedAt) return [];
  const [time, quantity] = [loggedAt(row), quantityOf(row)];
  return [{ ...pick(row, ["id", "date"]), foodId: row.refId, time, quantity }];
}

/** Each food's last entry, noted as sync brings it, so that no screen reads the history to find it. */
export class LastAmounts {
  /** Undefined until it has been read. */
  list: LastAmount[] | undefined;

  constructor(
    private readonly folder: JsonFolder,
    private readonly onChange: () => void,
  ) {}

  async load(): Promise<void> {
    if (this.list) return;
    const stored = await this.folder.read(KEY, lastAmountSchema.array());
    this.list ??= stored ?? [];
    this.onChange();
  }

  async note(entries: StoredRow[]): Promise<void> {
    if (entries.length === 0) return;
    await this.load();
    const arrived = new Set(entries.map(({ id }) => id));
    const kept = (this.list ?? []).filter(({ id }) => !arrived.has(id));
    const latestFirst = orderBy([...entries.flatMap(amountIn), ...kept], ["time"], ["desc"]);
    const list = uniqBy(latestFirst, ({ foodId }) => foodId).slice(0, MOST_FOODS);
    if (isEqual(list, this.list)) return;
    await this.folder.write({ [KEY]: list });
    this.list = list;
    this.onChange();
  }
}
