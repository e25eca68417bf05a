// A server and job worker in a process of its own. Takes its settings as JSON and sends its URL.
import { startWorker } from "../../src/jobs/worker.ts";
import { startApp } from "./start-app.ts";
import { createTestClock } from "./test-clock.ts";

const app = await startApp({ settings: JSON.parse(process.argv[2]), clock: createTestClock() });
await startWorker(app.context);
process.on("disconnect", () => process.exit());
process.send(app.url);
