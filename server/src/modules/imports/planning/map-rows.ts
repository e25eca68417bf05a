import { setImmediate } from "node:timers/promises";

const ROWS_PER_TURN = 50;

/** `Array.map` that lets other requests run in between, for work whose cost depends on cell text. */
export async function mapRows<Row, Result>(
  rows: Row[],
  mapRow: (row: Row) => Result,
): Promise<Result[]> {
  const results: Result[] = [];
  for (const row of rows) {
    if (results.length % ROWS_PER_TURN === 0) await setImmediate();
    results.push(mapRow(row));
  }
  return results;
}
