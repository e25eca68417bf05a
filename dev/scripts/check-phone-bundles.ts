import { execFileSync } from "node:child_process";
import { readFileSync, statSync } from "node:fs";
import path from "node:path";

const OUTPUT_DIRECTORY = "dist";
const PLATFORMS = ["ios", "android"];
const HERMES_MAGIC_NUMBER = 0x1f1903c103bc1fc6n;

function checkBundle(platform: string, bundlePath: string): void {
  if (readFileSync(bundlePath).readBigUInt64LE(0) !== HERMES_MAGIC_NUMBER) {
    throw new Error(`${bundlePath} is not Hermes bytecode`);
  }

  const sourceMap: { sources: string[] } = JSON.parse(readFileSync(`${bundlePath}.map`, "utf8"));
  const sources = sourceMap.sources.map((source) =>
    source.replace(process.cwd(), "").replace(/^\//, ""),
  );
  // Guards the next check against a change in how the source map writes paths.
  if (!sources.includes("src/app/_layout.tsx")) {
    throw new Error(`${bundlePath}.map does not list src/app/_layout.tsx`);
  }
  const forbiddenSources = sources.filter((source) => /^(dev|e2e|server|test)\//.test(source));
  if (forbiddenSources.length > 0) {
    throw new Error(`The ${platform} bundle contains ${forbiddenSources.join(", ")}`);
  }

  const megabytes = (statSync(bundlePath).size / 1e6).toFixed(2);
  console.log(`${platform}: ${megabytes} MB of bytecode, ${sources.length} sources, none in dev/`);
}

const platformArguments = PLATFORMS.flatMap((platform) => ["--platform", platform]);
execFileSync(
  "expo",
  ["export", ...platformArguments, "--source-maps", "--output-dir", OUTPUT_DIRECTORY],
  { stdio: "inherit", env: { EXPO_PUBLIC_API_URL: "https://api.example.com", ...process.env } },
);

const metadata = JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, "metadata.json"), "utf8"));
for (const platform of PLATFORMS) {
  checkBundle(platform, path.join(OUTPUT_DIRECTORY, metadata.fileMetadata[platform].bundle));
}
