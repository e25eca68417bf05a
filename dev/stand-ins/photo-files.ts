import type { PhotoFileService, UploadRequest, UploadResponse } from "@/platform/platform-services";

const CACHE_NAME = "photos";

const objectUrls = new Map<string, string>();

const getFileUri = (fileName: string) => objectUrls.get(fileName) ?? "";
const readBlob = async (uri: string) => (await fetch(uri)).blob();

/** Object URLs end with the page, so the stored files get new ones on each load. */
export async function restorePhotoFiles(): Promise<void> {
  const cache = await caches.open(CACHE_NAME);
  for (const request of await cache.keys()) {
    const response = await cache.match(request);
    const fileName = new URL(request.url).pathname.slice(1);
    if (response) objectUrls.set(fileName, URL.createObjectURL(await response.blob()));
  }
}

function deleteFile(fileName: string) {
  objectUrls.delete(fileName);
  void caches.open(CACHE_NAME).then((cache) => cache.delete(`/${fileName}`));
}

async function uploadFile(upload: UploadRequest): Promise<UploadResponse> {
  const blob = await readBlob(getFileUri(upload.fileName));
  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    request.open("POST", upload.url);
    Object.entries(upload.headers).forEach(([name, value]) =>
      request.setRequestHeader(name, value),
    );
    request.upload.onprogress = ({ loaded, total }) => upload.onProgress?.(loaded / total);
    request.onload = () => resolve({ status: request.status, body: request.response, headers: {} });
    request.onerror = request.onabort = () => reject(new Error(`POST ${upload.url} failed`));
    upload.signal?.addEventListener("abort", () => request.abort());
    request.send(blob);
  });
}

export const previewPhotoFiles: PhotoFileService = {
  async saveFile(userId, sourceUri) {
    const fileName = `${userId}/${crypto.randomUUID()}.jpg`;
    const blob = await readBlob(sourceUri);
    await (await caches.open(CACHE_NAME)).put(`/${fileName}`, new Response(blob));
    objectUrls.set(fileName, URL.createObjectURL(blob));
    return fileName;
  },
  getFileUri,
  getByteCount: async (uri) => (await readBlob(uri)).size,
  deletePickedFile: (uri) => URL.revokeObjectURL(uri),
  deleteFile,
  deleteUserFiles: (userId) =>
    [...objectUrls.keys()].filter((name) => name.startsWith(`${userId}/`)).forEach(deleteFile),
  uploadFile,
};
