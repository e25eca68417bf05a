import type { ErrorValues } from "@/api/api-error";

/** How an operation relates to the others in the queue. */
export type OperationDependencies = {
  /** The gecko, post or conversation that it changes. Operations with one key keep their order. */
  orderingKey: string;
  /** The id of the record that it creates. */
  createdId?: string;
  /** Records that must exist first. If their creation is refused, this operation is dropped too. */
  requiredIds?: readonly (string | null | undefined)[];
  /** It overwrites a whole value, so it replaces the unsent operations with its `orderingKey`. */
  replacesEarlier?: boolean;
};

/** The server's reason for a refusal, in a form that can be stored and translated later. */
export type RejectionReason = {
  code: string;
  values?: ErrorValues;
};

/**
 * - `pending`: waiting for its turn or for a connection, or being sent.
 * - `failed`: out of retries. It shows as "Not sent" until the user retries or discards it.
 * - `rejected`: refused by the server. It is never sent again and remains only as a draft.
 */
export type QueueItemStatus = "pending" | "failed" | "rejected";

export type Rejection<TOperation> = { operation: TOperation; reason: RejectionReason };

export type QueueItem<TOperation> = {
  id: string;
  sequenceNumber: number;
  createdAt: string;
  status: QueueItemStatus;
  operation: TOperation;
  rejectionReason?: RejectionReason;
};
