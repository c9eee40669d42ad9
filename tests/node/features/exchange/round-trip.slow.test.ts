import * as fc from 'fast-check';
import Papa from 'papaparse';

import { debtBalances } from '@/database/debts';
import { listPostings } from '@/database/postings';
import { wholeHistory } from '@/database/reader';
import { walletBalances } from '@/database/sums';
import { writeExport } from '@/features/exchange/export.service';
import { applyImport, openFile, previewImport } from '@/features/exchange/import.service';
import { changesNothing } from '@/features/exchange/plan/plan-import';
import { balanceLine } from '@/features/reports/balance-line.repository';
import { breakdown, incomeAndSpending } from '@/features/reports/flows.repository';
import { shiftDay } from '@/ledger/calendar';
import { asTicker } from '@/ledger/currency';
import { RECORD_FIELDS, WALLET_TYPES } from '@/ledger/records';

import { generateLedger } from '../../../../scripts/support/generate-ledger';
import { memoryFile } from '../../../../scripts/support/memory-file';
import { installed } from '../../../support/devices';
import { daysAgo, TODAY } from '../../../support/ledgers';
import { expectBooksToAddUp } from '../reports/adds-up';
import { aFile } from './support/files';

const SEEDS = Array.from({ length: Number(process.env.RUNS ?? 2) }, (_, at) => at + 1);
const AWKWARD = [
  '=1+1',
  '+49 30',
  '-5',
  '@home',
  "'=x",
  "'tis",
  'a,b;c',
  '"quoted"',
  'null',
  'Total',
  'Transfer',
  'Opening balance',
  '007',
  '家賃 😀',
];

/** A generated ledger, with every kind of record and the text that trips a CSV file. */
function randomLedger(seed) {
  const ledger = generateLedger({ transactions: 600, seed, days: 400, wallets: 6, currencies: 3 });
  const rolls = fc.sample(fc.noBias(fc.nat()), { seed, numRuns: 5000 });
  const pick = (items) => items[rolls.pop() % items.length];
  const id = () => `00000000-0000-4000-8000-${String(rolls.pop()).padStart(12, '0')}`;
  const spending = ledger.categories.filter(({ kind }) => kind === 'expense');

  for (const wallet of ledger.wallets)
    Object.assign(wallet, {
      type: pick(WALLET_TYPES),
      archived: pick([true, false]),
      heldSince: pick([null, daysAgo(500), daysAgo(20)]),
      unitNote: pick(AWKWARD),
    });
  AWKWARD.forEach((name, at) => (ledger.people[at].name = name));
  Object.assign(ledger.wallets[1], { name: pick(AWKWARD), openingBalance: '-12.5' });
  Object.assign(spending[0], { name: pick(AWKWARD), icon: 'travel' });
  for (const debt of ledger.debts)
    Object.assign(debt, { dueDate: pick([null, daysAgo(1), daysAgo(-9)]), forgivenOn: pick([null, TODAY]) });
  for (const entry of ledger.transactions) {
    entry.note = pick([null, pick(AWKWARD)]);
    if (entry.direction === 'in' && entry.categoryId)
      entry.categoryId = pick([entry.categoryId, null, pick(spending).id]);
  }

  const [cash, other] = ledger.wallets;
  const coins = {
    id: id(),
    name: 'Coins',
    type: 'crypto',
    currency: pick(['RM', '-X', asTicker('MNT')]),
    openingBalance: '1.234',
  };
  const debt = {
    id: id(),
    personId: ledger.people[0].id,
    walletId: cash.id,
    direction: 'lent',
    principal: '80',
    owedSince: daysAgo(90),
  };
  const entry = (more) => ({ id: id(), walletId: coins.id, direction: 'in', date: daysAgo(3), ...more });
  ledger.wallets.push(coins);
  ledger.debts.push(debt);
  ledger.transactions.push(
    entry({ amount: '123456789012345.000000000000000001' }),
    entry({ amount: '2', date: shiftDay(TODAY, 40) }),
    entry({ amount: '3', adjustment: true, origin: 'deletedWallet' }),
    entry({ amount: '9', walletId: other.id, debtId: debt.id, personId: debt.personId, debtAmount: '10' }),
  );
  return ledger;
}

