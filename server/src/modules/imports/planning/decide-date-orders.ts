import { DATE_FIELDS, type DateField } from "../fields.ts";
import type { Table } from "../reading/read-table.ts";
import type { DateQuestion, ImportOptions } from "../schemas.ts";
import { detectDateOrder } from "../values/detect-date-order.ts";
import type { DateOrder } from "../values/parse-date.ts";

/** A field is absent while its order is ambiguous and the keeper has not answered. */
export type DateOrders = Partial<Record<DateField, DateOrder>>;

/** Reads the whole column: a row that is left out still shows how the sheet writes dates. */
export function decideDateOrders(
  { columns, rows }: Table,
  options: ImportOptions,
  latestDate: string,
) {
  const dateOrders: DateOrders = {};
  const dateQuestions: DateQuestion[] = [];
  for (const field of DATE_FIELDS) {
    const column = columns.find((candidate) => candidate.field === field);
    const texts = column ? rows.map(({ cells }) => cells[column.index] ?? "") : [];
    const detection = detectDateOrder(texts, latestDate);
    if (detection.isAmbiguous) {
      const { example, choices } = detection;
      const answer = options[`${field}Order`];
      dateQuestions.push({ field, example, choices, answer: answer ?? null });
      dateOrders[field] = answer;
    } else {
      dateOrders[field] = detection.order;
    }
  }
  return { dateOrders, dateQuestions };
}
