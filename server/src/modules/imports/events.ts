import { z } from "zod";

export const IMPORT_EVENTS = {
  /** To the importing user while `POST /imports` saves. Only its response proves the commit. */
  "import:progress": z.object({ importId: z.uuid(), fraction: z.number().min(0).max(1) }),
};
