import { formatISO } from "date-fns/formatISO";

/** Today in the device's time zone, as `YYYY-MM-DD`. */
export function getTodayDate(now = new Date()): string {
  return formatISO(now, { representation: "date" });
}
