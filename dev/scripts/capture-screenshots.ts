import { spawnSync } from "node:child_process";
import { parseArgs } from "node:util";

import { parseVariants } from "../../e2e/support/screenshot-variants";

// Usage: npm run screenshots -- [FEATURE...] [--variants LIST|all] [--grep TITLE] [--scale N] [--no-scan]
const { values: options, positionals: features } = parseArgs({
  allowPositionals: true,
  options: {
    variants: { type: "string" },
    grep: { type: "string" },
    scale: { type: "string" },
    "no-scan": { type: "boolean" },
  },
});

// Refuses an unknown variant before the servers start.
parseVariants(options.variants);

const { status } = spawnSync(
  "playwright",
  [
    "test",
    "--config=e2e/screenshots.config.ts",
    ...features.map((feature) => `e2e/screenshots/${feature}`),
    ...(options.grep ? ["--grep", options.grep] : []),
  ],
  {
    stdio: "inherit",
    env: {
      ...process.env,
      SCREENSHOT_VARIANTS: options.variants,
      SCREENSHOT_SCALE: options.scale,
      SCREENSHOT_NO_SCAN: options["no-scan"] ? "1" : undefined,
    },
  },
);
process.exitCode = status ?? 1;
