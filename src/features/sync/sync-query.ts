import { type QueryClient, queryOptions } from '@tanstack/react-query';

import type { OpenVault } from '@/vault/open-vault';

import { pausesSync, SyncError } from './sync-error';
import { syncRound } from './sync-round';

const KEY = ['sync'];
const POLL_MS = 10_000;
const FIRST_WAIT_MS = 1_000;
const LONGEST_WAIT_MS = 5 * 60_000;

const backoff = (failures: number, error: Error) =>
  Math.min(
    LONGEST_WAIT_MS,
    Math.max(FIRST_WAIT_MS * 2 ** failures, error instanceof SyncError ? error.waitMs : 0),
  );

/** One round of sync, whose result is when it ended. A failure is retried for ever; a refusal pauses it. */
export const syncQuery = (vault: OpenVault) =>
  queryOptions({
    queryKey: KEY,
    queryFn: ({ signal }) => syncRound(vault, signal).then(() => vault.device.clock.now()),
    staleTime: 0,
    gcTime: 0,
    retry: (_failures, error) => !pausesSync(error),
    retryDelay: backoff,
    refetchInterval: ({ state }) => (state.status === 'error' ? false : POLL_MS),
    refetchOnWindowFocus: ({ state }) => state.status !== 'error',
    refetchOnReconnect: false,
  });

/** Drops the round under way, with its wait or its pause, and starts another if sync is running. */
export const syncAfresh = (queries: QueryClient) => queries.resetQueries({ queryKey: KEY });
