import { useQuery, useQueryClient } from '@tanstack/react-query';

import { useAction } from '@/hooks/use-action';
import { useGate } from '@/hooks/use-gate';
import { useToday, useVault } from '@/hooks/use-vault';
import { useKeepUnlocked } from '@/hooks/user-activity';

import { readDecoy, readDecoyStatus } from './decoy.service';

const STATUS_KEY = 'decoy-status';
const DISMISSED_KEY = 'prompt-dismissed';

/** Read again at each mount, since the decoy may have been made or removed meanwhile. */
export function useDecoyStatus({ enabled = true } = {}) {
  const [gate, vault] = [useGate(), useVault()];
  return useQuery({
    queryKey: [STATUS_KEY, useToday()],
    queryFn: () => readDecoyStatus(gate, vault),
    staleTime: 0,
    refetchOnWindowFocus: false,
    enabled,
  });
}

/** Kept only while its screen shows. */
export function useDecoy() {
  const [gate, vault] = [useGate(), useVault()];
  return useQuery({
    queryKey: ['decoy'],
    queryFn: () => readDecoy(gate, vault),
    staleTime: 'static',
    gcTime: 0,
  });
}

/** Whether Home's prompt has been sent away, which lasts until the lock. */
export function usePromptDismissal() {
  const queries = useQueryClient();
  const { data } = useQuery({
    queryKey: [DISMISSED_KEY],
    queryFn: () => false,
    initialData: false,
    gcTime: Infinity,
  });
  return { dismissed: data, dismiss: () => void queries.setQueryData([DISMISSED_KEY], true) };
}

export function useAcceptance(accept: () => Promise<void>, onAccepted: () => void) {
  const vault = useVault();
  const queries = useQueryClient();
  const acceptance = useAction(async () => {
    await accept();
    await queries.resetQueries({ queryKey: [STATUS_KEY] });
    if (!vault.signal.aborted) onAccepted();
  });
  useKeepUnlocked(acceptance.busy);
  return acceptance;
}
