/** Joins the non-empty `parts`: `['Lea Sommer', null, 2026]` becomes `Lea Sommer · 2026`. */
export function joinParts(
  parts: readonly (string | number | false | null | undefined)[],
  separator = ' · ',
): string {
  return parts.filter(Boolean).join(separator);
}
