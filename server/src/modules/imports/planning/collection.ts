import type { GeckoRow } from "../../../db/schema/geckos.ts";
import type { Link } from "../../lineage/link-queries.ts";
import type { RuleSubject } from "../../lineage/parent-rules.ts";
import type { Pedigree } from "../../lineage/pedigree.ts";

/** A parent as the keeper may see it: `name` is empty for a private or removed one. */
export type KnownParent = { id: string; name: string; idCode: string | null; isExternal: boolean };

/** Everything that the keeper has saved and that an import depends on. */
export interface Collection {
  geckos: GeckoRow[];
  externalAncestors: KnownParent[];
  /** The current parents of `geckos`, by id. */
  parents: Map<string, KnownParent>;
  /** The active links that have an end in `geckos`. */
  links: Link[];
  /** `geckos`, `externalAncestors` and all their ancestors. */
  pedigree: Pedigree<RuleSubject>;
  /** The weights on the file's dates, in tenths of a gram, by `getWeightKey`. */
  weightTenths: Map<string, number>;
}

export function getWeightKey(geckoId: string, date: string): string {
  return `${geckoId} ${date}`;
}
