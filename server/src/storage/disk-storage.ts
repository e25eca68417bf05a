import { randomUUID } from "node:crypto";
import { mkdir, readFile, rename, rm, writeFile } from "node:fs/promises";
import path from "node:path";
import type { MediaStorage } from "./media-storage.ts";

function isMissingFileError(error: unknown): boolean {
  return error instanceof Error && "code" in error && error.code === "ENOENT";
}

export function createDiskStorage(directory: string): MediaStorage {
  // Subdirectories by name prefix keep each directory small.
  const getFilePath = (name: string) => path.join(directory, name.slice(0, 2), name);

  return {
    async writeFile(name, content) {
      const filePath = getFilePath(name);
      const temporaryPath = `${filePath}.${randomUUID()}.tmp`;
      await mkdir(path.dirname(filePath), { recursive: true });
      await writeFile(temporaryPath, content, { flush: true });
      await rename(temporaryPath, filePath);
    },
    async readFile(name) {
      try {
        return await readFile(getFilePath(name));
      } catch (error) {
        if (isMissingFileError(error)) return undefined;
        throw error;
      }
    },
    deleteFile: (name) => rm(getFilePath(name), { force: true }),
  };
}
