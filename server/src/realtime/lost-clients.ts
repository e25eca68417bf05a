import type pg from "pg";

/**
 * Returns a checked-out client to the pool when its connection ends. The Socket.IO adapter never
 * does, so each lost connection would shrink its pool for good.
 */
export function releaseLostClients(pool: pg.Pool, onLost: () => void): void {
  const checkedOutClients = new Set<pg.PoolClient>();
  pool.on("acquire", (client) => checkedOutClients.add(client));
  pool.on("release", (_error, client) => checkedOutClients.delete(client));
  pool.on("connect", (client) => {
    client.once("end", () => {
      if (!checkedOutClients.has(client)) return;
      client.release(true);
      onLost();
    });
  });
}
