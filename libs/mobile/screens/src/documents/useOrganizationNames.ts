const NAMES = new Map<string, string>();

/** The names of the user's organizations, by connection id. */
export function useOrganizationNames(): ReadonlyMap<string, string> {
  return NAMES;
}
