import type { TFunction } from "i18next";

import type { OperationHandlers, SendContext } from "./operation-handler";
import { commentHandlers, type CommentPayloads } from "./operations/comments";
import { followHandlers, type FollowPayloads } from "./operations/follows";
import { geckoHandlers, type GeckoPayloads } from "./operations/geckos";
import { messageHandlers, type MessagePayloads } from "./operations/messages";
import { postHandlers, type PostPayloads } from "./operations/posts";
import { profileHandlers, type ProfilePayloads } from "./operations/profile";
import { safetyHandlers, type SafetyPayloads } from "./operations/safety";
import { toggleHandlers, type TogglePayloads } from "./operations/toggles";
import { weightHandlers, type WeightPayloads } from "./operations/weights";
import type { QueueItem } from "./queue-item";

type Payloads = PostPayloads &
  CommentPayloads &
  TogglePayloads &
  GeckoPayloads &
  WeightPayloads &
  MessagePayloads &
  ProfilePayloads &
  FollowPayloads &
  SafetyPayloads;

export type OperationType = keyof Payloads;

export type Operation<TType extends OperationType = OperationType> = {
  [Type in TType]: { type: Type; payload: Payloads[Type] };
}[TType];

export type OperationItem<TType extends OperationType = OperationType> = QueueItem<
  Operation<TType>
>;

const handlers: OperationHandlers<Payloads> = {
  ...postHandlers,
  ...commentHandlers,
  ...toggleHandlers,
  ...geckoHandlers,
  ...weightHandlers,
  ...messageHandlers,
  ...profileHandlers,
  ...followHandlers,
  ...safetyHandlers,
};

export function getOperationDependencies<Type extends OperationType>(operation: Operation<Type>) {
  return handlers[operation.type].getDependencies(operation.payload);
}

export function isToggleOperation({ type }: Operation) {
  return handlers[type].isToggle ?? false;
}

export function getOperationPhotos<Type extends OperationType>(operation: Operation<Type>) {
  return handlers[operation.type].getPhotos?.(operation.payload) ?? [];
}

export function sendOperation<Type extends OperationType>(
  operation: Operation<Type>,
  context: SendContext,
) {
  return handlers[operation.type].send(operation.payload, context);
}

export function summarizeOperation<Type extends OperationType>(
  operation: Operation<Type>,
  context: { t: TFunction; itemId: string },
) {
  return handlers[operation.type].summarize(operation.payload, context);
}
