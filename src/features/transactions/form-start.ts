import { findTransaction } from '@/database/postings';
import type { Reader } from '@/database/reader';
import type { Transaction } from '@/ledger/records';

import { categoryUses, usualWalletId } from './transactions.repository';
import type { TransactionInput } from './transactions.service';

/** Edits the transaction `id`, starts a copy or a refund of it, or adds one, to `walletId` if given. */
export type FormRequest = { id?: string; walletId?: string; make?: 'copy' | 'refund' };

/** `refund` makes money in choose among the spending categories. */
export type FormValues = TransactionInput & { refund: boolean };

export type FormStart = {
  /** The one being edited. */
  transaction: Transaction | null;
  values: FormValues;
  uses: ReadonlyMap<string | null, number>;
};

export const BLANK = {
  amount: '',
  toAmount: '',
  categoryId: null,
  personId: null,
  note: '',
  photo: 'keep',
  refund: false,
} as const;

function valuesFrom({ catalog, today }: Reader, source: Transaction, make: FormRequest['make']): FormValues {
  const { amount, walletId, toWalletId, categoryId, personId } = source;
  const direction = make === 'refund' ? 'in' : source.direction;
  return {
    direction,
    amount,
    walletId,
    toWalletId,
    categoryId,
    personId,
    toAmount: source.toAmount ?? '',
    note: source.note ?? '',
    date: make ? today : source.date,
    photo: 'keep',
    refund:
      make === 'refund' ||
      (direction === 'in' && catalog.categories.get(categoryId ?? '')?.kind === 'expense'),
  };
}

/** Null if the transaction is out of reach, or there is no wallet yet. */
export async function readFormStart(
  reader: Reader,
  { id, walletId, make }: FormRequest,
): Promise<FormStart | null> {
  const uses = await categoryUses(reader);
  if (id) {
    const source = await findTransaction(reader, id);
    return source && { transaction: make ? null : source, values: valuesFrom(reader, source, make), uses };
  }
  const first = walletId ?? (await usualWalletId(reader));
  if (!first) return null;
  return {
    transaction: null,
    values: { ...BLANK, direction: 'out', walletId: first, toWalletId: null, date: reader.today },
    uses,
  };
}
