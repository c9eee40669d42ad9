import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback, useEffect } from 'react';
import { AppState } from 'react-native';

import { useLedgerQuery } from '@/hooks/use-vault';
import { askForNotifications, notificationAccess } from '@/platform/system/notifications';

import { readDueDays } from './due-days';

const ACCESS_KEY = ['notification-access'];

export const useDueDays = ({ enabled = true } = {}) =>
  useLedgerQuery(['due-days'], readDueDays, { enabled, keepPrevious: true }).data;

/** The system's permission, which the owner may change while the app is away. */
export function useNotificationAccess() {
  const queries = useQueryClient();
  const { data: access, refetch } = useQuery({ queryKey: ACCESS_KEY, queryFn: notificationAccess });
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (status) => {
      if (status === 'active') void refetch();
    });
    return () => subscription.remove();
  }, [refetch]);
  const ask = useCallback(async () => {
    queries.setQueryData(ACCESS_KEY, await askForNotifications());
  }, [queries]);
  return { access, ask };
}
