import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";

export type ActivityPeriod = "today" | "yesterday" | "week" | "earlier";

function getPeriod(createdAt: string, now: Date): ActivityPeriod {
  const dayCount = differenceInCalendarDays(now, createdAt);
  if (dayCount <= 0) return "today";
  if (dayCount === 1) return "yesterday";
  return dayCount < 7 ? "week" : "earlier";
}

/** Puts each period's name before its first item. `items` are newest first. */
export function insertPeriodHeadings<Item extends { createdAt: string }>(
  items: Item[],
  now: Date,
): (Item | ActivityPeriod)[] {
  const periods = items.map(({ createdAt }) => getPeriod(createdAt, now));
  return items.flatMap((item, index) => {
    const period = periods[index];
    return period && period !== periods[index - 1] ? [period, item] : [item];
  });
}
