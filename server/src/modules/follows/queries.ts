import { sql, type SQL } from "drizzle-orm";
import { follows } from "../../db/schema/users.ts";
import type { SqlViewer } from "../visibility/viewer.ts";

/** A uuid array of the viewer and everyone they follow. */
export function selectOwnAndFolloweeIds({ viewerId }: SqlViewer): SQL {
  return sql`array(select ${follows.followeeId} from ${follows}
    where ${follows.followerId} = ${viewerId}) || ${viewerId}::uuid`;
}
