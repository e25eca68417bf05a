import type { OperationHandlers } from "../operation-handler";

export type CommentPayloads = Record<never, never>;

export const commentHandlers: OperationHandlers<CommentPayloads> = {};
