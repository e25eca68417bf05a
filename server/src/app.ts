import { once } from "node:events";
import { createServer, type Server } from "node:http";
import { buildApi } from "./api.ts";
import { ConfigError } from "./config.ts";
import type { Context, Dependencies } from "./context.ts";
import type { Api } from "./http/add-route.ts";
import { createHttpApp } from "./http/http-app.ts";
import { createRateLimiters } from "./http/rate-limits.ts";
import { acceptConnections } from "./realtime/connections.ts";
import { createRealtime } from "./realtime/realtime.ts";
import { createSocketServer } from "./realtime/socket-server.ts";

/** Above the usual 60 s idle timeout of proxies, so that the proxy closes a connection first. */
const KEEP_ALIVE_TIMEOUT_MS = 65_000;
const IDLE_CHECK_INTERVAL_MS = 100;

export interface App {
  context: Context;
  httpServer: Server;
  /** Stops accepting connections, lets running requests finish and closes the database pools. */
  close(): Promise<void>;
}

export function createApp(dependencies: Dependencies, api: Api = buildApi()): App {
  const { socketServer, adapterPool } = createSocketServer(dependencies);
  const context: Context = {
    ...dependencies,
    realtime: createRealtime(socketServer),
    rateLimiters: createRateLimiters(dependencies.database.$client),
  };
  const httpServer = createServer(
    { keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS },
    createHttpApp(context, api.routes),
  );
  socketServer.attach(httpServer);
  acceptConnections(context, socketServer, api.socketEvents);

  async function closeApp() {
    // `close` ends only the connections that are idle now, and the others would stay alive.
    const interval = setInterval(() => httpServer.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
    await socketServer.close().finally(() => clearInterval(interval));
    await Promise.all([adapterPool.end(), dependencies.database.$client.end()]);
  }
  return { context, httpServer, close: closeApp };
}

export async function startListening({ context, httpServer }: App): Promise<void> {
  const { HOST, PORT } = context.config;
  try {
    await once(httpServer.listen(PORT, HOST), "listening");
  } catch (error) {
    throw new ConfigError(`PORT: cannot listen on ${HOST}:${PORT} (${String(error)})`);
  }
}
