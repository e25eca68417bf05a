import type { OperationHandlers } from "../operation-handler";

export type PostPayloads = Record<never, never>;

export const postHandlers: OperationHandlers<PostPayloads> = {};
