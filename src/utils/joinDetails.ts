/** Joins the non-empty parts of a subtitle: "1042 · North Warehouse". */
export function joinDetails(...parts: (string | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}
