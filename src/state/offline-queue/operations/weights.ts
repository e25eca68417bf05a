import type { OperationHandlers } from "../operation-handler";

export type WeightPayloads = Record<never, never>;

export const weightHandlers: OperationHandlers<WeightPayloads> = {};
