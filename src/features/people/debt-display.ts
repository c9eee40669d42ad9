import type { DebtBalance } from '@/database/debts';
import type { Catalog } from '@/ledger/catalog';
import type { Debt } from '@/ledger/records';

/** The words and colour of each side. The colour is that of the money when it is repaid. */
export const SIDES = {
  lent: { group: 'Owed to me', owing: 'Owes me', opening: 'Lent', repaidVia: 'Into wallet', tone: 'in' },
  borrowed: { group: 'I owe', owing: 'I owe', opening: 'Borrowed', repaidVia: 'From wallet', tone: 'out' },
} as const;

const STATUS_DISPLAY = {
  open: { label: 'Open', tone: 'soft' },
  overdue: { label: 'Overdue', tone: 'warning' },
  settled: { label: 'Settled', tone: 'in' },
  overpaid: { label: 'Overpaid', tone: 'transfer' },
} as const;

export const statusDisplay = ({ status, remaining }: DebtBalance) =>
  STATUS_DISPLAY[remaining < 0n ? 'overpaid' : status];

export const personOf = ({ people }: Catalog, { personId }: Debt): string =>
  people.get(personId)?.name ?? 'Deleted person';

/** For `<Amount>`: a currency that is no longer known has no sign. */
export const inCurrency = (currency: string | null) => ({ currency: currency ?? '', bare: !currency });
