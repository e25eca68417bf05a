import { Directory, File, Paths } from "expo-file-system";

import { toImageSource } from "@/api/photo-source";
import { nativePhotoFiles } from "@/platform/native/photo-files";
import { createPhoto } from "@/testing/factories";

afterEach(() => jest.restoreAllMocks());

describe("after the documents directory has moved and the cache was purged", () => {
  /** Returns the stored name of a photo, and its file in the new directory. */
  async function saveAndMovePhoto() {
    const pickedFile = new File(Paths.cache, "picked.jpg");
    await pickedFile.write("content");
    const fileName = await nativePhotoFiles.saveFile("user", pickedFile.uri);

    const newDirectory = new Directory(Paths.document.parentDirectory, "updated-app");
    const movedFile = new File(newDirectory, "photos", fileName);
    movedFile.parentDirectory.create({ intermediates: true, idempotent: true });
    await new File(Paths.document, "photos", fileName).move(movedFile);
    jest.spyOn(Paths, "document", "get").mockReturnValue(newDirectory);
    for (const entry of Paths.cache.list()) entry.delete();
    return { fileName, movedFile };
  }

  it("a queued photo still shows", async () => {
    const { fileName } = await saveAndMovePhoto();

    expect(await new File(nativePhotoFiles.getFileUri(fileName)).text()).toBe("content");
  });

  it("a queued photo still uploads", async () => {
    const { fileName, movedFile } = await saveAndMovePhoto();
    const uploadSpy = jest.spyOn(File.prototype, "upload").mockResolvedValue({ status: 201 });

    await nativePhotoFiles.uploadFile({ fileName, url: "http://api.test/media" });

    expect(uploadSpy.mock.contexts.map(({ uri }) => uri)).toEqual([movedFile.uri]);
  });

  it("a queued photo is still deleted", async () => {
    const { fileName, movedFile } = await saveAndMovePhoto();

    nativePhotoFiles.deleteFile(fileName);

    expect(movedFile.exists).toBe(false);
  });
});

describe("the image cache key", () => {
  const getCacheKey = (key, signature) => {
    const urls = { medium: `http://api.test/media/${key}?signature=${signature}` };
    return toImageSource(createPhoto({ key, urls }), "medium").cacheKey;
  };

  it("survives a new signature, so the photo shows offline", () => {
    expect([getCacheKey("a", "old"), getCacheKey("a", "new")]).toEqual(["a-medium", "a-medium"]);
  });

  it("changes when a photo is replaced", () => {
    expect(getCacheKey("b", "old")).toBe("b-medium");
  });
});
