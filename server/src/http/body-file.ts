import { randomUUID } from "node:crypto";
import { statSync } from "node:fs";
import { readdir, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import type { Request } from "express";
import { ApiError } from "./api-error.ts";

const FILE_NAME_PREFIX = "crestkin-upload-";
/** Far longer than any request lasts. */
const STALE_FILE_AGE_MS = 60 * 60 * 1000;

function assertByteCount(byteCount: number, maxBytes: number): void {
  if (byteCount <= maxBytes) return;
  throw new ApiError("body_too_large", `Request body is over ${maxBytes} bytes`, {
    values: { maxBytes },
  });
}

async function* readChunks(request: Request, maxBytes: number): AsyncGenerator<Buffer> {
  // The connection must outlive a refusal, to carry the response.
  const chunks: AsyncIterable<Buffer> = request.iterator({ destroyOnReturn: false });
  let byteCount = 0;
  try {
    for await (const chunk of chunks) {
      byteCount += chunk.length;
      assertByteCount(byteCount, maxBytes);
      yield chunk;
    }
  } catch (error) {
    throw error instanceof ApiError
      ? error
      : new ApiError("malformed_request", "Request body ended early");
  } finally {
    request.resume();
  }
}

/**
 * Streams the raw body to a temporary file, which exists while `action` runs. Uploads that wait for
 * their turn then hold no memory.
 */
export async function runWithBodyFile<Result>(
  request: Request,
  maxBytes: number,
  action: (filePath: string) => Promise<Result>,
): Promise<Result> {
  assertByteCount(Number(request.get("Content-Length") ?? 0), maxBytes);
  const filePath = path.join(tmpdir(), FILE_NAME_PREFIX + randomUUID());
  try {
    await writeFile(filePath, readChunks(request, maxBytes), { flag: "wx", mode: 0o600 });
    return await action(filePath);
  } finally {
    await rm(filePath, { force: true });
  }
}

/** Deletes the files that a killed process left. A photo there still has its GPS metadata. */
export async function deleteStaleBodyFiles(): Promise<void> {
  const fileNames = (await readdir(tmpdir())).filter((name) => name.startsWith(FILE_NAME_PREFIX));
  for (const fileName of fileNames) {
    const filePath = path.join(tmpdir(), fileName);
    const stats = statSync(filePath, { throwIfNoEntry: false });
    if (stats && Date.now() - stats.mtimeMs > STALE_FILE_AGE_MS)
      await rm(filePath, { force: true });
  }
}
