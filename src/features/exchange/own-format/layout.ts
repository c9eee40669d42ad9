import { transactionSchema } from '@/ledger/records';

import type { Fields } from '../mapping/fields';
import type { Layout } from '../mapping/layout.types';
import { type RowType, unguardText } from './columns';

const ENTRIES: Partial<Record<Lowercase<RowType>, Partial<Fields>>> = {
  expense: { flow: 'out' },
  income: { flow: 'in' },
  refund: { flow: 'in', mark: 'refund' },
  transfer: { flow: 'out', mark: 'transfer' },
  adjustment: { mark: 'adjustment' },
  'without a wallet': { skip: 'Its wallet had been deleted.' },
};

export const OWN_LAYOUT: Layout = {
  name: 'An export of this app',
  headings: 'date type wallet amount currency to-wallet debt-id',
  columns: {
    date: 'date',
    amount: 'amount',
    direction: 'type',
    account: 'wallet',
    toAccount: 'to-wallet',
    currency: 'currency',
    category: 'category',
    person: 'person',
    note: 'note',
  },
  read(_, { cell, text }) {
    return {
      account: unguardText(text('wallet')),
      toAccount: unguardText(text('to-wallet')),
      currency: unguardText(text('currency')),
      toCurrency: unguardText(text('to-currency')),
      category: unguardText(text('category')),
      person: unguardText(text('person')),
      note: unguardText(text('note')),
      toAmount: cell('to-amount'),
      direction: '',
      side: 'in',
      mark: undefined,
      own: {
        id: text('id'),
        debt: text('debt-id'),
        debtAmount: cell('debt-amount'),
        origin: (text('details') && transactionSchema.shape.origin.safeParse(text('details')).data) || null,
      },
      ...ENTRIES[text('type').toLowerCase() as Lowercase<RowType>],
    };
  },
};
