import { sql } from 'drizzle-orm';

import { Books } from '@/database/books';
import { removal } from '@/ledger/records';

import { recordsOf } from '../../../scripts/support/ledger-file';
import { blankDevice } from '../../support/devices';
import { aCategory, aLedger, aLoan, anEntry, aPerson, aWallet, daysAgo } from '../../support/ledgers';

const [cash, coins] = [aWallet(), aWallet({ type: 'crypto', currency: 'ETH' })];
const [food, ana] = [aCategory('Food'), aPerson('Ana')];
const loan = aLoan(cash, ana, 'lent', '40');
const entries = Array.from({ length: 300 }, (_, at) =>
  anEntry(at % 2 ? cash : coins, at % 3 ? 'out' : 'in', `${at + 1}.999999999000000001`, {
    date: daysAgo(at),
    categoryId: at % 4 ? food.id : null,
    personId: at % 5 ? null : ana.id,
  }),
);
const transfer = anEntry(cash, 'transfer', '9', { toWalletId: coins.id, toAmount: '0.003' });
const transactions = (rows) => recordsOf(aLedger({ transactions: rows })).slice(1);

// As sync may bring them: entries before their wallets and rates, and some again, changed or deleted.
const pages = [
  transactions([...entries, transfer, loan.entry]),
  recordsOf(
    aLedger({
      wallets: [cash, coins],
      categories: [food],
      people: [ana],
      debts: [loan.debt],
      rates: { ETH: { [daysAgo(250).slice(0, 7)]: '2000', [daysAgo(100).slice(0, 7)]: '3000' } },
    }),
  ),
  transactions([{ ...entries[7], amount: '5', date: daysAgo(900) }]),
  transactions([entries[8]]).map((record) => ({ ...removal(record), updatedAt: 1 })),
];

async function fill(books, batches) {
  for (const records of batches) await books.apply(books.number(records, true));
}

const contentsOf = ({ db }) =>
  Promise.all([
    db.values(sql`SELECT name, sql FROM sqlite_schema ORDER BY name`),
    db.values(sql`SELECT * FROM postings`),
    db.values(sql`SELECT * FROM rollups`),
  ]);

test('books loaded in bulk equal books written row by row, also after later changes', async () => {
  const { sql: engine } = blankDevice().device;
  const [bulk, single] = [await Books.open(engine), await Books.open(engine)];
  await bulk.loadInBulk(() => fill(bulk, pages));
  await fill(single, pages);
  expect(await contentsOf(bulk)).toEqual(await contentsOf(single));

  const later = [transactions([{ ...entries[1], amount: '2' }, anEntry(cash, 'in', '3')])];
  for (const books of [bulk, single]) await fill(books, later);
  const contents = await contentsOf(bulk);
  expect(contents).toEqual(await contentsOf(single));
  expect(contents[2].length).toBeGreaterThan(100);
});
