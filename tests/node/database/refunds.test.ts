import { sql } from 'drizzle-orm';

import { Books } from '@/database/books';
import { listPostings } from '@/database/postings';
import { readerOf } from '@/database/reader';
import { incomeAndSpending } from '@/features/reports/flows.repository';
import { FIRST_DAY, LAST_DAY } from '@/ledger/calendar';
import { toDecimal } from '@/ledger/money';
import { removal } from '@/ledger/records';

import { recordsOf } from '../../../scripts/support/ledger-file';
import { nodeSqlite } from '../../../scripts/support/node-sqlite';
import { aCategory, aLedger, anEntry, aWallet, TODAY } from '../../support/ledgers';

const [cash, shoes, wages] = [aWallet(), aCategory('Shoes'), aCategory('Wages', 'income')];
const refund = anEntry(cash, 'in', '0.000000000000000001', { categoryId: shoes.id });
const records = (rows) => recordsOf(aLedger(rows)).slice(1);
const wallets = records({ wallets: [cash] });
const categories = records({ categories: [shoes, wages] });
const entries = records({
  transactions: [
    anEntry(cash, 'out', '80', { categoryId: shoes.id }),
    anEntry(cash, 'in', '500', { categoryId: wages.id }),
    anEntry(cash, 'in', '29.999999999999999999', { categoryId: shoes.id }),
    anEntry(cash, 'in', '7', { categoryId: shoes.id, adjustment: true }),
    refund,
  ],
});

async function booksOf(...pages) {
  const books = await Books.open(nodeSqlite('.'));
  for (const page of [wallets, ...pages]) await books.apply(books.number(page, false));
  return books;
}

async function figuresOf(books) {
  const range = { from: FIRST_DAY, to: LAST_DAY };
  const { income, expense } = await incomeAndSpending(readerOf(books, TODAY, true), { range });
  return [income.value, expense.value].map(toDecimal);
}

test.each([
  ['before', [categories, entries]],
  ['with', [[...entries, ...categories]]],
  ['after', [entries, categories]],
])('a refund lowers spending when its category arrives %s it', async (_, pages) => {
  const books = await booksOf(...pages);
  expect(await figuresOf(books)).toEqual(['500', '50']);
  const spending = await listPostings(readerOf(books, TODAY, true), { flows: ['expense'] });
  expect(spending.map(({ transaction }) => transaction)).toContainEqual(expect.objectContaining(refund));
});

test('the books depend on the records alone, however a category came and went', async () => {
  const gone = [{ ...removal(categories[0]), updatedAt: 1 }];
  const rollups = async (...pages) =>
    (await booksOf(entries, ...pages)).db.values(sql`SELECT * FROM rollups`);
  expect(await rollups(categories, gone)).toEqual(await rollups());
  expect(await rollups(categories, gone, categories)).toEqual(await rollups(categories));
  expect(await figuresOf(await booksOf(entries, categories, gone))).toEqual(['530', '80']);
});
