import { defineConfig } from "@playwright/test";

import { createConfig } from "./support/create-config";

export default defineConfig(createConfig({ hasSampleData: false, isDevelopmentBundle: false }), {
  testMatch: "*.spec.ts",
  testIgnore: "screenshots/**",
});
