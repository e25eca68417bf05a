import { createReadStream } from "node:fs";
import { text } from "node:stream/consumers";
import sharp from "sharp";
import { rgbaToThumbHash } from "thumbhash";
import { ApiError } from "../../http/api-error.ts";
import { LIMITS } from "../../limits.ts";
import type { PhotoSize } from "./schemas.ts";

const LONG_EDGE_PIXELS = { small: 400, medium: 1080, large: LIMITS.photoLongEdgePixels };
const THUMBHASH_EDGE_PIXELS = 48;
const MAX_INPUT_PIXELS = 120_000_000;
const JPEG_QUALITY = 82;

// libvips also decodes SVG, TIFF and more. Only these three decoders ever see an upload.
sharp.block({ operation: ["VipsForeignLoad"] });
sharp.unblock({
  operation: ["VipsForeignLoadJpeg", "VipsForeignLoadPng", "VipsForeignLoadWebp"],
});
// No image is processed twice, so libvips's operation cache would only hold memory.
sharp.cache(false);
// More threads for one image would multiply its buffers.
sharp.concurrency(1);

export interface ProcessedImage {
  width: number;
  height: number;
  thumbhash: string;
  files: Record<PhotoSize, Uint8Array>;
}

function fitWithin(edgePixels: number) {
  return {
    width: edgePixels,
    height: edgePixels,
    fit: "inside",
    withoutEnlargement: true,
  } as const;
}

async function toDecodingError(filePath: string, error: unknown): Promise<ApiError> {
  const reason = error instanceof Error ? error.message : String(error);
  if (!reason.includes("unsupported image format")) {
    const detail = `Image cannot be decoded: ${reason.replaceAll(filePath, "upload")}`;
    return new ApiError("photo_unreadable", detail);
  }
  const fileType = await text(createReadStream(filePath, { start: 4, end: 11 }));
  const isHeic = /^ftyp(hei|hev|mif1)/.test(fileType);
  return new ApiError(
    "photo_format_unsupported",
    `${isHeic ? "HEIC" : "The file's format"} is not supported, expected JPEG, PNG or WebP`,
  );
}

/** sharp streams the pixels, so the decoded image is never held whole. It writes no metadata. */
function encodeJpeg(source: string | Buffer, size: PhotoSize) {
  return sharp(source, { autoOrient: true, limitInputPixels: MAX_INPUT_PIXELS, failOn: "error" })
    .resize(fitWithin(LONG_EDGE_PIXELS[size]))
    .flatten({ background: "#ffffff" })
    .toColourspace("srgb")
    .jpeg({ quality: JPEG_QUALITY })
    .toBuffer({ resolveWithObject: true });
}

async function calculateThumbhash(image: Buffer): Promise<string> {
  const { data: pixels, info } = await sharp(image)
    .resize(fitWithin(THUMBHASH_EDGE_PIXELS))
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return Buffer.from(rgbaToThumbHash(info.width, info.height, pixels)).toString("base64");
}

/** Upright sRGB JPEGs in three sizes. The upload, which can be far larger, is decoded once. */
export async function processImage(filePath: string): Promise<ProcessedImage> {
  const large = await encodeJpeg(filePath, "large").catch(async (error: unknown) => {
    throw await toDecodingError(filePath, error);
  });
  const medium = await encodeJpeg(large.data, "medium");
  const small = await encodeJpeg(medium.data, "small");
  return {
    width: large.info.width,
    height: large.info.height,
    thumbhash: await calculateThumbhash(small.data),
    files: { small: small.data, medium: medium.data, large: large.data },
  };
}
