import { randomUUID } from "node:crypto";
import { rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import type { Request } from "express";
import { ApiError } from "./api-error.ts";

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
  const filePath = path.join(tmpdir(), `crestkin-upload-${randomUUID()}`);
  try {
    await writeFile(filePath, readChunks(request, maxBytes), { flag: "wx", mode: 0o600 });
    return await action(filePath);
  } finally {
    await rm(filePath, { force: true });
  }
}