/** What differs between two vaults that hold the same books. */
const LOCAL = ['id', 'updatedAt', 'createdAt', 'importedAt', 'seq'];

/** Every record and figure, with names in place of ids. */
const contentsOf = (vault) =>
  vault.read(async (clipped) => {
    const reader = wholeHistory(clipped);
    const { wallets, categories, people, debts, rates, baseCurrency } = reader.catalog;
    const nameOf = (id) =>
      (wallets.get(id) ?? categories.get(id) ?? people.get(id))?.name ?? debts.get(id)?.principal;
    const plain = (key, value) =>
      LOCAL.includes(key) ? undefined : typeof value === 'bigint' ? `${value}` : (nameOf(value) ?? value);
    const inOrder = (items) => [...items].map((item) => JSON.stringify(item, plain));
    const sorted = (items) => inOrder(items).sort();
    const selection = { range: { from: daysAgo(450), to: TODAY } };
    return {
      baseCurrency,
      wallets: inOrder(wallets.values()),
      labels: sorted([...categories.values(), ...people.values()].filter(({ name }) => name !== 'Groceries')),
      rates: sorted(rates),
      postings: inOrder(await listPostings(reader, {})),
      balances: sorted(await walletBalances(reader)),
      debts: sorted(await debtBalances(reader)),
      summary: sorted([await incomeAndSpending(reader, selection)]),
      byCategory: sorted(await breakdown(reader, selection, 'category')),
      byPerson: sorted(await breakdown(reader, selection, 'person')),
      monthly: inOrder(await balanceLine(reader, selection, 'month')),
    };
  });

async function exported(vault) {
  const file = memoryFile();
  await writeExport(vault, file);
  return file.bytes();
}

async function preview(vault, bytes) {
  const [table] = await openFile(vault, aFile(bytes));
  return previewImport(vault, { table, answers: {}, choices: {} });
}

test.each(SEEDS)(
  'a free vault exports whole, and an empty one reads it back the same (seed %i)',
  async (seed) => {
    const { vault } = await installed({ ledger: randomLedger(seed) });
    const { vault: empty } = await installed({ premium: true });
    const bytes = await exported(vault);

    const shown = await preview(empty, bytes);
    expect([shown.questions, (await applyImport(empty, shown)).leftOut]).toEqual([[], []]);
    expect(await contentsOf(empty)).toEqual(await contentsOf(vault));
    await expectBooksToAddUp(empty);
    for (const holder of [vault, empty])
      expect(changesNothing((await preview(holder, bytes)).plan)).toBe(true);

    const cells = Papa.parse(bytes.toString(), { delimiter: ',' }).data.flat();
    expect(cells.filter((cell) => /^[=+@-]/.test(cell) && !/^-[\d.]+$/.test(cell))).toEqual([]);

    await vault.write(({ catalog }) =>
      [...catalog.wallets.values()].map((wallet) => ({ ...wallet, name: 'Twin' })),
    );
    expect((await preview(empty, await exported(vault))).file.accounts).toHaveLength(7);
  },
);

test('a new field is either exported or knowingly left out', () => {
  const carried =
    `name type currency openingBalance unitNote archived heldSince walletId toWalletId direction amount toAmount
    categoryId personId date note debtId adjustment debtAmount origin kind icon principal dueDate owedSince forgivenOn base
    month rate baseCurrency`.split(/\s+/);
  const leftOut = [
    'createdAt',
    'importedAt',
    'locationPhotoId',
    'receiptPhotoId',
    'balanceSet',
    'balanceTurn',
  ];
  const kinds = ['wallet', 'transaction', 'category', 'person', 'debt', 'rate', 'profile'];
  const fields = kinds.flatMap((kind) => RECORD_FIELDS.get(kind).map(([name]) => name));
  expect(fields.filter((name) => ![...carried, ...leftOut].includes(name))).toEqual([]);
});
