import { z } from "zod";

export const LINEAGE_EVENTS = {
  /** A link or transfer of the user changed. It carries no id: the other gecko may be private. */
  "lineage:changed": z.object({}),
};
