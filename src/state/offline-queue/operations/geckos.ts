import type { OperationHandlers } from "../operation-handler";

export type GeckoPayloads = Record<never, never>;

export const geckoHandlers: OperationHandlers<GeckoPayloads> = {};
