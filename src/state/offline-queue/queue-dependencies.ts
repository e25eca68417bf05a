import type { OperationDependencies, QueueItem } from "./queue-item";

type GetDependencies<TOperation> = (operation: TOperation) => OperationDependencies;

function requiresAnyOf({ requiredIds = [] }: OperationDependencies, recordIds: Set<string>) {
  return requiredIds.some((requiredId) => requiredId && recordIds.has(requiredId));
}

/** Returns the first pending item that no failed item holds back, directly or transitively. */
export function findNextSendableItem<TOperation>(
  items: readonly QueueItem<TOperation>[],
  getDependencies: GetDependencies<TOperation>,
) {
  const blockedOrderingKeys = new Set<string>();
  const missingRecordIds = new Set<string>();

  for (const item of items) {
    if (item.status === "rejected") continue;
    const dependencies = getDependencies(item.operation);
    const isBlocked =
      item.status === "failed" ||
      blockedOrderingKeys.has(dependencies.orderingKey) ||
      requiresAnyOf(dependencies, missingRecordIds);
    if (!isBlocked) return item;

    blockedOrderingKeys.add(dependencies.orderingKey);
    if (dependencies.createdId) missingRecordIds.add(dependencies.createdId);
  }
  return undefined;
}

/** Returns the unsent items that need the record which `parent` creates, transitively. */
export function findDependantItems<TOperation>(
  items: readonly QueueItem<TOperation>[],
  parent: QueueItem<TOperation>,
  getDependencies: GetDependencies<TOperation>,
) {
  const { createdId } = getDependencies(parent.operation);
  if (!createdId) return [];

  const missingRecordIds = new Set([createdId]);
  const dependants: QueueItem<TOperation>[] = [];
  for (const item of items) {
    if (item.status === "rejected" || item.sequenceNumber <= parent.sequenceNumber) continue;
    const dependencies = getDependencies(item.operation);
    if (!requiresAnyOf(dependencies, missingRecordIds)) continue;

    dependants.push(item);
    if (dependencies.createdId) missingRecordIds.add(dependencies.createdId);
  }
  return dependants;
}

/** Returns the unsent item that creates the same record as `operation`, as after a double tap. */
export function findDuplicateItem<TOperation>(
  items: readonly QueueItem<TOperation>[],
  operation: TOperation,
  getDependencies: GetDependencies<TOperation>,
) {
  const { createdId } = getDependencies(operation);
  if (!createdId) return undefined;
  return items.find(
    (item) => item.status !== "rejected" && getDependencies(item.operation).createdId === createdId,
  );
}

/** Returns the items whose value `newItem` overwrites. */
export function findReplacedItems<TOperation>(
  items: readonly QueueItem<TOperation>[],
  newItem: QueueItem<TOperation>,
  getDependencies: GetDependencies<TOperation>,
) {
  const { orderingKey, replacesEarlier } = getDependencies(newItem.operation);
  if (!replacesEarlier) return [];
  return items.filter(
    (item) => item !== newItem && getDependencies(item.operation).orderingKey === orderingKey,
  );
}
