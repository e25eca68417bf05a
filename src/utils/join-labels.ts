/** Joins the parts that are present into one line: "@mossy · Sweden". */
export function joinLabels(parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(" · ");
}
