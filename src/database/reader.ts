import { type Day, last30Days } from '@/ledger/calendar';
import type { Catalog } from '@/ledger/catalog';

import type { Books } from './books';

/** One consistent view of the books, as this owner may see them today. */
export type Reader = {
  books: Books;
  catalog: Catalog;
  today: Day;
  premium: boolean;
  /** The first day that lists and reports may show; null with Premium. */
  visibleFrom: Day | null;
};

export const readerOf = (books: Books, today: Day, premium: boolean): Reader => ({
  books,
  catalog: books.catalog,
  today,
  premium,
  visibleFrom: premium ? null : last30Days(today).from,
});

/** Lifts the free window, for what ignores it: balances, unsettled debts, and deleting a wallet. */
export const wholeHistory = (reader: Reader): Reader => ({ ...reader, visibleFrom: null });
