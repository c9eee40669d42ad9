import { ledgerQuery, useLedgerQuery } from '@/hooks/use-vault';
import type { OpenVault } from '@/vault/open-vault';

import { readHome } from './home.repository';

const KEY = ['home'];

export const useHome = () => useLedgerQuery(KEY, readHome);

/** With its figures read beforehand, Home is drawn once, and without a skeleton. */
export const prepareHome = (vault: OpenVault) =>
  vault.queries.prefetchQuery(ledgerQuery(vault, KEY, readHome));
