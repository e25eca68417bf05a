import { messageWithPeerSchema, readReceiptSchema } from "./schemas.ts";

/** Both events reach every socket of both members. */
export const MESSAGE_EVENTS = {
  "message:new": messageWithPeerSchema,
  "message:read": readReceiptSchema,
};
