import { AxeBuilder } from "@axe-core/playwright";
import type { Page } from "@playwright/test";
import { mkdir, writeFile } from "node:fs/promises";
import path from "node:path";

import { applyVariant, DEFAULT_VARIANT, parseVariants } from "./screenshot-variants";
import { test as base } from "./test";

export { expect, goOffline, goOnline } from "./test";

const OUTPUT_DIRECTORY = path.resolve(__dirname, "../../screenshots");
const MAX_SCREENSHOT_ATTEMPTS = 8;
/** The run causes these itself: failed requests, Reduce Motion, and the crash screen's error. */
const EXPECTED_LOG_PATTERN =
  /^(Failed to load resource|WebSocket connection to|\[Reanimated\] Reduced motion)|deliberateCrash/;

type Fixtures = {
  /**
   * Writes `screenshots/<test file>/<name>-<variant>.png` for each variant, and fails the run on a
   * serious accessibility violation or a console warning. Await the expected content first.
   */
  capture: (page: Page, name: string) => Promise<void>;
};

function waitForRendering(page: Page): Promise<void> {
  return page.evaluate(async () => {
    await new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve)));
    await document.fonts.ready;
    const images = Array.from(document.images).filter((image) => image.loading !== "lazy");
    await Promise.allSettled(images.map((image) => image.decode()));
  });
}

/** Returns once two consecutive screenshots are equal, or the last one of an endless animation. */
async function takeStableScreenshot(page: Page): Promise<Buffer> {
  let previous: Buffer | undefined;
  for (let attempt = 1; ; attempt++) {
    await waitForRendering(page);
    const current = await page.screenshot({ animations: "disabled" });
    if (previous?.equals(current) || attempt === MAX_SCREENSHOT_ATTEMPTS) return current;
    previous = current;
  }
}

/** Only contrast differs between the themes, so the dark scan runs that rule alone. */
async function findAccessibilityViolations(page: Page, isDark: boolean): Promise<string[]> {
  const builder = new AxeBuilder({ page }).setLegacyMode().options({ resultTypes: ["violations"] });
  // These rules concern a web page, not a phone screen.
  const webRules = ["document-title", "scrollable-region-focusable"];
  const scan = isDark ? builder.withRules("color-contrast") : builder.disableRules(webRules);
  // Initials replace a photo and label nothing, but the label-in-name rule reads any visible text.
  const initialsStyle = isDark
    ? null
    : await page.addStyleTag({ content: "[data-testid=avatar-initials] { visibility: hidden }" });
  const { violations } = await scan.analyze();
  await initialsStyle?.evaluate((element) => element.parentNode?.removeChild(element));
  return violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .map(({ id, nodes }) => {
      const [node] = nodes;
      const element = node?.html.replace(/ (class|style)="[^"]*"/g, "").slice(0, 200);
      return `${id} (${nodes.length}): ${element} ${node?.failureSummary?.split("\n")[1]?.trim()}`;
    });
}

async function listConsoleWarnings(page: Page): Promise<string[]> {
  return (await page.consoleMessages())
    .filter((message) => ["warning", "error"].includes(message.type()))
    .map((message) => message.text().slice(0, 400))
    .filter((text) => !EXPECTED_LOG_PATTERN.test(text));
}

export const test = base.extend<Fixtures, { problems: Set<string> }>({
  // Reported once at the end of the run: a failed test would restart the browser.
  problems: [
    async ({}, use) => {
      const problems = new Set<string>();
      await use(problems);
      if (problems.size === 0) return;
      throw new Error(
        `Accessibility violations and console warnings:\n${[...problems].join("\n")}`,
      );
    },
    { scope: "worker" },
  ],

  capture: async ({ problems }, use, testInfo) => {
    const directory = path.join(OUTPUT_DIRECTORY, path.basename(testInfo.file).replace(/\..*/, ""));
    await mkdir(directory, { recursive: true });

    await use(async (page, name) => {
      for (const [variantName, variant] of parseVariants(process.env.SCREENSHOT_VARIANTS)) {
        await applyVariant(page, variant);
        const screenshot = await takeStableScreenshot(page);
        await writeFile(path.join(directory, `${name}-${variantName}.png`), screenshot);

        const shouldScan = !process.env.SCREENSHOT_NO_SCAN && /^(light|dark)$/.test(variantName);
        if (!shouldScan) continue;
        const violations = await findAccessibilityViolations(page, variantName === "dark");
        for (const violation of violations) problems.add(`${name}-${variantName}: ${violation}`);
      }
      await applyVariant(page, DEFAULT_VARIANT);
      for (const warning of await listConsoleWarnings(page)) problems.add(`console: ${warning}`);
    });
  },
});
