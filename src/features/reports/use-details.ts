import { router } from 'expo-router';

import { useKeepRouteData, useRouteData } from '@/hooks/use-route-data';

import type { Detail, ReportPage } from './details';

const ROUTES = { person: '/person/[id]', wallet: '/report/wallet/[id]' } as const;

export function useOpenDetail() {
  const keep = useKeepRouteData();
  return (detail: Detail) =>
    router.push(
      'id' in detail
        ? { pathname: ROUTES[detail.kind], params: { id: detail.id, ...detail.range } }
        : { pathname: '/report/[id]', params: { id: keep(detail) } },
    );
}

export const useDetail = (id: string) => useRouteData<ReportPage>(id);
