import { spawnSync } from "node:child_process";
import { existsSync, readdirSync, statSync, utimesSync } from "node:fs";
import { createServer } from "node:http";
import path from "node:path";
import { parseArgs } from "node:util";
import sirv from "sirv";

import { apiPort, apiUrl, previewPort } from "./addresses";

const SOURCE_DIRECTORIES = ["src", "dev", "assets"];

const { values: options } = parseArgs({ options: { dev: { type: "boolean" } } });
const mode = options.dev ? "development" : "production";
// The bundle contains the API's address, so each port has its own export.
const outputDirectory = path.resolve("dev/.cache", `${mode}-${apiPort}`);
const indexPath = path.join(outputDirectory, "index.html");

function listSourcePaths(): string[] {
  const nestedPaths = SOURCE_DIRECTORIES.flatMap((directory) =>
    readdirSync(directory, { recursive: true, encoding: "utf8" })
      .filter((name) => !name.startsWith(".") && !name.includes("__tests__"))
      .map((name) => path.join(directory, name)),
  );
  const configPaths = readdirSync(".").filter((name) => /^(app\.|package-lock)/.test(name));
  return [...nestedPaths, ...configPaths];
}

function isExportCurrent(): boolean {
  if (!existsSync(indexPath)) return false;
  const exportedAtMs = statSync(indexPath).mtimeMs;
  return listSourcePaths().every((sourcePath) => statSync(sourcePath).mtimeMs < exportedAtMs);
}

function exportPreview(): void {
  const startedAt = new Date();
  const modeArguments = options.dev ? ["--dev"] : [];
  const { status } = spawnSync(
    "expo",
    [
      "export",
      "--platform",
      "web",
      "--no-minify",
      ...modeArguments,
      "--output-dir",
      outputDirectory,
    ],
    { cwd: "dev", stdio: "inherit", env: { ...process.env, EXPO_PUBLIC_API_URL: apiUrl } },
  );
  if (status !== 0) process.exit(1);
  // A file saved during the export must count as newer than it.
  utimesSync(indexPath, startedAt, startedAt);
}

if (!isExportCurrent()) exportPreview();
createServer(sirv(outputDirectory, { single: true, ignores: false, dotfiles: true })).listen(
  previewPort,
  "127.0.0.1",
);
