import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';

import { useVault } from '@/hooks/use-vault';

import type { Detail } from './details';

const keyOf = (id: string) => ['report-detail', id];

/** A page's subject waits in the vault's memory, so that its address, which a browser keeps, says nothing. */
export function useOpenDetail() {
  const vault = useVault();
  const queries = useQueryClient();
  return (detail: Detail) => {
    const id = vault.newId();
    queries.setQueryData(keyOf(id), detail);
    router.push({ pathname: '/report/[id]', params: { id } });
  };
}

/** Undefined for an address from before the last lock. */
export const useDetail = (id: string) => useQuery<Detail>({ queryKey: keyOf(id), queryFn: skipToken }).data;
