import { DATE_ORDERS, type DateOrder, parseDate } from "./parse-date.ts";

export interface DateOrderChoice {
  order: DateOrder;
  /** What the example means in this order. */
  date: string | null;
}

export type DateOrderDetection =
  | { isAmbiguous: false; order: DateOrder }
  | { isAmbiguous: true; example: string; choices: DateOrderChoice[] };

/**
 * Decides one order for a whole column. It is ambiguous when several orders read every cell
 * but disagree, or when the cells contradict each other so that no order reads them all.
 */
export function detectDateOrder(texts: string[], latestDate: string): DateOrderDetection {
  const cells = [...new Set(texts)]
    .map((text) => ({ text, dates: listReadings(text, latestDate) }))
    .filter(({ dates }) => dates.size > 0);
  const fittingOrders = DATE_ORDERS.filter((order) => cells.every(({ dates }) => dates.has(order)));
  const orders = fittingOrders.length > 0 ? fittingOrders : listDecisiveOrders(cells);

  const example = cells.find(
    ({ dates }) => new Set(orders.map((order) => dates.get(order))).size > 1,
  );
  if (!example) return { isAmbiguous: false, order: orders[0] ?? "dayFirst" };
  return {
    isAmbiguous: true,
    example: example.text,
    choices: orders.map((order) => ({ order, date: example.dates.get(order) ?? null })),
  };
}

/** A two-digit year in front is rare, so that reading counts only if it is not in the future. */
function listReadings(text: string, latestDate: string): Map<DateOrder, string> {
  const dates = new Map<DateOrder, string>();
  for (const order of DATE_ORDERS) {
    const date = parseDate(text, order)?.date;
    const isImplausible =
      order === "yearFirst" && date !== dates.get("dayFirst") && (date ?? "") > latestDate;
    if (date !== undefined && !isImplausible) dates.set(order, date);
  }
  return dates;
}

/** The orders that read at least one cell which another order cannot. */
function listDecisiveOrders(cells: { dates: Map<DateOrder, string> }[]): DateOrder[] {
  return DATE_ORDERS.filter((order) =>
    cells.some(({ dates }) => dates.has(order) && dates.size < DATE_ORDERS.length),
  );
}
