const SHUTDOWN_TIMEOUT_MS = 10_000;

/** On SIGINT or SIGTERM, runs `shutDown` once and exits; a stuck shutdown exits with code 1. */
export function registerShutdown(shutDown: () => Promise<void>): void {
  let isShuttingDown = false;

  function handleSignal() {
    if (isShuttingDown) return;
    isShuttingDown = true;
    setTimeout(() => process.exit(1), SHUTDOWN_TIMEOUT_MS);
    void shutDown().then(() => process.exit(0));
  }
  process.on("SIGINT", handleSignal);
  process.on("SIGTERM", handleSignal);
}
