// A task for createChildRunner. It has its `fault` once, and writes its process id to `markerPath`.
import { existsSync, writeFileSync } from "node:fs";

export default function runTask({ fault, markerPath }) {
  if (!fault || existsSync(markerPath)) return { output: "done" };
  writeFileSync(markerPath, String(process.pid));
  if (fault === "hang") Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0);
  process.exit(1);
}
