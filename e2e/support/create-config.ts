import { defineConfig, type PlaywrightTestConfig } from "@playwright/test";
import path from "node:path";
import which from "which";

import { apiPort, apiUrl, previewPort, previewUrl } from "./addresses";

const ROOT_DIRECTORY = path.resolve(__dirname, "../..");

type ConfigOptions = {
  hasSampleData: boolean;
  /** React and the libraries log their warnings only in a development bundle. */
  isDevelopmentBundle: boolean;
};

function findChromium(): string {
  const executablePath =
    process.env.CHROMIUM_PATH ||
    which.sync("chromium", { nothrow: true }) ||
    which.sync("chromium-browser", { nothrow: true });
  if (!executablePath) {
    throw new Error("No chromium executable on PATH; install Chromium or set CHROMIUM_PATH");
  }
  return executablePath;
}

/** Runs tests against a static export of the preview and the dev API on a temporary database. */
export function createConfig(options: ConfigOptions): PlaywrightTestConfig {
  return defineConfig({
    outputDir: path.join(ROOT_DIRECTORY, "test-results"),
    // The tests share one server, and with it one clock.
    workers: 1,
    forbidOnly: Boolean(process.env.CI),
    reporter: "list",
    timeout: 90_000,
    expect: { timeout: 15_000 },
    use: {
      baseURL: previewUrl,
      viewport: { width: 393, height: 852 },
      locale: "en-US",
      actionTimeout: 15_000,
      screenshot: "only-on-failure",
      contextOptions: { reducedMotion: "reduce" },
      launchOptions: { executablePath: findChromium(), args: ["--disable-gpu", "--disable-quic"] },
    },
    webServer: [
      {
        name: "preview",
        command: `tsx e2e/support/serve-preview.ts ${options.isDevelopmentBundle ? "--dev" : ""}`,
        cwd: ROOT_DIRECTORY,
        port: previewPort,
        timeout: 900_000,
      },
      {
        name: "api",
        command: `node --import tsx dev/main.ts --temporary ${options.hasSampleData ? "" : "--no-sample-data"}`,
        cwd: path.join(ROOT_DIRECTORY, "server"),
        env: {
          PORT: String(apiPort),
          HOST: "127.0.0.1",
          PUBLIC_URL: apiUrl,
          PREVIEW_URL: previewUrl,
        },
        url: `${apiUrl}/health`,
        timeout: 300_000,
        gracefulShutdown: { signal: "SIGTERM", timeout: 30_000 },
      },
    ],
  });
}
