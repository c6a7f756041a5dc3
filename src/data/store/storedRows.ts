import { z } from "zod";
import { daySchema } from "@/domain/diary/days";
import { periodOf, type Row, ROW_SCHEMAS, type Table, UNDATED } from "./tables";

/** The little that sync needs of a row in order to file it and step past it. */
export const anyRowSchema = z.looseObject({
  id: z.string(),
  rev: z.coerce.number().catch(0),
  updatedAt: z.string().catch(""),
});

type AnyRow = z.infer<typeof anyRowSchema>;

/** A row that this release cannot read, kept whole for one that can. */
export interface UnreadableRow extends Pick<Row, "id" | "rev" | "updatedAt"> {
  unreadable: AnyRow;
}

export type StoredRow = Row | UnreadableRow;

export const isUnreadable = (row: StoredRow): row is UnreadableRow => "unreadable" in row;

export const isReadable = (row: StoredRow): row is Row => !isUnreadable(row);

/** Throws only for what has not even an id. */
export function readRow(table: Table, fields: unknown): StoredRow {
  const { data } = ROW_SCHEMAS[table].safeParse(fields);
  if (data) return data;
  const unreadable = anyRowSchema.parse(fields);
  return { id: unreadable.id, rev: unreadable.rev, updatedAt: unreadable.updatedAt, unreadable };
}

export const periodOfStored = (row: StoredRow): string =>
  isReadable(row) ? periodOf(row) : (daySchema.safeParse(row.unreadable.date).data ?? UNDATED);
