import { spawnSync } from "node:child_process";
import { expect, it, vi } from "vitest";
import { previewFile } from "../support/imports.ts";
import { startTestServer } from "../support/test-server.ts";

const server = await startTestServer();

function listChildIds() {
  const { stdout } = spawnSync("pgrep", ["-P", String(process.pid), "-f", "tinypool"]);
  return String(stdout).split("\n").filter(Boolean).map(Number);
}

function isRunning(processId) {
  return spawnSync("ps", ["-p", String(processId)]).status === 0;
}

async function killChildren() {
  const childIds = listChildIds();
  expect(childIds).not.toEqual([]);
  for (const childId of childIds) process.kill(childId, "SIGKILL");
  await vi.waitUntil(() => !childIds.some(isRunning), { timeout: 15_000 });
}

it("starts another spreadsheet reader after an idle one was killed", async () => {
  const user = await server.createUser();
  await previewFile(user, ["Name", "Fig"]);

  await killChildren();

  expect((await previewFile(user, ["Name", "Ivy"])).geckos).toMatchObject([{ name: "Ivy" }]);
});

it("starts another photo encoder after an idle one was killed", async () => {
  const user = await server.createUser();
  await user.uploadPhoto();

  await killChildren();

  await expect(user.uploadPhoto()).resolves.toBeTypeOf("string");
});
