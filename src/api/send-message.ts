import { createNetworkError, createResponseError } from "./api-error";
import { unwrapResponse, type ApiClient } from "./client";
import type { AppSocket, ClientEvents } from "./socket";
import type { Schemas } from "./types";

const ACKNOWLEDGEMENT_TIMEOUT_MS = 10_000;

/** Resolves once the server has stored the message, or rejects with an `ApiError`. */
export async function sendMessage(
  { api, socket }: { api: ApiClient; socket: AppSocket },
  body: Schemas["SendMessage"],
): Promise<Schemas["SentMessage"]> {
  // The socket is closed in the background, where a photo's upload can still finish.
  if (!socket.connected) return unwrapResponse(api.POST("/messages", { body }));

  const acknowledgement: ClientEvents["message:send"]["acknowledgement"] = await socket
    .timeout(ACKNOWLEDGEMENT_TIMEOUT_MS)
    .emitWithAck("message:send", body)
    .catch((cause: unknown) => {
      throw createNetworkError(cause);
    });
  if ("data" in acknowledgement) return acknowledgement.data;

  const { error } = acknowledgement;
  throw createResponseError(error.status, error, String(error.values.retryAfterSeconds));
}
