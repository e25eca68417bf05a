import type { Socket } from "socket.io";
import type { z } from "zod";
import type { Context } from "../context.ts";
import { runAuthorized, type UserAccessLevel } from "../http/access.ts";
import type { Api } from "../http/add-route.ts";
import { ValidationError } from "../http/problem.ts";
import { consumeRateLimit } from "../http/rate-limits.ts";
import type { Session } from "../modules/auth/sessions.ts";

interface SocketEventDescription<Payload extends z.ZodType, Response extends z.ZodType> {
  name: string;
  access: UserAccessLevel;
  payload: Payload;
  response: Response;
}

export interface SocketEvent extends SocketEventDescription<z.ZodType, z.ZodType> {
  handleEvent(context: Context, socket: Socket, payload: unknown): Promise<unknown>;
}

export function getHandshakeToken(socket: Socket): string | undefined {
  const token: unknown = socket.handshake.auth.token;
  return typeof token === "string" ? token : undefined;
}

/**
 * Declares an event that a client emits. The session is checked on every event, so a suspension
 * applies to an open socket. The acknowledgement is `{ data }` or `{ error }`, a Problem.
 */
export function addSocketEvent<Payload extends z.ZodType, Response extends z.ZodType>(
  api: Api,
  event: SocketEventDescription<Payload, Response> & {
    handle(
      call: Session & { context: Context; socket: Socket; payload: z.output<Payload> },
    ): Promise<z.output<Response>>;
  },
): void {
  api.socketEvents.push({
    ...event,
    handleEvent: (context, socket, rawPayload) =>
      runAuthorized(context, getHandshakeToken(socket), event.access, async (session) => {
        await consumeRateLimit(context.rateLimiters, "write", session.user.id);
        const payload = event.payload.safeParse(rawPayload);
        if (!payload.success) throw new ValidationError(payload.error.issues);
        return event.handle({ ...session, context, socket, payload: payload.data });
      }),
  });
}
