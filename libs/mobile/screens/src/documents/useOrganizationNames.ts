import { useConnections } from '@liasse/features';
import { useMemo } from 'react';

/** By connection id. Keeps its identity during a sync, so that the library is not indexed again. */
export function useOrganizationNames(): ReadonlyMap<string, string> {
  const connections = useConnections().data ?? [];
  const namesJson = JSON.stringify(connections.map(({ id, orgName }) => [id, orgName]));
  return useMemo(() => new Map(JSON.parse(namesJson) as [string, string][]), [namesJson]);
}
