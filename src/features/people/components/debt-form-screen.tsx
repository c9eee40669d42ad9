import { router } from 'expo-router';
import { useState } from 'react';

import { EmptyState, Loaded } from '@/components/feedback/states';
import { Screen } from '@/components/layout/screen';
import type { Reader } from '@/database/reader';
import { DIRECTIONS } from '@/features/reports/debt-wording';
import { usualWalletId } from '@/features/transactions/transactions.repository';
import { useLedgerQuery } from '@/hooks/use-vault';
import { walletsInUse } from '@/ledger/wallet-rules';

import { blankDebt, debtAsInput } from '../debt-plan';
import { debtView } from '../debt-views';
import { DebtAbsent } from './debt-absent';
import { DebtForm, type DebtFormStart } from './debt-form';

/** With `id` it edits that debt. The rest fill in a new one, where they name something that can be used. */
export type DebtFormParams = Partial<
  Record<'id' | 'direction' | 'personId' | 'walletId' | 'typedId', string>
>;

async function startOf(reader: Reader, { id, ...given }: DebtFormParams) {
  if (id) {
    const view = await debtView(reader, id);
    return typeof view === 'string' ? view : { view, defaults: debtAsInput(view) };
  }
  const { catalog, today } = reader;
  const walletId =
    walletsInUse(catalog).find((wallet) => wallet.id === given.walletId)?.id ?? (await usualWalletId(reader));
  if (!walletId) return 'noWallet';
  const direction = DIRECTIONS.find((one) => one === given.direction) ?? 'lent';
  const personId = catalog.people.get(given.personId ?? '')?.id ?? '';
  return { defaults: { ...blankDebt(today), walletId, direction, personId } };
}

export function DebtFormScreen(params: DebtFormParams) {
  // Held, so that a change brought by sync cannot take away what was typed.
  const [start, setStart] = useState<DebtFormStart | null>(null);
  const query = useLedgerQuery(['debt-form', params], (reader) => startOf(reader, params), {
    enabled: !start,
  });
  if (!start && typeof query.data === 'object' && !query.isFetching) setStart(query.data);
  if (start) return <DebtForm {...start} typedId={params.typedId} />;

  return (
    <Screen title={params.id ? 'Edit debt' : 'New debt'} leading="close">
      <Loaded query={query} skeleton={null}>
        {(why) =>
          why === 'noWallet' ? (
            <EmptyState
              icon="wallet"
              title="Add a wallet first"
              message="What you lend leaves a wallet, and what you borrow goes into one."
              action={{ label: 'Add wallet', onPress: () => router.navigate('/wallet-form') }}
            />
          ) : (
            typeof why === 'string' && <DebtAbsent why={why} />
          )
        }
      </Loaded>
    </Screen>
  );
}
