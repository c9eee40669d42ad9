import { useQuery } from '@tanstack/react-query';

import { asRefusal } from '@/hooks/use-action';
import { usePremium } from '@/hooks/use-gate';
import { useLedgerQuery, usePreference, useVault } from '@/hooks/use-vault';

import { reasonOf } from './sync-error';
import { syncQuery } from './sync-query';
import { countPending } from './sync.service';

export type SyncPhase =
  'off' | 'lapsed' | 'refused' | 'erased' | 'full' | 'stalled' | 'retrying' | 'working' | 'settled';

/** How many changes the server has yet to acknowledge. */
function usePending(): number {
  const on = usePreference('syncOn');
  const link = usePreference('syncLink');
  const { data = 0 } = useLedgerQuery(
    ['sync-pending', link?.pushedUpTo, link?.resendUpTo],
    (reader) => (link ? countPending(reader, link) : 0),
    { keepPrevious: true, enabled: on },
  );
  return on ? data : 0;
}

/** Where sync stands. It only watches; `<SyncRunner>` does the work. */
export function useSyncStatus() {
  const on = usePreference('syncOn');
  const premium = usePremium();
  const pending = usePending();
  const link = usePreference('syncLink');
  const { data: syncedAt, failureReason } = useQuery({ ...syncQuery(useVault()), enabled: false });

  function phase(): SyncPhase {
    if (!on) return 'off';
    if (!premium) return 'lapsed';
    const reason = reasonOf(failureReason);
    if (reason === 'refused' || reason === 'erased' || (reason === 'full' && link?.epoch)) return reason;
    if (failureReason) return link?.stalled ? 'stalled' : 'retrying';
    return pending > 0 || syncedAt === undefined ? 'working' : 'settled';
  }

  return { phase: phase(), pending, cause: failureReason ? asRefusal(failureReason).message : '' };
}

export const pendingText = (pending: number) => `Sync pending (${pending})`;
