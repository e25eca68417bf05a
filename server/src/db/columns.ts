import { boolean, customType, timestamp } from "drizzle-orm/pg-core";

/** Millisecond precision, so that a JavaScript Date in a cursor equals the stored value. */
export function createTimestampColumn() {
  return timestamp({ withTimezone: true, precision: 3 });
}

/** A point of the `cube` extension. Only `geo_cell_point` writes it. */
export const createCubeColumn = customType<{ data: string }>({ dataType: () => "cube" });

/** The columns of every record that can be reported. */
export function createModerationColumns() {
  return {
    hidden: boolean().notNull().default(false),
    /** True while `hidden` comes from the report threshold and no moderator has decided. */
    underReview: boolean().notNull().default(false),
  };
}
