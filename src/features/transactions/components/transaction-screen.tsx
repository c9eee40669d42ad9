import { router } from 'expo-router';
import { useState } from 'react';

import { EmptyState, Loaded, NotHere } from '@/components/feedback/states';
import { Screen } from '@/components/layout/screen';
import { useLedgerQuery } from '@/hooks/use-vault';

import { readFormStart, type FormRequest, type FormStart } from '../form-start';
import { TransactionForm } from './transaction-form';

export function TransactionScreen({ id, walletId, make }: FormRequest) {
  // Once the form has started, no later change to the books may take it, and what was typed, away.
  const [start, setStart] = useState<FormStart | null>(null);
  const query = useLedgerQuery(
    ['transaction-form', id, walletId, make],
    (reader) => readFormStart(reader, { id, walletId, make }),
    { enabled: !start },
  );
  if (query.data && !start) setStart(query.data);
  if (start) return <TransactionForm {...start} />;

  return (
    <Screen title={id ? 'Edit transaction' : 'New transaction'} leading="close">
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
