import sharp from "sharp";

/** A sharp pipeline for a plain image; the caller picks the format. */
export function createImage(width = 40, height = 30, background = "#d2641f") {
  return sharp({ create: { width, height, channels: 4, background } });
}
