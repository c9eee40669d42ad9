import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';

import { useVault } from '@/hooks/use-vault';

import type { Detail, ReportPage } from './details';

const keyOf = (id: string) => ['report-detail', id];

/** A page's subject waits in the vault's memory, so that its address says nothing. */
export function useOpenDetail() {
  const vault = useVault();
  const queries = useQueryClient();
  return (detail: Detail) => {
    if (detail.kind === 'person')
      return router.push({ pathname: '/person/[id]', params: { id: detail.personId, ...detail.range } });
    const id = vault.newId();
    queries.setQueryData(keyOf(id), detail);
    router.push({ pathname: '/report/[id]', params: { id } });
  };
}

/** Undefined for an address from before the last lock. */
export const useDetail = (id: string) =>
  useQuery<ReportPage>({ queryKey: keyOf(id), queryFn: skipToken }).data;
