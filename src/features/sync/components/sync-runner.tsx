import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useStore } from 'zustand';

import { usePremium } from '@/hooks/use-gate';
import { usePreference, useVault } from '@/hooks/use-vault';
import { watchReconnects } from '@/platform/system/network';

import { pausesSync } from '../sync-error';
import { syncAfresh, syncQuery } from '../sync-query';

function Rounds() {
  const vault = useVault();
  const queries = useQueryClient();
  const { isFetching, failureReason, refetch } = useQuery(syncQuery(vault));
  const behind = useStore(
    vault.state,
    ({ lastChange, preferences, damagedPhotos }) =>
      damagedPhotos.length > 0 || lastChange > (preferences.syncLink?.pushedUpTo ?? lastChange),
  );
  const due = behind && !isFetching && !failureReason;

  useEffect(() => {
    if (due) void refetch({ cancelRefetch: false });
  }, [due, refetch]);
  // A network that comes back cuts a wait short, but leaves a sound round alone.
  const onReconnect = useEffectEvent(() => {
    if (!pausesSync(failureReason))
      void (failureReason ? syncAfresh(queries) : refetch({ cancelRefetch: false }));
  });
  useEffect(() => watchReconnects(() => onReconnect()), []);
  // Whatever was under way, waiting or paused ends with the reason for running.
  useEffect(() => () => void syncAfresh(queries), [queries]);
  return null;
}

/** Syncs the open vault after each change, on reconnecting and every few seconds. */
export function SyncRunner() {
  const on = usePreference('syncOn');
  return usePremium() && on ? <Rounds /> : null;
}
