import { defineConfig } from "vitest/config";

export default defineConfig({
  test: {
    include: ["test/**/*.test.ts"],
    globalSetup: "test/support/global-setup.ts",
    // Each file has its own database and server, so files can share one loaded module graph.
    isolate: false,
    // Each worker holds about a dozen of PostgreSQL's default 100 connections.
    maxWorkers: 4,
    testTimeout: 60_000,
    hookTimeout: 60_000,
    // Far from UTC, so that a calendar date that passes through local time shifts and fails.
    env: { TZ: "Pacific/Auckland" },
  },
});
