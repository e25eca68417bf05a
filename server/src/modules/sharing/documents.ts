import QRCode from "qrcode";
import type { Context } from "../../context.ts";
import { readAsset } from "../../html/asset-routes.ts";
import { ApiError } from "../../http/api-error.ts";
import { getMediaFileName } from "../media/service.ts";
import { findOwnShareToken } from "./share-links.ts";
import { findSharedPedigree, type SharedPedigree } from "./shared-pedigree.ts";

/** Data URLs and CSS: a phone prints a document without waiting for anything remote. */
export interface PrintAssets {
  qrCodeUrl: string;
  iconUrl: string;
  photoUrl: string | undefined;
  fontStyles: string;
}

export type PrintablePedigree = SharedPedigree & { assets: PrintAssets };

function toDataUrl(mediaType: string, content: Buffer | string): string {
  return `data:${mediaType};base64,${Buffer.from(content).toString("base64")}`;
}

function toFontFace(family: string, font: Buffer): string {
  return `@font-face { font-family: "${family}"; font-weight: 700; src: url(${toDataUrl("font/woff2", font)}); }`;
}

async function loadPrintAssets(
  { storage }: Context,
  pedigree: SharedPedigree,
): Promise<PrintAssets> {
  const { coverPhoto } = pedigree.gecko;
  const [qrCode, icon, headingFont, numericFont, photo] = await Promise.all([
    QRCode.toString(pedigree.url, { type: "svg" }),
    readAsset("icon.svg"),
    readAsset("solway-700.woff2"),
    readAsset("space-mono-700.woff2"),
    coverPhoto ? storage.readFile(getMediaFileName(coverPhoto.key, "medium")) : undefined,
  ]);
  return {
    qrCodeUrl: toDataUrl("image/svg+xml", qrCode),
    iconUrl: toDataUrl("image/svg+xml", icon),
    photoUrl: photo && toDataUrl("image/jpeg", photo),
    fontStyles: toFontFace("Solway", headingFont) + toFontFace("Space Mono", numericFont),
  };
}

export async function getPrintablePedigree(
  context: Context,
  ownerId: string,
  geckoId: string,
): Promise<PrintablePedigree> {
  const token = await findOwnShareToken(context, ownerId, geckoId);
  const pedigree = token && (await findSharedPedigree(context, token));
  if (!pedigree) {
    throw new ApiError("share_link_required", `Gecko ${geckoId} has no working share link`);
  }
  return { ...pedigree, assets: await loadPrintAssets(context, pedigree) };
}
