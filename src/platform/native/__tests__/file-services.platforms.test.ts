import { getDocumentAsync } from "expo-document-picker";
import { File, Paths } from "expo-file-system";
import { printAsync } from "expo-print";
import { shareAsync } from "expo-sharing";
import { Platform, Share } from "react-native";

import { pickDocument } from "../document-picker";
import { nativePhotoFiles } from "../photo-files";
import { nativePrinting } from "../printing";
import { nativeSharing } from "../sharing";
import { deleteTemporaryFiles } from "../temporary-files";

jest.mock("expo-document-picker");
jest.mock("expo-print");
jest.mock("expo-sharing");

async function createCachedFile(name) {
  const file = new File(Paths.cache, name);
  await file.write("content");
  return file;
}

describe("photo files", () => {
  it("a saved photo leaves the cache and has a relative name", async () => {
    const { uri } = await createCachedFile("picked.jpg");

    const fileName = await nativePhotoFiles.saveFile("user-1", uri);

    expect(fileName).toMatch(/^user-1\/[\w-]+\.jpg$/);
    expect(new File(Paths.document, "photos", fileName).exists).toBe(true);
    expect(new File(uri).exists).toBe(false);
  });

  it("deleting one user's files keeps another's", async () => {
    const fileNames = [];
    for (const userId of ["user-1", "user-2"]) {
      fileNames.push(
        await nativePhotoFiles.saveFile(userId, (await createCachedFile("a.jpg")).uri),
      );
    }

    nativePhotoFiles.deleteUserFiles("user-1");

    const uris = fileNames.map(nativePhotoFiles.getFileUri);
    expect(uris.map((uri) => new File(uri).exists)).toEqual([false, true]);
  });

  it("the picker's copy of an original can be deleted", async () => {
    const { uri } = await createCachedFile("original.heic");

    nativePhotoFiles.deletePickedFile(uri);

    expect(new File(uri).exists).toBe(false);
  });

  it("deleting a missing file does nothing", () => {
    expect(() => nativePhotoFiles.deleteFile("user-1/missing.jpg")).not.toThrow();
  });

  it("an upload uses a foreground session and reports a fraction", async () => {
    const uploadSpy = jest.spyOn(File.prototype, "upload").mockResolvedValue({ status: 201 });
    const onProgress = jest.fn();

    await nativePhotoFiles.uploadFile({ fileName: "a.jpg", url: "http://api.test", onProgress });
    const [, options] = uploadSpy.mock.lastCall;
    options.onProgress({ bytesSent: 1, totalBytes: 4 });

    expect(options.sessionType).toBe("foreground");
    expect(onProgress).toHaveBeenCalledWith(0.25);
  });
});

describe("sharing", () => {
  it("a link goes in the field that the platform reads", async () => {
    const url = "https://crestkin.test/open/posts/1";

    jest.spyOn(Share, "share").mockResolvedValue({});

    await nativeSharing.shareLink({ url });

    expect(Share.share).toHaveBeenCalledWith(
      Platform.select({ ios: { url }, android: { message: url } }),
    );
  });

  it("a file name from a user's text stays inside the temporary directory", async () => {
    await nativeSharing.shareFile({ fileName: "../Ember.csv", mimeType: "text/csv", content: "a" });

    expect(shareAsync).toHaveBeenCalledWith(expect.stringMatching(/temporary\/\.\._Ember\.csv$/), {
      mimeType: "text/csv",
    });
  });

  it("a file name loses the characters that Android refuses in a URI", async () => {
    await nativeSharing.shareFile({ fileName: "A[1]^{2}.csv", mimeType: "text/csv", content: "a" });

    expect(shareAsync.mock.lastCall[0]).toMatch(/A_1___2_\.csv$/);
  });
});

it("closing the print dialog is not an error", async () => {
  printAsync.mockRejectedValue(Object.assign(new Error(), { code: "ERR_PRINT_INCOMPLETE" }));

  await expect(nativePrinting.printHtml({ html: "" })).resolves.toBeUndefined();
});

describe("the document picker", () => {
  async function pickCachedDocument() {
    const { uri } = await createCachedFile("copy.csv");
    getDocumentAsync.mockResolvedValue({ assets: [{ uri, name: "geckos.csv" }] });
    return { uri, document: await pickDocument(["text/csv"]) };
  }

  it("gives the file's name and content", async () => {
    const { document } = await pickCachedDocument();

    expect(document).toMatchObject({ name: "geckos.csv", byteCount: 7 });
    expect(new TextDecoder().decode(await document.readBytes())).toBe("content");
  });

  it("leaves no copy after the temporary files are deleted", async () => {
    const { uri, document } = await pickCachedDocument();

    deleteTemporaryFiles();

    expect(new File(uri).exists).toBe(false);
    await expect(document.readBytes()).rejects.toThrow();
  });

  it("gives null when the user cancels", async () => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await pickDocument(["text/csv"])).toBeNull();
  });
});
