import { spawnSync } from "node:child_process";
import { expect, it, vi } from "vitest";
import { previewFile } from "../support/imports.ts";
import { startTestServer } from "../support/test-server.ts";

const server = await startTestServer();

/** The id of this process's reader, or 0 when it has none. */
function findReaderId() {
  return Number(spawnSync("pgrep", ["-P", String(process.pid), "-f", "tinypool"]).stdout);
}

function isRunning(processId) {
  return spawnSync("ps", ["-p", String(processId)]).status === 0;
}

it("the server survives the death of its idle reader, and starts another", async () => {
  const user = await server.createUser();
  await previewFile(user, ["Name", "Fig"]);
  const readerId = findReaderId();
  expect(readerId).toBeGreaterThan(0);

  process.kill(readerId, "SIGKILL");
  await vi.waitUntil(() => !isRunning(readerId), { timeout: 15_000 });

  expect((await previewFile(user, ["Name", "Ivy"])).geckos).toMatchObject([{ name: "Ivy" }]);
});
