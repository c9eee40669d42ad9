import { QueryClient } from '@tanstack/react-query';

import { LEDGER_KEY } from '@/hooks/use-vault';
import type { OpenVault } from '@/vault/open-vault';

const LEDGER = { queryKey: [LEDGER_KEY] };
const caches = new WeakMap<OpenVault, QueryClient>();

function cacheFor(vault: OpenVault) {
  const queries = new QueryClient({
    defaultOptions: {
      queries: { staleTime: Infinity, retry: false, networkMode: 'always', structuralSharing: false },
      mutations: { networkMode: 'always' },
    },
  });
  vault.state.subscribe((now, before) => {
    if (now.lastChange === before.lastChange && now.today === before.today) return;
    // A screen that is not showing must not come back with its old figures, even for a frame.
    queries.removeQueries({ ...LEDGER, type: 'inactive' });
    void queries.invalidateQueries(LEDGER);
  });
  const unwatchPremium = vault.device.entitlement.known.subscribe((now, before) => {
    if (now.premium !== before.premium) void queries.resetQueries(LEDGER);
  });
  vault.signal.addEventListener('abort', () => {
    unwatchPremium();
    queries.clear();
  });
  caches.set(vault, queries);
  return queries;
}

/** One vault's query cache, emptied at lock. It is made before `VaultScope` mounts, so that Home can be read ahead. */
export const queriesOf = (vault: OpenVault): QueryClient => caches.get(vault) ?? cacheFor(vault);
