import path from "node:path";
import { processImage, type ProcessedImage } from "../../src/modules/media/image-processing.ts";

export const ILLUSTRATED_MORPHS = [
  "axanthic",
  "cappuccino",
  "dark-extreme-harlequin",
  "halloween-harlequin",
  "lavender-pinstripe",
  "lilly-white",
  "olive-flame",
  "orange-tiger",
  "red-dalmatian",
  "red-harlequin",
  "tricolor-pinstripe",
  "yellow-dalmatian",
] as const;

export const ILLUSTRATION_VIEWS = ["portrait", "leaf", "branch"] as const;

export type IllustratedMorph = (typeof ILLUSTRATED_MORPHS)[number];
export type Illustration = `${IllustratedMorph}-${(typeof ILLUSTRATION_VIEWS)[number]}`;

const processedImages = new Map<Illustration, Promise<ProcessedImage>>();

/** Each illustration is encoded once, however many keepers use it. */
export function loadIllustration(illustration: Illustration): Promise<ProcessedImage> {
  const image =
    processedImages.get(illustration) ??
    processImage(path.join(import.meta.dirname, "illustrations", `${illustration}.jpg`));
  processedImages.set(illustration, image);
  return image;
}
