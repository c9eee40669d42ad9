import type { Transaction } from './records';

/** What a transaction means for one wallet. Only the first two are income and spending. The order is stored. */
export const FLOWS = [
  'income',
  'expense',
  'transfersIn',
  'transfersOut',
  'debtIn',
  'debtOut',
  'adjustedIn',
  'adjustedOut',
] as const;

export type Flow = (typeof FLOWS)[number];

export const EARNED_AND_SPENT: Flow[] = ['income', 'expense'];

/**
 * The flow on the transaction's own wallet. A transfer is `transfersIn` on the wallet that receives it, and the
 * books refile income as `expense` when its category shows it to be a refund.
 */
export function flowOf({
  direction,
  debtId,
  adjustment,
}: Pick<Transaction, 'direction' | 'debtId' | 'adjustment'>): Flow {
  if (direction === 'transfer') return 'transfersOut';
  const arrives = direction === 'in';
  if (debtId) return arrives ? 'debtIn' : 'debtOut';
  if (adjustment) return arrives ? 'adjustedIn' : 'adjustedOut';
  return arrives ? 'income' : 'expense';
}
