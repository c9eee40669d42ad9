import { router } from 'expo-router';
import { useState } from 'react';

import { EmptyState, Loaded } from '@/components/feedback/states';
import { Screen } from '@/components/layout/screen';
import type { Reader } from '@/database/reader';
import { usualWalletId } from '@/features/transactions/transactions.repository';
import { useLedgerQuery } from '@/hooks/use-vault';

import { debtView } from '../debt-views';
import { DebtAbsent } from './debt-absent';
import { DebtForm, type DebtFormStart } from './debt-form';

async function startOf(reader: Reader, id?: string) {
  if (!id) {
    const walletId = await usualWalletId(reader);
    return walletId ? { walletId } : 'noWallet';
  }
  const view = await debtView(reader, id);
  return typeof view === 'string' ? view : { view, walletId: view.debt.walletId };
}

/** Edits the debt `id`, or adds one. */
export function DebtFormScreen({ id }: { id?: string }) {
  // Held, so that a change brought by sync cannot take away what was typed.
  const [start, setStart] = useState<DebtFormStart | null>(null);
  const query = useLedgerQuery(['debt-form', id], (reader) => startOf(reader, id), { enabled: !start });
  if (!start && typeof query.data === 'object' && !query.isFetching) setStart(query.data);
  if (start) return <DebtForm {...start} />;

  return (
    <Screen title={id ? 'Edit debt' : 'New debt'} leading="close" lock>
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
