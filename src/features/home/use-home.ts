import { ledgerQuery, useLedgerQuery } from '@/hooks/use-vault';
import type { OpenVault } from '@/vault/open-vault';

import { readHome } from './home.repository';

const KEY = ['home'];

export const useHome = () => useLedgerQuery(KEY, readHome);

export const homeQuery = (vault: OpenVault) => ledgerQuery(vault, KEY, readHome);
