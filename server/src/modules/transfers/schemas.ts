import { z } from "zod";
import { TRANSFER_STATES } from "../../db/schema/lineage.ts";
import { idSchema, timestampSchema } from "../../http/schemas.ts";
import { requestedGeckoSchema } from "../lineage/requests.ts";
import { handleSchema, userSummarySchema } from "../users/schemas.ts";

export const newTransferSchema = z.object({
  id: idSchema,
  geckoId: idSchema,
  handle: handleSchema,
});

export type NewTransfer = z.output<typeof newTransferSchema>;

export const transferSchema = z
  .object({ id: z.uuid(), geckoId: z.uuid(), state: z.enum(TRANSFER_STATES) })
  .meta({ id: "Transfer" });

export type Transfer = z.output<typeof transferSchema>;

export const transferRequestSchema = z
  .object({
    id: z.uuid(),
    gecko: requestedGeckoSchema,
    sender: userSummarySchema,
    proposedIdCode: z
      .string()
      .nullable()
      .meta({ description: "The code it will get, when the recipient already uses its own." }),
    createdAt: timestampSchema,
  })
  .meta({ id: "TransferRequest" });

const visibleUserSchema = z
  .union([userSummarySchema, z.null()])
  .meta({ description: "Null for a keeper whom the caller may not see." });

export const ownershipSchema = z
  .object({
    periods: z
      .array(z.object({ owner: visibleUserSchema, startedAt: timestampSchema }))
      .meta({ description: "From the keeper who registered the gecko to its owner today." }),
    pendingTransfer: z
      .object({ id: z.uuid(), recipient: visibleUserSchema, createdAt: timestampSchema })
      .nullable()
      .meta({ description: "Always null for anyone but the owner." }),
  })
  .meta({ id: "Ownership" });

export type Ownership = z.output<typeof ownershipSchema>;
