import type { OperationHandlers } from "../operation-handler";

export type MessagePayloads = Record<never, never>;

export const messageHandlers: OperationHandlers<MessagePayloads> = {};
