import { and, desc, sql } from "drizzle-orm";
import type { Context } from "../../context.ts";
import { definePreparedQuery } from "../../db/prepared-query.ts";
import { follows, users } from "../../db/schema/users.ts";
import { normalizeSearchText } from "../../text/search-text.ts";
import { hasHandle } from "../users/handles.ts";
import type { Keeper } from "../users/schemas.ts";
import { isFollowing, selectKeeperFields, toKeeper } from "../users/summary.ts";
import { VIEWER_PLACEHOLDERS, type Viewer } from "../visibility/viewer.ts";
import { canDiscoverUser, canSeeUser } from "../visibility/visibility.ts";

const RESULT_LIMIT = 20;
/** Ranking every match of two common letters would read a fifth of all users. */
const CANDIDATE_LIMIT = 100;

const getLookupQuery = definePreparedQuery((database) => {
  const viewer = VIEWER_PLACEHOLDERS;
  const text = sql.placeholder("text");
  const containsText = sql`strpos(${users.searchText}, ${text}) > 0`;
  const candidateIds = sql`
    select ${users.id} from ${users} where ${hasHandle(text)}
    union all
    (select ${users.id} from ${follows} join ${users} on ${users.id} = ${follows.followeeId}
      where ${follows.followerId} = ${viewer.viewerId} and ${containsText} limit ${CANDIDATE_LIMIT})
    union all
    (select ${users.id} from ${users}
      where length(${text}) >= 2 and ${canDiscoverUser(viewer)} and ${containsText}
        and text_bigrams(${users.searchText}) @> text_bigrams(${text}) limit ${CANDIDATE_LIMIT})`;

  return database
    .select(selectKeeperFields(viewer))
    .from(users)
    .where(
      and(
        sql`${users.id} = any(array(${candidateIds})) and ${users.id} <> ${viewer.viewerId}`,
        canSeeUser(viewer),
      ),
    )
    .orderBy(
      desc(hasHandle(text)),
      desc(isFollowing(viewer.viewerId, users.id)),
      sql`strpos(${users.searchText}, ${text})`,
      sql`lower(${users.handle})`,
    )
    .limit(RESULT_LIMIT)
    .prepare("keeper_lookup");
});

/**
 * Keepers to mention, message or transfer to: the exact handle, then followed keepers, then
 * discoverable ones. An empty query lists followed keepers.
 */
export async function lookUpKeepers(
  context: Context,
  viewer: Viewer,
  query: string,
): Promise<Keeper[]> {
  const text = normalizeSearchText(query).replace(/^@/, "");
  const rows = await getLookupQuery(context.database).execute({ ...viewer, text });
  return rows.map((row) => toKeeper(context, row));
}
