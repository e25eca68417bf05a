import { sql, type SQL, type SQLWrapper } from "drizzle-orm";
import type { Context } from "../../context.ts";
import type { ReportSnapshot } from "../../db/schema/moderation.ts";
import { selectPhotos } from "../media/queries.ts";
import type { UploadedMedia } from "../media/schemas.ts";
import { toPhoto } from "../media/signed-urls.ts";
import type { Evidence } from "./schemas.ts";

export type EvidenceRow = ReportSnapshot & { photos: UploadedMedia[] };

/** Null when the report is missing or its evidence has been erased. */
export function selectEvidence(
  report: Record<"snapshot" | "photoKeys", SQLWrapper>,
): SQL<EvidenceRow | null> {
  return sql`(${report.snapshot} || jsonb_build_object('photos', ${selectPhotos(report.photoKeys)}))`;
}

export function toEvidence(context: Context, row: EvidenceRow): Evidence {
  return { ...row, photos: row.photos.map((photo) => toPhoto(context, photo)) };
}
