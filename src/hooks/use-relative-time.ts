import { useEffect, useState } from "react";

import { useFormatters } from "./use-formatters";

const REFRESH_INTERVAL_MS = 60_000;

/** "12 min" for a timestamp, kept current in a row that stays mounted for hours. */
export function useRelativeTime(timestamp: string): string {
  const [now, setNow] = useState(() => new Date());
  useEffect(() => {
    const timer = setInterval(() => setNow(new Date()), REFRESH_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  return useFormatters().formatRelativeTime(timestamp, now);
}
