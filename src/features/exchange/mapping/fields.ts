import type { Transaction } from '@/ledger/records';

import type { Cell, Row } from '../sheets/sheet';

/** What only this app's own export says of an entry. */
export type OwnDetails = { id: string; debt: string; debtAmount: Cell; origin: Transaction['origin'] };

/** One row, by what its cells mean. Nothing in it has been read as a date or a number yet. */
export type Fields = {
  row: Row;
  date: Cell;
  amount: Cell;
  /** The word for in or out. */
  direction: string;
  account: string;
  currency: string;
  category: string;
  person: string;
  note: string;
  /** With it, one row is a whole transfer. */
  toAccount: string;
  toAmount?: Cell;
  toCurrency?: string;
  /** The amount stood in a column for money out, or for money in. */
  side?: 'out' | 'in';
  /** Which way the money went, whatever its sign. */
  flow?: 'out' | 'in';
  mark?: 'transfer' | 'adjustment' | 'opening' | 'refund';
  /** For one leg of a transfer: the other's account, and what the two have in common. */
  otherAccount?: string;
  link?: string;
  /** Why the row is no entry. */
  skip?: string;
  own?: OwnDetails;
};
