import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';

import { useVault } from './use-vault';

const keyOf = (id?: string) => ['route-data', id];

/** Keeps what does not belong in an address in the vault's memory, and returns the id to put there instead. */
export function useKeepRouteData() {
  const vault = useVault();
  const queries = useQueryClient();
  return (data: unknown) => {
    const id = vault.newId();
    queries.setQueryData(keyOf(id), data);
    return id;
  };
}

/** Undefined for an address from before the last lock. */
export const useRouteData = <Data>(id?: string) =>
  useQuery<Data>({ queryKey: keyOf(id), queryFn: skipToken }).data;
