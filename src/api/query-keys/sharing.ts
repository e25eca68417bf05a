import { geckoKeys } from "./geckos";

export const sharingKeys = {
  /** Under `geckoKeys.all`, because going private or a transfer revokes the link. */
  link: (geckoId: string) => [...geckoKeys.all, "share-link", geckoId] as const,
};
