import { z } from "zod";
import { POST_EVENTS } from "../modules/posts/events.ts";
import { COMMENT_EVENTS } from "../modules/comments/events.ts";
import { ACTIVITY_EVENTS } from "../modules/activity/events.ts";
import { SAFETY_EVENTS } from "../modules/safety/events.ts";
import { MODERATION_EVENTS } from "../modules/moderation/events.ts";
import { GECKO_EVENTS } from "../modules/geckos/events.ts";
import { LINEAGE_EVENTS } from "../modules/lineage/events.ts";
import { IMPORT_EVENTS } from "../modules/imports/events.ts";
import { MESSAGE_EVENTS } from "../modules/messages/events.ts";

/** The payload of each event that the server emits, by event name. */
export const serverEventsSchema = z
  .object({
    ...POST_EVENTS,
    ...COMMENT_EVENTS,
    ...ACTIVITY_EVENTS,
    ...SAFETY_EVENTS,
    ...MODERATION_EVENTS,
    ...GECKO_EVENTS,
    ...LINEAGE_EVENTS,
    ...IMPORT_EVENTS,
    ...MESSAGE_EVENTS,
  })
  .meta({ id: "ServerEvents" });

export type ServerEvents = z.output<typeof serverEventsSchema>;
