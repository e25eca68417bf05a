import { z } from "zod";

export const PHOTO_SIZES = ["small", "medium", "large"] as const;
export type PhotoSize = (typeof PHOTO_SIZES)[number];

export const signedQuerySchema = z.object({
  expires: z.coerce.number().int(),
  signature: z.string(),
});

export const uploadedMediaSchema = z
  .object({
    key: z.uuid(),
    width: z.int(),
    height: z.int(),
    thumbhash: z.string().meta({ description: "A ThumbHash, in base64." }),
  })
  .meta({ id: "UploadedMedia" });

export type UploadedMedia = z.output<typeof uploadedMediaSchema>;

export const photoSchema = z
  .object({
    ...uploadedMediaSchema.shape,
    urls: z
      .object({ small: z.string(), medium: z.string(), large: z.string() })
      .meta({ description: "Signed URLs of JPEGs with a long edge of 400, 1080 and 2048 px." }),
  })
  .meta({ id: "Photo" });

export type Photo = z.output<typeof photoSchema>;
