import { useQuery, useQueryClient } from '@tanstack/react-query';

import { useAction } from '@/hooks/use-action';
import { useGate } from '@/hooks/use-gate';
import { useToday, useVault } from '@/hooks/use-vault';

import { acceptPlan, readFreshness, type Snapshot, snapshotDecoy } from './decoy.service';
import type { Plan } from './plan';

const FRESHNESS_KEY = 'other-vault-age';

/** Read again at each mount, since the decoy may have been made or removed meanwhile. */
export function useFreshness({ enabled = true } = {}) {
  const [gate, vault] = [useGate(), useVault()];
  return useQuery({
    queryKey: [FRESHNESS_KEY, useToday()],
    queryFn: () => readFreshness(gate, vault),
    staleTime: 0,
    refetchOnWindowFocus: false,
    enabled,
  });
}

/** Kept only while its screen shows. */
export function useSnapshot() {
  const [gate, vault] = [useGate(), useVault()];
  return useQuery({
    queryKey: ['other-vault-snapshot'],
    queryFn: () => snapshotDecoy(gate, vault),
    gcTime: 0,
  });
}

export function useAcceptance(snapshot: Snapshot, onAccepted: (plan: Plan) => void) {
  const [gate, vault] = [useGate(), useVault()];
  const queries = useQueryClient();
  return useAction(async (plan: Plan) => {
    await acceptPlan(gate, vault, snapshot, plan);
    await queries.invalidateQueries({ queryKey: [FRESHNESS_KEY] });
    if (!vault.signal.aborted) onAccepted(plan);
  });
}
