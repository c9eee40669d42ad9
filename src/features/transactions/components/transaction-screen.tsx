import { router } from 'expo-router';
import { useState } from 'react';

import { EmptyState, Loaded, NotHere } from '@/components/feedback/states';
import { Screen } from '@/components/layout/screen';
import { findTransaction } from '@/database/postings';
import { useLedgerQuery } from '@/hooks/use-vault';

import { categoryUses, usualWalletId } from '../transactions.repository';
import { TransactionForm, type FormStart } from './transaction-form';

/** Edits the transaction `id`, or adds one, to `walletId` if given. */
export function TransactionScreen({ id, walletId }: { id?: string; walletId?: string }) {
  // Once the form has started, no later change to the books may take it, and what was typed, away.
  const [start, setStart] = useState<FormStart | null>(null);
  const query = useLedgerQuery(
    ['transaction-form', id, walletId],
    async (reader): Promise<FormStart | null> => {
      const transaction = id ? await findTransaction(reader, id) : null;
      const first = id ? transaction?.walletId : (walletId ?? (await usualWalletId(reader)));
      return first ? { transaction, walletId: first, uses: await categoryUses(reader) } : null;
    },
    { enabled: !start },
  );
  if (query.data && !start) setStart(query.data);
  if (start) return <TransactionForm {...start} />;

  return (
    <Screen title={id ? 'Edit transaction' : 'New transaction'} leading="close" lock>
      <Loaded query={query} skeleton={null}>
        {() =>
          id ? (
            <NotHere icon="receipt" what="transaction" />
          ) : (
            <EmptyState
              icon="wallet"
              title="Add a wallet first"
              message="Every transaction belongs to a wallet."
              action={{ label: 'Add wallet', onPress: () => router.navigate('/wallet-form') }}
            />
          )
        }
      </Loaded>
    </Screen>
  );
}
