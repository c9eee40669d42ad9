import type { Day, DayRange } from '@/ledger/calendar';
import type { Money } from '@/ledger/money';
import type { Category, Debt, Rate, Transaction, Wallet } from '@/ledger/records';

import type { OwnDetails } from '../mapping/fields';
import type { Place } from '../sheets/sheet';
import type { Moment } from '../values/dates';

/** One of a file's accounts, in one currency. The name is empty where the file names none. */
export type Account = {
  key: string;
  name: string;
  currency: string;
  opening?: { amount: Money; date: Day | null; place: Place };
  own?: Pick<Wallet, 'id' | 'type' | 'unitNote' | 'archived'>;
};

/** What one row did to one account. */
export type Leg = Moment & {
  /** Empty until `identify` has run, since it depends on the vault. */
  id: string;
  place: Place;
  account: Account;
  /** Signed, and rounded to its currency. */
  amount: Money;
  /** A transfer that has no `arrival` is a lone leg. */
  kind: 'plain' | 'refund' | 'transfer' | 'adjustment' | 'opening';
  category: string;
  person: string;
  note: string;
  /** The receiving leg of a transfer, which is then listed nowhere else. */
  arrival?: Leg;
  otherAccount?: string;
  link?: string;
  own?: OwnDetails;
  debtAmount: Transaction['debtAmount'];
};

export const legsOf = (entry: Leg): Leg[] => (entry.arrival ? [entry, entry.arrival] : [entry]);

export type LeftOut = Place & { why: string };

export type ListedDebt = Pick<
  Debt,
  'id' | 'direction' | 'principal' | 'dueDate' | 'note' | 'owedSince' | 'forgivenOn'
> & {
  account: Account;
  person: string;
};

/** What only this app's own export holds, besides entries. */
export type Listed = {
  baseCurrency?: string;
  accounts: Account[];
  rates: Pick<Rate, 'base' | 'currency' | 'month' | 'rate'>[];
  labels: { kind: Category['kind'] | 'person'; name: string; icon: string | null }[];
  debts: ListedDebt[];
};

/** A file's contents, which owe nothing yet to any vault. */
export type History = Listed & {
  /** Oldest first. */
  entries: Leg[];
  range: DayRange | null;
  leftOut: LeftOut[];
  /** How many amounts had more places than their currency, and how many texts were too long. */
  rounded: number;
  cut: number;
};

/** Why one row cannot be read. The message never holds an amount. */
export class RowError extends Error {}

export const leftOutAt = ({ line, sheet }: Place, why: string): LeftOut => ({
  line,
  ...(sheet && { sheet }),
  why,
});
