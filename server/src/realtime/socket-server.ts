import { createAdapter } from "@socket.io/postgres-adapter";
import type pg from "pg";
import { Server } from "socket.io";
import type { Dependencies } from "../context.ts";
import { createPool } from "../db/database.ts";
import { releaseLostClients } from "./lost-clients.ts";

/** One connection holds LISTEN and one sends NOTIFY, which keeps events in order. */
const ADAPTER_POOL_SIZE = 2;
/** Just under PostgreSQL's NOTIFY limit; larger events go through `socket_io_attachments`. */
const NOTIFY_MAX_BYTES = 7900;
const EVENT_MAX_BYTES = 256 * 1024;

/**
 * Events from other processes are lost while the adapter's LISTEN connection is down. Once it
 * delivers again, `onResume` runs.
 */
function watchListenConnection(pool: pg.Pool, onResume: () => void): void {
  let wasConnectionLost = false;
  releaseLostClients(pool, () => (wasConnectionLost = true));
  pool.on("connect", (client) => {
    client.on("notification", () => {
      if (wasConnectionLost) onResume();
      wasConnectionLost = false;
    });
  });
}

export function createSocketServer({ config, logger }: Dependencies) {
  const adapterPool = createPool(config.DATABASE_URL, ADAPTER_POOL_SIZE, logger);
  const socketServer = new Server({
    transports: ["websocket"],
    serveClient: false,
    maxHttpBufferSize: EVENT_MAX_BYTES,
    adapter: createAdapter(adapterPool, {
      payloadThreshold: NOTIFY_MAX_BYTES,
      errorHandler: (error) => logger.warn({ error }, "Socket adapter failed"),
    }),
  });

  // Closing the transport, not the socket, makes clients reconnect by themselves and catch up.
  watchListenConnection(adapterPool, () => {
    for (const socket of socketServer.sockets.sockets.values()) socket.conn.close();
  });
  return { socketServer, adapterPool };
}
