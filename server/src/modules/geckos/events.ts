import { z } from "zod";

export const GECKO_EVENTS = {
  /** To the owner's devices, after a gecko or one of its weights was saved or deleted. */
  "gecko:changed": z.object({ geckoId: z.uuid() }),
};
