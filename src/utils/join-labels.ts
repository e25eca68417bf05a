/** Joins the parts that are present, by default into one line: "@mossy · Sweden". */
export function joinLabels(
  parts: (string | false | null | undefined)[],
  separator = " · ",
): string {
  return parts.filter(Boolean).join(separator);
}
