type Created = { id: string; createdAt: string };

/** Oldest first, with the server's tie-break on id. */
export function compareByCreation(first: Created, second: Created): number {
  return first.createdAt + first.id < second.createdAt + second.id ? -1 : 1;
}

/** Oldest first, with one record for each id: the one that comes last in `records`. */
export function mergeById<Record extends Created>(records: readonly Record[]): Record[] {
  return [...new Map(records.map((record) => [record.id, record])).values()].sort(
    compareByCreation,
  );
}
