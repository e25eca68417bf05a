/** A picked, resized JPEG on this device. It can be stored in drafts and queued operations. */
export type LocalPhoto = {
  /** The media id, which makes its upload idempotent. */
  id: string;
  fileName: string;
  width: number;
  height: number;
};
