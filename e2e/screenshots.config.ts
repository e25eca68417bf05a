import { defineConfig } from "@playwright/test";

import { createConfig } from "./support/create-config";

export default defineConfig(createConfig({ hasSampleData: true, isDevelopmentBundle: true }), {
  testDir: "screenshots",
  testMatch: "*.ts",
  timeout: 300_000,
  use: { deviceScaleFactor: Number(process.env.SCREENSHOT_SCALE ?? 1) },
});
