import { z } from "zod";
import { alertSentSchema } from "@/domain/alerts/alerts";
import { entrySchema } from "@/domain/diary/entry";
import { favoriteSchema, foodSchema, mealSchema } from "@/domain/foods/food";
import { datedGoalsSchema } from "@/domain/goals/goals";
import { isSameValue } from "./sameValues";

const CONTENT = {
  goals: datedGoalsSchema,
  foods: foodSchema,
  meals: mealSchema,
  log_entries: entrySchema,
  favorites: favoriteSchema,
  alerts_sent: alertSentSchema,
};

const stampsSchema = z.object({
  id: z.string(),
  updatedAt: z.string(),
  deletedAt: z.string().nullable(),
  /** Set by the server; 0 until it has the row. */
  rev: z.coerce.number(),
  /** Set by the server: what a clock that was ahead of it claimed, this version's first. */
  fastStamps: z.array(z.string().nullable()).nullish(),
});

export type Table = keyof typeof CONTENT;
export type Content<Name extends Table> = z.infer<(typeof CONTENT)[Name]>;
export type Row<Name extends Table = Table> = Content<Name> & z.infer<typeof stampsSchema>;

export interface SyncMark {
  syncState: "pending" | "synced" | "failed";
  /** Why the server refused the row. */
  failure: string | null;
}

/** A row as screens see it. */
export type LocalRow<Name extends Table> = Row<Name> & SyncMark;

export const TABLES = Object.keys(CONTENT) as Table[];
export const DAILY_TABLES: Table[] = ["log_entries", "alerts_sent"];

export const perTable = <Value>(valueOf: (table: Table) => Value): Record<Table, Value> =>
  Object.fromEntries(TABLES.map((table) => [table, valueOf(table)])) as Record<Table, Value>;

export const ROW_SCHEMAS = perTable(
  (table) =>
    z.object({ ...CONTENT[table].shape, ...stampsSchema.shape }) as unknown as z.ZodType<Row>,
);

/** Without stamps or anything else that has been added to it. */
export const contentOf = (table: Table, row: Content<Table>): Content<Table> =>
  CONTENT[table].parse(row);

/** The server spells `createdAt` its own way, and nobody edits it. */
const editableIn = (table: Table, row: Content<Table>): object => ({
  ...contentOf(table, row),
  createdAt: null,
});

export const isSameContent = (table: Table, one: Content<Table>, other: Content<Table>): boolean =>
  isSameValue(editableIn(table, one), editableIn(table, other));

/** A row that is absent, or has no readable stamp, is older than any. */
export const timeOf = (row: { updatedAt: string } | undefined): number =>
  Date.parse(row?.updatedAt ?? "") || 0;

/** One key holds a day's worth for the daily tables, and all together for the rest. */
export const UNDATED = "all";

export const periodOf = (row: Content<Table>): string => ("date" in row ? row.date : UNDATED);

export const rowsKey = (table: Table, period: string): string => `rows/${table}/${period}`;
