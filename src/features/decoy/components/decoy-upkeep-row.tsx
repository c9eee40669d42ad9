import { SettingsRow } from '@/components/cards/list-row';

import type { Freshness } from '../freshness';
import { useDecoyStatus } from '../use-decoy';

const STATES: Record<Freshness, string> = {
  empty: 'It has no transactions, which gives it away',
  thin: 'It has too few transactions to be believed',
  stale: 'Its last 30 days are emptier than the rest',
  fresh: 'Its last 30 days are as full as the rest',
};

/** For the Codes page: how the decoy looks, and the way to fill it or bring it up to date. */
export function DecoyUpkeepRow({ onPress }: { onPress: () => void }) {
  const { data: status, isPending } = useDecoyStatus();
  const unknown = isPending ? 'Checking…' : 'It could not be read';
  return (
    <SettingsRow
      icon="history"
      tone={!isPending && status?.freshness !== 'fresh' ? 'warning' : undefined}
      title="Fill or update the decoy"
      subtitle={status ? STATES[status.freshness] : unknown}
      onPress={onPress}
    />
  );
}
