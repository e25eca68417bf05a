import { sql, type SQL, type SQLWrapper } from "drizzle-orm";
import { z } from "zod";

const DEFAULT_PAGE_SIZE = 20;
const MAX_PAGE_SIZE = 100;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

function decodeCursor(cursor: string): unknown {
  try {
    return JSON.parse(Buffer.from(cursor, "base64url").toString());
  } catch {
    return null;
  }
}

/** `limit` and an opaque `cursor`, which reaches the handler as the value of `positionSchema`. */
export function createPageQuerySchema<Position>(positionSchema: z.ZodType<Position>) {
  return z.object({
    limit: z.coerce.number().int().min(1).max(MAX_PAGE_SIZE).default(DEFAULT_PAGE_SIZE),
    cursor: z
      .string()
      .max(1000)
      .transform((cursor, context) => {
        const position = positionSchema.safeParse(decodeCursor(cursor));
        if (position.success) return position.data;
        context.addIssue({ code: "custom", message: "cursor is not a nextCursor of this list" });
        return z.NEVER;
      })
      .optional(),
  });
}

export function createPageSchema<Item extends z.ZodType>(itemSchema: Item) {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}

/** `rows` is the result of a query limited to `limit + 1`: the extra row proves a next page. */
export function toPage<Row, Item>(
  rows: Row[],
  limit: number,
  getPosition: (row: Row) => unknown,
  toItem: (row: Row) => Item,
): Page<Item> {
  const lastRow = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    items: rows.slice(0, limit).map(toItem),
    nextCursor:
      lastRow === undefined
        ? null
        : Buffer.from(JSON.stringify(getPosition(lastRow))).toString("base64url"),
  };
}

/** The position of a row in a list ordered by creation time and id. */
export interface TimePosition {
  createdAt: Date;
  id: string;
}

/** The position before the first page of a newest-first list. */
export const LATEST_POSITION: TimePosition = {
  createdAt: new Date("9999-01-01T00:00:00Z"),
  id: "ffffffff-ffff-ffff-ffff-ffffffffffff",
};

export const timePositionSchema = z.object({
  createdAt: z.iso.datetime().pipe(z.coerce.date<string>().min(0)),
  id: z.guid(),
});

export const timePageQuerySchema = createPageQuerySchema(timePositionSchema);
export type TimePageQuery = z.output<typeof timePageQuerySchema>;

export function getTimePosition({ createdAt, id }: TimePosition): TimePosition {
  return { createdAt, id };
}

type PositionColumns = Record<keyof TimePosition, SQLWrapper>;
type SqlPosition = { createdAt: Date | SQLWrapper; id: string | SQLWrapper };

function toSqlRow({ createdAt, id }: SqlPosition): SQL {
  return sql`(${createdAt}::timestamptz, ${id}::uuid)`;
}

/** True for the rows that follow `position` in a newest-first list. */
export function isOlderThan(row: PositionColumns, position: SqlPosition = LATEST_POSITION): SQL {
  return sql`(${row.createdAt}, ${row.id}) < ${toSqlRow(position)}`;
}

/** True for the rows that follow `position` in an oldest-first list. */
export function isNewerThan(row: PositionColumns, position: SqlPosition): SQL {
  return sql`(${row.createdAt}, ${row.id}) > ${toSqlRow(position)}`;
}
