import { randomUUID } from "node:crypto";
import { mkdtemp, readdir, rm, utimes, writeFile } from "node:fs/promises";
import { request } from "node:http";
import { tmpdir } from "node:os";
import path from "node:path";
import { once } from "node:events";
import { json } from "node:stream/consumers";
import { beforeEach, expect, it, onTestFinished, vi } from "vitest";
import { deleteAbandonedUploadsJob } from "../../src/modules/media/jobs.ts";
import { startTestServer } from "../support/test-server.ts";

const server = await startTestServer();
let user;
let temporaryDirectory;

beforeEach(async () => {
  user = await server.createUser();
  temporaryDirectory = await mkdtemp(path.join(tmpdir(), "crestkin-test-"));
  vi.stubEnv("TMPDIR", temporaryDirectory);
  return () => {
    vi.unstubAllEnvs();
    return rm(temporaryDirectory, { recursive: true });
  };
});

/** Without a Content-Length, the body is sent in chunks. */
function startUpload(headers = {}) {
  const upload = request(`${server.url}/media?id=${randomUUID()}`, {
    method: "POST",
    headers: { Authorization: `Bearer ${user.token}`, ...headers },
  });
  upload.on("error", () => {});
  onTestFinished(() => void upload.destroy());
  return upload;
}

async function readProblem(upload) {
  const [response] = await once(upload, "response");
  return json(response);
}

function waitForFileCount(expectedCount) {
  return expect
    .poll(() => readdir(temporaryDirectory), { timeout: 15_000 })
    .toHaveLength(expectedCount);
}

it("refuses a declared length over the limit before the body arrives", async () => {
  const upload = startUpload({ "Content-Length": 15 * 1024 * 1024 + 1 });

  upload.flushHeaders();

  expect(await readProblem(upload)).toMatchObject({ code: "body_too_large" });
});

it("refuses a chunked body once it passes the limit", async () => {
  const upload = startUpload();

  upload.write(Buffer.alloc(15 * 1024 * 1024 + 1));

  expect(await readProblem(upload)).toMatchObject({ values: { maxBytes: 15 * 1024 * 1024 } });
});

it("deletes the file of a stored upload", async () => {
  await user.uploadPhoto();

  expect(await readdir(temporaryDirectory)).toEqual([]);
});

it("deletes the file of a refused upload", async () => {
  await user.postFile(`/media?id=${randomUUID()}`, Buffer.from("not a photo")).expect(415);

  expect(await readdir(temporaryDirectory)).toEqual([]);
});

it("deletes the file of an upload whose client disconnects", async () => {
  const upload = startUpload();
  upload.write("first chunk");
  await waitForFileCount(1);

  upload.destroy();

  await waitForFileCount(0);
});

it.each([
  { fileName: "crestkin-upload-stale", ageMinutes: 61, expectedCount: 0 },
  { fileName: "crestkin-upload-running", ageMinutes: 5, expectedCount: 1 },
  { fileName: "unrelated", ageMinutes: 61, expectedCount: 1 },
])(
  "leaves $expectedCount of $fileName, $ageMinutes minutes old, after the daily job",
  async ({ fileName, ageMinutes, expectedCount }) => {
    const filePath = path.join(temporaryDirectory, fileName);
    const modifiedAt = new Date(Date.now() - ageMinutes * 60_000);
    await writeFile(filePath, "");
    await utimes(filePath, modifiedAt, modifiedAt);

    await deleteAbandonedUploadsJob.run(server.context);

    expect(await readdir(temporaryDirectory)).toHaveLength(expectedCount);
  },
);
