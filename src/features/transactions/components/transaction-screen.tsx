import { router } from 'expo-router';
import { useEffect, useState } from 'react';

import { EmptyState, Loaded, NotHere } from '@/components/feedback/states';
import { Screen } from '@/components/layout/screen';

import type { FormRequest, FormStart } from '../form-start';
import { useFormStart } from '../use-form-start';
import { TransactionForm } from './transaction-form';

/** Lets the header answer the tap first, even where the form's start was read ahead. */
function useAfterFirstFrame() {
  const [after, setAfter] = useState(false);
  useEffect(() => {
    const frame = requestAnimationFrame(() => setAfter(true));
    return () => cancelAnimationFrame(frame);
  }, []);
  return after;
}

export function TransactionScreen({ id, walletId, make }: FormRequest) {
  // Once the form has started, no later change to the books may take it, and what was typed, away.
  const [start, setStart] = useState<FormStart | null>(null);
  const query = useFormStart({ id, walletId, make }, !start);
  const answered = useAfterFirstFrame();
  if (answered && query.data && !query.isFetching && !start) setStart(query.data);
  if (start) return <TransactionForm {...start} />;

  return (
    <Screen title={id ? 'Edit transaction' : 'New transaction'} leading="close">
      <Loaded query={query} skeleton={null}>
        {(found) =>
          found ? null : id ? (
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
