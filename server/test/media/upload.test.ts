import { randomUUID } from "node:crypto";
import sharp from "sharp";
import { describe, expect, it } from "vitest";
import { createImage } from "../support/images.ts";
import { startTestServer } from "../support/test-server.ts";

const server = await startTestServer();

async function uploadFile(file) {
  const user = await server.createUser();
  return user.postFile(`/media?id=${randomUUID()}`, file);
}

async function readStoredImage(response, size = "large") {
  return sharp(await server.context.storage.readFile(`${response.body.key}-${size}.jpg`));
}

describe("POST /media", () => {
  it.each(["jpeg", "png", "webp"])("stores a %s as JPEG", async (format) => {
    const response = await uploadFile(await createImage().toFormat(format).toBuffer());

    expect((await (await readStoredImage(response)).metadata()).format).toBe("jpeg");
  });

  it("turns a 4032×3024 photo with orientation 6 upright, at 1536×2048", async () => {
    const file = await createImage(4032, 3024).withMetadata({ orientation: 6 }).jpeg().toBuffer();

    const response = await uploadFile(file);

    expect(response.body).toMatchObject({ width: 1536, height: 2048 });
  });

  it.each([
    ["small", 400],
    ["medium", 1080],
    ["large", 1200],
  ])("stores the %s size of a 1200 px photo at %i px", async (size, expectedWidth) => {
    const response = await uploadFile(await createImage(1200, 600).jpeg().toBuffer());

    expect((await (await readStoredImage(response, size)).metadata()).width).toBe(expectedWidth);
  });

  it.each(["small", "medium", "large"])("keeps no GPS tags in the %s size", async (size) => {
    const exif = { IFD3: { GPSLatitudeRef: "N", GPSLatitude: "52/1 5/1 0/1" } };

    const response = await uploadFile(await createImage(800, 600).withExif(exif).jpeg().toBuffer());

    expect((await (await readStoredImage(response, size)).metadata()).exif).toBeUndefined();
  });

  it("puts white behind transparency", async () => {
    const response = await uploadFile(await createImage(8, 8, "#00000000").png().toBuffer());

    const pixels = await (await readStoredImage(response)).raw().toBuffer();
    expect([...pixels.subarray(0, 3)]).toEqual([255, 255, 255]);
  });

  it.each(["cmyk", "b-w", "rgb16"])("converts %s to sRGB", async (colourspace) => {
    const image = createImage().toColourspace(colourspace);
    const file = await (colourspace === "rgb16" ? image.png() : image.jpeg()).toBuffer();

    const response = await uploadFile(file);

    expect((await (await readStoredImage(response)).metadata()).space).toBe("srgb");
  });

  it("refuses SVG", async () => {
    const file = Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>');

    const response = await uploadFile(file);

    expect(response.status).toBe(415);
  });

  it("names HEIC when refusing it", async () => {
    const response = await uploadFile(Buffer.from("\0\0\0\x18ftypheic\0\0\0\0mif1heic", "latin1"));

    expect(response.body).toMatchObject({ status: 415, detail: expect.stringContaining("HEIC") });
  });

  it("refuses a truncated JPEG", async () => {
    const file = await createImage(800, 600).jpeg().toBuffer();

    const response = await uploadFile(file.subarray(0, file.length / 2));

    expect(response.body.code).toBe("photo_unreadable");
  });

  it("refuses a file over 15 MB", async () => {
    const response = await uploadFile(Buffer.alloc(15 * 1024 * 1024 + 1));

    expect(response.body.code).toBe("body_too_large");
  });

  it("refuses a suspended user", async () => {
    const user = await server.createUser({ status: "suspended" });

    const response = await user.postFile(
      `/media?id=${randomUUID()}`,
      await createImage().png().toBuffer(),
    );

    expect(response.body.code).toBe("account_suspended");
  });

  it("answers its owner's replay with the original photo", async () => {
    const user = await server.createUser();
    const key = await user.uploadPhoto();

    const response = await user.postFile(
      `/media?id=${key}`,
      await createImage(9, 9).png().toBuffer(),
    );

    expect(response.body).toMatchObject({ key, width: 40, height: 30 });
  });

  it("keeps the original file when another user reuses the key", async () => {
    const [owner, otherUser] = [await server.createUser(), await server.createUser()];
    const key = await owner.uploadPhoto();

    await otherUser
      .postFile(`/media?id=${key}`, await createImage(9, 9).png().toBuffer())
      .expect(409);

    expect((await (await readStoredImage({ body: { key } })).metadata()).width).toBe(40);
  });
});
