import { Books } from '@/database/books';
import { readerOf } from '@/database/reader';
import { monthEnd } from '@/ledger/calendar';
import { toDecimal } from '@/ledger/money';

import { recordsOf } from '../../../../scripts/support/ledger-file';
import { nodeSqlite } from '../../../../scripts/support/node-sqlite';
import { aLedger, anEntry } from '../../../support/ledgers';

export const today = '2026-06-20';
export const month = (name) => ({ from: `${name}-01`, to: monthEnd(name) });
export const scopeOf = (range, more = {}) => ({ range, previous: null, filters: {}, ...more });
export const JUNE = scopeOf(month('2026-06'));
export const entry = (wallet, direction, amount, more = {}) =>
  anEntry(wallet, direction, amount, { date: today, ...more });

/** The same figures, with money as decimal text. */
export const plain = (figures) =>
  JSON.parse(
    JSON.stringify(figures, function (key, value) {
      return typeof this[key] === 'bigint' ? toDecimal(this[key]) : value;
    }),
  );

/** Books that hold these ledger rows, as a function that runs a repository's on them. */
export async function books(rows, premium = true) {
  const opened = await Books.open(nodeSqlite('.'));
  await opened.apply(opened.number(recordsOf(aLedger({ today, ...rows })), true));
  return (read, ...input) => read(readerOf(opened, today, premium), ...input);
}
