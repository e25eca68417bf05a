/** PostgreSQL takes 65,535 parameters a statement, which allows 65 columns at this size. */
const BATCH_SIZE = 1000;

export function splitIntoBatches<Row>(rows: readonly Row[]): Row[][] {
  return Array.from({ length: Math.ceil(rows.length / BATCH_SIZE) }, (_, index) =>
    rows.slice(index * BATCH_SIZE, (index + 1) * BATCH_SIZE),
  );
}
