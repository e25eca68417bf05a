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
  operation: ["VipsForeignLoadJpegBuffer", "VipsForeignLoadPngBuffer", "VipsForeignLoadWebpBuffer"],
});
// No image is processed twice, so libvips's operation cache would only hold memory.
sharp.cache(false);

export interface ProcessedImage {
  width: number;
  height: number;
  thumbhash: string;
  files: Record<PhotoSize, Buffer>;
}

function fitWithin(edgePixels: number) {
  return {
    width: edgePixels,
    height: edgePixels,
    fit: "inside",
    withoutEnlargement: true,
  } as const;
}

function toDecodingError(upload: Buffer, error: unknown): ApiError {
  const reason = error instanceof Error ? error.message : String(error);
  if (!reason.includes("unsupported image format")) {
    return new ApiError("photo_unreadable", `Image cannot be decoded: ${reason}`);
  }
  const isHeic = /^ftyp(hei|hev|mif1)/.test(upload.toString("latin1", 4, 12));
  return new ApiError(
    "photo_format_unsupported",
    `${isHeic ? "HEIC" : "The file's format"} is not supported, expected JPEG, PNG or WebP`,
  );
}

/** sharp streams the pixels, so the decoded image is never held whole. It writes no metadata. */
async function encodeJpeg(upload: Buffer, size: PhotoSize) {
  try {
    return await sharp(upload, {
      autoOrient: true,
      limitInputPixels: MAX_INPUT_PIXELS,
      failOn: "error",
    })
      .resize(fitWithin(LONG_EDGE_PIXELS[size]))
      .flatten({ background: "#ffffff" })
      .toColourspace("srgb")
      .jpeg({ quality: JPEG_QUALITY })
      .toBuffer({ resolveWithObject: true });
  } catch (error) {
    throw toDecodingError(upload, error);
  }
}

async function calculateThumbhash(image: Buffer): Promise<string> {
  const { data: pixels, info } = await sharp(image)
    .resize(fitWithin(THUMBHASH_EDGE_PIXELS))
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return Buffer.from(rgbaToThumbHash(info.width, info.height, pixels)).toString("base64");
}

/** Upright sRGB JPEGs in three sizes. */
export async function processImage(upload: Buffer): Promise<ProcessedImage> {
  const large = await encodeJpeg(upload, "large");
  const medium = await encodeJpeg(upload, "medium");
  const small = await encodeJpeg(upload, "small");
  return {
    width: large.info.width,
    height: large.info.height,
    thumbhash: await calculateThumbhash(small.data),
    files: { small: small.data, medium: medium.data, large: large.data },
  };
}
