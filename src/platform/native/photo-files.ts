import { randomUUID } from "expo-crypto";
import { Directory, File, Paths, UploadType } from "expo-file-system";

import type { PhotoFileService } from "../platform-services";

const PHOTO_DIRECTORY = "photos";

const getFile = (fileName: string) => new File(Paths.document, PHOTO_DIRECTORY, fileName);
const getUserDirectory = (userId: string) => new Directory(Paths.document, PHOTO_DIRECTORY, userId);

function deleteIfExists(entry: File | Directory) {
  if (entry.exists) entry.delete();
}

export const nativePhotoFiles: PhotoFileService = {
  async saveFile(userId, sourceUri) {
    const fileName = `${userId}/${randomUUID()}.jpg`;
    getUserDirectory(userId).create({ intermediates: true, idempotent: true });
    await new File(sourceUri).move(getFile(fileName));
    return fileName;
  },

  getFileUri: (fileName) => getFile(fileName).uri,

  getByteCount: async (uri) => new File(uri).size,

  deletePickedFile(uri) {
    // For an unknown media type, Android's picker returns the gallery's own content:// URI.
    if (uri.startsWith("file:")) deleteIfExists(new File(uri));
  },

  deleteFile: (fileName) => deleteIfExists(getFile(fileName)),

  deleteUserFiles: (userId) => deleteIfExists(getUserDirectory(userId)),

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
