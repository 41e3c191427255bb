/** Keeps the order in which ids were selected. */
export function toggleId(ids: readonly string[], id: string): string[] {
  return ids.includes(id) ? ids.filter((otherId) => otherId !== id) : [...ids, id];
}

export function getDocumentId({ id }: { id: string }): string {
  return id;
}
