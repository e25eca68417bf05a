/** Returns the fields of `values` that differ from `saved`, compared as JSON. */
export function pickChangedFields<Fields extends object>(saved: Fields, values: Fields) {
  const changes: Partial<Fields> = {};
  for (const name in values) {
    if (JSON.stringify(values[name]) !== JSON.stringify(saved[name])) changes[name] = values[name];
  }
  return changes;
}
