import { z } from "zod";

export const SAFETY_EVENTS = {
  /** Sent to both sides of a block or unblock, without saying which acted, and after a deletion. */
  "user:visibility": z.object({ userId: z.uuid(), isVisible: z.boolean() }),
};
