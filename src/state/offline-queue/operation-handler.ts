import type { Href } from "expo-router";
import type { TFunction } from "i18next";

import type { LocalPhoto } from "@/state/photos/local-photo";
import type { UserSession } from "@/state/session/user-session";

import type { OperationDependencies } from "./queue-item";

export type SendContext = Pick<
  UserSession,
  "userId" | "api" | "socket" | "storage" | "queryClient" | "signal"
> & {
  /** The media key of a photo that `getPhotos` returned. All are uploaded before `send` runs. */
  getPhotoKey: (photo: LocalPhoto) => string;
};

/** What the outbox shows for an operation. */
export type OperationSummary = {
  title: string;
  /** What the user typed, if anything. */
  text?: string;
  /** The screen where the user can correct the operation after a refusal. */
  draftHref?: Href;
};

export type OperationHandler<TPayload> = {
  getDependencies: (payload: TPayload) => OperationDependencies;
  /** A like or a save holds nothing that the user wrote, so a refusal drops it without a draft. */
  isToggle?: boolean;
  getPhotos?: (payload: TPayload) => readonly LocalPhoto[];
  /**
   * Makes the idempotent request and throws an ApiError on failure. It writes the response to the
   * query cache before it resolves, because the pending item disappears at that moment.
   */
  send: (payload: TPayload, context: SendContext) => Promise<void>;
  summarize: (payload: TPayload, context: { t: TFunction; itemId: string }) => OperationSummary;
};

/** `TPayloads` maps each operation type to its payload, which must survive JSON serialization. */
export type OperationHandlers<TPayloads> = {
  [Type in keyof TPayloads]: OperationHandler<TPayloads[Type]>;
};
