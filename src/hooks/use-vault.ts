import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { createContext, use } from 'react';
import { useStore } from 'zustand';

import type { Reader } from '@/database/reader';
import type { OpenVault } from '@/vault/open-vault';
import type { Preferences } from '@/vault/preferences';

/** Null before a vault is open. */
export const VaultContext = createContext<OpenVault | null>(null);

export function useVault(): OpenVault {
  const vault = use(VaultContext);
  if (!vault) throw new Error('useVault needs an open vault above it.');
  return vault;
}

export const useCatalog = () => useStore(useVault().state, ({ catalog }) => catalog);

export const useToday = () => useStore(useVault().state, ({ today }) => today);

export const usePreference = <Name extends keyof Preferences>(name: Name) =>
  useStore(useVault().state, ({ preferences }) => preferences[name]);

/** Queries whose key starts with this are refreshed after every change. */
export const LEDGER_KEY = 'ledger';

export const ledgerQuery = <T>(
  vault: OpenVault,
  key: readonly unknown[],
  read: (reader: Reader) => T | Promise<T>,
) => ({
  queryKey: [LEDGER_KEY, ...key],
  queryFn: () => vault.read(read),
});

/** Reads the books, and again after every change. `keepPrevious` shows the last key's result until the new one is in. */
export function useLedgerQuery<T>(
  key: readonly unknown[],
  read: (reader: Reader) => T | Promise<T>,
  { keepPrevious = false, enabled = true } = {},
) {
  const vault = useVault();
  return useQuery({
    ...ledgerQuery(vault, key, read),
    placeholderData: keepPrevious ? keepPreviousData : undefined,
    enabled,
  });
}
