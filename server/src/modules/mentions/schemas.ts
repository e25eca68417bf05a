import { z } from "zod";

export const mentionSchema = z
  .object({
    handle: z.string().meta({ description: "As written, lower-cased." }),
    userId: z.uuid(),
  })
  .meta({ id: "Mention" });

export type Mention = z.output<typeof mentionSchema>;
