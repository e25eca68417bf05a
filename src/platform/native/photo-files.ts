import { randomUUID } from "expo-crypto";
import { Directory, File, Paths, UploadType } from "expo-file-system";

import type { PhotoFileService } from "../platform-services";

const PHOTO_DIRECTORY = "photos";

const getFile = (fileName: string) => new File(Paths.document, PHOTO_DIRECTORY, fileName);
const getUserDirectory = (userId: string) => new Directory(Paths.document, PHOTO_DIRECTORY, userId);

export const nativePhotoFiles: PhotoFileService = {
  async saveFile(userId, sourceUri) {
    const fileName = `${userId}/${randomUUID()}.jpg`;
    getUserDirectory(userId).create({ intermediates: true, idempotent: true });
    await new File(sourceUri).move(getFile(fileName));
    return fileName;
  },

  getFileUri: (fileName) => getFile(fileName).uri,

  getByteCount: async (uri) => new File(uri).size,

  deleteFile(fileName) {
    const file = getFile(fileName);
    if (file.exists) file.delete();
  },

  deleteUserFiles(userId) {
    const directory = getUserDirectory(userId);
    if (directory.exists) directory.delete();
  },

  uploadFile: ({ fileName, url, headers, signal, onProgress }) =>
    getFile(fileName).upload(url, {
      httpMethod: "POST",
      uploadType: UploadType.BINARY_CONTENT,
      // A background session waits for connectivity instead of failing, which would stall the queue.
      sessionType: "foreground",
      headers,
      signal,
      onProgress: ({ bytesSent, totalBytes }) => {
        if (totalBytes > 0) onProgress?.(bytesSent / totalBytes);
      },
    }),
};
