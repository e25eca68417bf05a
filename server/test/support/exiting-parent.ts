// Exits while its child is hung. Takes the `markerPath` of faulty-task.ts.
import { statSync } from "node:fs";
import { createChildRunner } from "../../src/child-process/child-runner.ts";

const markerPath = process.argv[2];
void createChildRunner(new URL("faulty-task", import.meta.url), {})({ fault: "hang", markerPath });
setInterval(() => statSync(markerPath, { throwIfNoEntry: false })?.size && process.exit(), 20);
