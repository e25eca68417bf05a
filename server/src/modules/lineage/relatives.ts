import { sql, type SQL, type SQLWrapper } from "drizzle-orm";
import { alias } from "drizzle-orm/pg-core";
import type { Context } from "../../context.ts";
import { geckos, type GeckoRow } from "../../db/schema/geckos.ts";
import { users } from "../../db/schema/users.ts";
import { selectSubquery } from "../../db/sql.ts";
import { selectPhoto } from "../media/queries.ts";
import type { UploadedMedia } from "../media/schemas.ts";
import { toOptionalPhoto } from "../media/signed-urls.ts";
import type { SqlViewer } from "../visibility/viewer.ts";
import { canSeeUser, isNotHiddenFrom } from "../visibility/visibility.ts";
import type { Relative } from "./schemas.ts";

type DetailField = "id" | "name" | "idCode" | "sex" | "hatchDate" | "hatchApprox" | "morph";

export interface RelativeRow extends Pick<GeckoRow, DetailField | "traits" | "breederName"> {
  kind: Relative["kind"];
  /** False when the viewer may not follow the pedigree through this gecko. */
  isExpandable: boolean;
  coverPhoto: UploadedMedia | null;
  owner: { id: string; handle: string };
}

const relative = alias(geckos, "relative");
const owner = alias(users, "relative_owner");
const relativeWithOwner = sql`${geckos} as ${relative}
  left join ${users} as ${owner} on ${owner.id} = ${relative.ownerId}`;
const hasNoOwner = sql`(${owner.id} is null or ${owner.status} = 'deleted')`;

/** Unlike `canSeeGecko`, this also judges external, removed and anonymised ancestors. */
function isExpandable(viewer: SqlViewer): SQL {
  return sql`((${relative.visibility} = 'public' or ${owner.id} = ${viewer.viewerId})
    and ${isNotHiddenFrom(viewer, relative.hidden, owner.id)}
    and (${hasNoOwner} or ${canSeeUser(viewer, owner)})) is true`;
}

function getKind(viewer: SqlViewer): SQL {
  return sql`case
    when ${relative.deletedAt} is not null or ${hasNoOwner} then 'removed'
    when not (${isExpandable(viewer)}) then 'private'
    when ${relative.isExternal} then 'external'
    else 'gecko' end`;
}

/** A select field with the gecko `geckoId`. It holds private data until `toRelative` maps it. */
export function selectRelative(viewer: SqlViewer, geckoId: SQLWrapper): SQL<RelativeRow> {
  return selectSubquery(sql`select json_build_object(
      'kind', ${getKind(viewer)}, 'isExpandable', ${isExpandable(viewer)},
      'id', ${relative.id}, 'name', ${relative.name}, 'idCode', ${relative.idCode},
      'sex', ${relative.sex}, 'hatchDate', ${relative.hatchDate},
      'hatchApprox', ${relative.hatchApprox}, 'morph', ${relative.morph},
      'traits', ${relative.traits}, 'breederName', ${relative.breederName},
      'coverPhoto', ${selectPhoto(sql`${relative.photoKeys}[1]`)},
      'owner', json_build_object('id', ${owner.id}, 'handle', ${owner.handle}))
    from ${relativeWithOwner} where ${relative.id} = ${geckoId}`);
}

/** A select field with `geckoId`, or null when that gecko is private to the viewer or removed. */
export function selectVisibleRelativeId(
  viewer: SqlViewer,
  geckoId: SQLWrapper,
): SQL<string | null> {
  return selectSubquery(sql`select ${relative.id} from ${relativeWithOwner}
    where ${relative.id} = ${geckoId} and ${getKind(viewer)} in ('gecko', 'external')`);
}

export function isNamedRelative({ kind }: Pick<RelativeRow, "kind">): boolean {
  return kind === "gecko" || kind === "external";
}

/** The only way from a pedigree row to a response: private and removed geckos lose every field. */
export function toRelative(context: Context, row: RelativeRow): Relative {
  const { kind, id, name, sex, owner } = row;
  if (kind === "private" || kind === "removed") return { kind };
  if (kind === "external") return { kind, id, name, sex, owner, breederName: row.breederName };
  const { idCode, hatchDate, hatchApprox, morph, traits } = row;
  const coverPhoto = toOptionalPhoto(context, row.coverPhoto);
  return { kind, id, name, sex, owner, idCode, hatchDate, hatchApprox, morph, traits, coverPhoto };
}
