import { fork, spawnSync } from "node:child_process";
import { once } from "node:events";
import { existsSync } from "node:fs";
import { mkdtemp, readFile, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { beforeEach, expect, it, onTestFinished, vi } from "vitest";
import { createChildRunner } from "../../src/child-process/child-runner.ts";

const runTask = createChildRunner(new URL("../support/faulty-task", import.meta.url), {
  concurrentTasksPerWorker: 2,
});
let markerPath;

beforeEach(async () => {
  const directory = await mkdtemp(path.join(tmpdir(), "crestkin-test-"));
  markerPath = path.join(directory, "marker");
  return () => rm(directory, { recursive: true });
});

it("runs a task again after its child exits", async () => {
  await expect(runTask({ fault: "exit", markerPath })).resolves.toBe("done");
});

it("runs the tasks that were queued when the child exited", async () => {
  const tasks = [{ fault: "exit", markerPath }, {}, {}, {}];

  const results = await Promise.allSettled(tasks.map((task) => runTask(task)));

  expect(results.slice(1)).toEqual(Array(3).fill({ status: "fulfilled", value: "done" }));
});

it("replaces a child that has not answered within a minute", async () => {
  vi.useFakeTimers({ toFake: ["setTimeout", "clearTimeout"] });
  onTestFinished(() => void vi.useRealTimers());
  const output = runTask({ fault: "hang", markerPath });
  await vi.waitUntil(() => existsSync(markerPath), { timeout: 15_000 });

  vi.advanceTimersByTime(60_000);

  await expect(output).resolves.toBe("done");
});

it("rejects a task whose child cannot start", async () => {
  const runUnloadableTask = createChildRunner(
    new URL("../support/unloadable-task", import.meta.url),
    {},
  );

  await expect(runUnloadableTask({})).rejects.toThrow("exited unexpectedly");
});

it("ends a hung child when its parent exits", async () => {
  await once(fork(new URL("../support/exiting-parent.ts", import.meta.url), [markerPath]), "exit");

  const childId = await readFile(markerPath, "utf8");
  const getChildState = () =>
    String(spawnSync("ps", ["-o", "state=", "-p", childId]).stdout).trim();
  // Z is a process that has ended and is not yet reaped.
  await expect.poll(getChildState, { timeout: 15_000 }).toMatch(/^Z?$/);
});
