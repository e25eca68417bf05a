import { z } from "zod";
import { USER_ROLES } from "../src/db/schema/users.ts";
import { addRoute, type Api } from "../src/http/add-route.ts";
import { noContentSchema } from "../src/http/schemas.ts";
import { sessionSchema } from "../src/modules/auth/schemas.ts";
import { createSession } from "../src/modules/auth/sessions.ts";
import { setUserRole } from "../src/modules/moderation/roles.ts";
import { handleSchema } from "../src/modules/users/schemas.ts";
import { getCurrentUser } from "../src/modules/users/service.ts";
import type { AdjustableClock } from "./adjustable-clock.ts";
import { findOrInsertUserId } from "./test-users.ts";

export function addDevRoutes(api: Api, clock: AdjustableClock): void {
  addRoute(api, {
    method: "post",
    path: "/dev/sessions",
    operationId: "createDevSession",
    summary: "Signs in as a test user, creating a discoverable one if needed",
    access: "anonymous",
    request: { body: z.object({ handle: handleSchema, role: z.enum(USER_ROLES).optional() }) },
    status: 201,
    response: sessionSchema,
    async handle({ context, body }) {
      const userId = await findOrInsertUserId(context.database, body.handle, clock.now());
      if (body.role) await setUserRole(context.database, body.handle, body.role);
      return {
        token: await createSession(context, userId),
        user: await getCurrentUser(context, userId),
      };
    },
  });

  addRoute(api, {
    method: "post",
    path: "/dev/clock",
    operationId: "setDevClock",
    summary: "Sets the server clock's distance from the system time",
    access: "anonymous",
    request: { body: z.object({ offsetMs: z.int32() }) },
    response: noContentSchema,
    handle: ({ body }) => clock.setOffset(body.offsetMs),
  });

  addRoute(api, {
    method: "post",
    path: "/dev/time-zone",
    operationId: "setDevTimeZone",
    summary: "Sets the time zone of the server process",
    access: "anonymous",
    request: {
      body: z.object({ timeZone: z.enum(["UTC", ...Intl.supportedValuesOf("timeZone")]) }),
    },
    response: noContentSchema,
    handle({ body }) {
      process.env.TZ = body.timeZone;
    },
  });
}
