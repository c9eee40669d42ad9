import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';

import { useVault } from '@/hooks/use-vault';

import type { Detail, ReportPage } from './details';

const ROUTES = { person: '/person/[id]', wallet: '/report/wallet/[id]' } as const;

const keyOf = (id: string) => ['report-detail', id];

/** A figure's selection waits in the vault's memory, since it would not fit in an address. */
export function useOpenDetail() {
  const vault = useVault();
  const queries = useQueryClient();
  return (detail: Detail) => {
    if ('id' in detail)
      return router.push({ pathname: ROUTES[detail.kind], params: { id: detail.id, ...detail.range } });
    const id = vault.newId();
    queries.setQueryData(keyOf(id), detail);
    router.push({ pathname: '/report/[id]', params: { id } });
  };
}

/** Undefined for an address from before the last lock. */
export const useDetail = (id: string) =>
  useQuery<ReportPage>({ queryKey: keyOf(id), queryFn: skipToken }).data;
