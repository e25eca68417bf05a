import { add } from "date-fns/add";

const START_TIME = "2027-01-10T12:00:00.000Z";

/** Starts at 2027-01-10 12:00 UTC and gains 1 ms at each reading, unless frozen. */
export function createTestClock() {
  let time = new Date(START_TIME);
  let tickMs = 1;
  return {
    now: () => (time = new Date(time.getTime() + tickMs)),
    /** Takes a date-fns duration, such as `{ hours: 25 }`. */
    advance: (duration) => void (time = add(time, duration)),
    set: (isoTime) => void (time = new Date(isoTime)),
    freeze: () => void (tickMs = 0),
    reset() {
      time = new Date(START_TIME);
      tickMs = 1;
    },
  };
}
