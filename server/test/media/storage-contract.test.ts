import { randomUUID } from "node:crypto";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { afterAll, describe, expect, it } from "vitest";
import { createDiskStorage } from "../../src/storage/disk-storage.ts";
import { createS3Storage } from "../../src/storage/s3-storage.ts";

const directory = await mkdtemp(path.join(tmpdir(), "crestkin-storage-"));
afterAll(() => rm(directory, { recursive: true }));

const { TEST_S3_URL } = process.env;
const storages = [
  { name: "disk", storage: createDiskStorage(directory) },
  ...(TEST_S3_URL ? [{ name: "S3", storage: createS3Storage(TEST_S3_URL, "us-east-1") }] : []),
];

describe.each(storages)("$name storage", ({ storage }) => {
  const content = Buffer.from([0xff, 0xd8, 0x00, 0x80]);

  it("reads back the bytes that were written", async () => {
    const name = `${randomUUID()}.jpg`;

    await storage.writeFile(name, content);

    expect(await storage.readFile(name)).toEqual(content);
  });

  it("replaces a file that is written again", async () => {
    const name = `${randomUUID()}.jpg`;
    await storage.writeFile(name, Buffer.from("earlier and longer"));

    await storage.writeFile(name, content);

    expect(await storage.readFile(name)).toEqual(content);
  });

  it("reads a deleted file as undefined", async () => {
    const name = `${randomUUID()}.jpg`;
    await storage.writeFile(name, content);

    await storage.deleteFile(name);

    expect(await storage.readFile(name)).toBeUndefined();
  });

  it("accepts the deletion of a missing file", async () => {
    await expect(storage.deleteFile(`${randomUUID()}.jpg`)).resolves.toBeUndefined();
  });
});
