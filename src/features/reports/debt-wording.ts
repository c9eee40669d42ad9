import type { DebtEvent } from '@/database/debts';
import type { Catalog } from '@/ledger/catalog';
import type { Debt } from '@/ledger/records';

export const DIRECTIONS = ['lent', 'borrowed'] as const;

export const DEBT_SIDES = { lent: 'Owed to me', borrowed: 'I owe' };

export const personOf = ({ people }: Catalog, { personId }: Pick<Debt, 'personId'>): string =>
  people.get(personId)?.name ?? 'Deleted person';

const EVENT_TITLES = {
  lent: 'Lent',
  borrowed: 'Borrowed',
  earlier: 'Earlier debt',
  repayment: 'Repayment',
  forgiven: 'Forgiven',
};

export const eventTitle = ({ debt, kind }: DebtEvent): string =>
  EVENT_TITLES[kind === 'loan' ? debt.direction : kind];

/** For `<Amount>`: a currency that is no longer known has no sign. */
export const inCurrency = (currency?: string | null) => ({ currency: currency ?? '', bare: !currency });
