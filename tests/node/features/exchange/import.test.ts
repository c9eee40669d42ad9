import { ALL_CHANGES, listChanges } from '@/database/changes';
import { correctableEntries, listPostings } from '@/database/postings';
import { wholeHistory } from '@/database/reader';
import { walletBalances } from '@/database/sums';
import { applyImport, openFile, previewImport } from '@/features/exchange/import.service';
import { listImports } from '@/features/exchange/imports.repository';
import { undoImport } from '@/features/exchange/undo-import.service';
import { deleteWallet } from '@/features/wallets/wallet-deletion.service';
import { toDecimal } from '@/ledger/money';
import { removal } from '@/ledger/records';

import { installed, save } from '../../../support/devices';
import { anEntry, aWallet } from '../../../support/ledgers';
import { aFile } from './support/files';

const MARCH = `date,account,category,amount,currency,converted amount,currency,description
  2026-03-01,Bank,Initial balance 'Bank',1000,EUR,0,EUR,
  2026-03-14,Cash,groceries,-5,EUR,0,EUR,Tea
  2026-03-14,Cash,groceries,-5,EUR,0,EUR,Tea
  2026-03-14,Cash,Pets,-20,EUR,0,EUR,Vet
  2026-03-15,Bank,To 'Cash',-100,EUR,0,EUR,
  2026-03-15,Cash,From 'Bank',100,EUR,0,EUR,`;
const TO_APRIL = `${MARCH}
  2026-03-14,Cash,groceries,-5,EUR,0,EUR,Tea
  2026-04-02,Cash,Pets,-1,EUR,0,EUR,Bone`;

let vault, time;

beforeAll(async () => ({ vault, time } = await installed()));

/** Each test has an empty vault that has never met its rows. */
beforeEach(async () => {
  const { idFor } = vault.keys;
  vault.derivedId = (...parts) => idFor(JSON.stringify([expect.getState().currentTestName, parts]));
  await write(async ({ books, catalog }) => [
    ...(await listChanges(books, ALL_CHANGES, 1e6))
      .map(({ record }) => record)
      .filter(({ record, name, deleted }) => !deleted && record !== 'profile' && name !== 'Groceries')
      .map(removal),
    { ...catalog.profile, baseCurrency: 'USD' },
  ]);
});

const later = (job) => ((time.wall += 60_000), job());
const write = (plan) => later(() => vault.write(plan));
const catalog = () => vault.state.getState().catalog;
const walletNamed = (name) => [...catalog().wallets.values()].find((wallet) => wallet.name === name);
const postings = () => vault.read((reader) => listPostings(wholeHistory(reader), {}));
const undoLast = () => later(async () => undoImport(vault, (await vault.read(listImports))[0].id));

async function preview(text, choices = {}) {
  const [table] = await openFile(vault, aFile(text));
  return previewImport(vault, { table, answers: {}, choices });
}

const importText = (text, choices) => later(async () => applyImport(vault, await preview(text, choices)));

async function balances() {
  const byId = await vault.read(walletBalances);
  return Object.fromEntries(
    [...byId].map(([id, balance]) => [catalog().wallets.get(id).name, toDecimal(balance)]),
  );
}

test('the preview writes nothing, and the import does what it showed', async () => {
  const { lastChange } = vault.state.getState();
  const shown = await preview(MARCH);
  const { plan } = shown;
  expect(vault.state.getState().lastChange).toBe(lastChange);
  expect(plan.wallets.map(({ name, balance }) => `${name} ${toDecimal(balance)}`)).toEqual([
    'Bank 900',
    'Cash 70',
  ]);
  expect(plan.labels.map(({ name }) => name)).toEqual(['Pets']);

  await applyImport(vault, shown);
  expect(await balances()).toEqual({ Bank: '900', Cash: '70' });
  expect(walletNamed('Bank')).toMatchObject({
    type: 'bank',
    openingBalance: '1000',
    heldSince: '2026-03-01',
  });
  expect(catalog().baseCurrency).toBe('EUR');
  expect((await postings()).map(({ flow, transaction }) => transaction.note ?? flow)).toEqual([
    'transfersIn',
    'transfersOut',
    'Vet',
    'Tea',
    'Tea',
  ]);
});

test('a longer export adds only what is new, and respects what the owner did meanwhile', async () => {
  await importText(MARCH);
  expect(await importText(MARCH)).toMatchObject({ entries: [], known: 4 });
  const [vet, tea] = (await postings()).slice(2).map(({ transaction }) => transaction);
  await write(() => [removal(vet), { ...tea, amount: '6' }, { ...walletNamed('Cash'), name: 'Tin' }]);

  const { entries, leftOut } = await importText(TO_APRIL);
  expect([entries.length, leftOut]).toEqual([2, [{ line: 5, why: 'You have deleted it from this vault.' }]]);
  expect(await balances()).toEqual({ Bank: '900', Tin: '83' });
});

test('an import is undone as a whole, and can be made again', async () => {
  await importText(MARCH);
  const first = walletNamed('Cash').id;
  await importText(TO_APRIL);
  await undoLast();
  expect(await balances()).toEqual({ Bank: '900', Cash: '70' });
  expect((await importText(TO_APRIL)).entries).toHaveLength(2);

  await undoLast();
  await undoLast();
  expect([await balances(), await postings(), catalog().categories.size, catalog().baseCurrency]).toEqual([
    {},
    [],
    1,
    'USD',
  ]);
  await importText(MARCH);
  expect(await balances()).toEqual({ Bank: '900', Cash: '70' });
  expect(walletNamed('Cash').id).not.toBe(first);
});

test('undoing keeps what the owner has typed since, with its wallet', async () => {
  await importText(MARCH);
  await save(vault, { transactions: [anEntry(walletNamed('Cash'), 'in', '3')] });
  await undoLast();
  expect(await balances()).toEqual({ Cash: '3' });
});

test('an account goes into a chosen wallet, whose opening balance follows from its balance today', async () => {
  const tin = aWallet({ name: 'Tin', currency: 'EUR', openingBalance: '40' });
  await save(vault, { wallets: [tin], transactions: [anEntry(tin, 'out', '4')] });
  await importText(MARCH, { 'EUR cash': { into: tin.id, actual: '36' }, 'EUR bank': { into: 'none' } });
  expect([await balances(), walletNamed('Tin').openingBalance]).toEqual([{ Tin: '36' }, '-30']);
  expect((await postings())[1].flow).toBe('adjustedIn');
  await undoLast();
  expect([await balances(), walletNamed('Tin').openingBalance]).toEqual([{ Tin: '36' }, '40']);
});

test('a transfer counts once when one of its legs is here already', async () => {
  await importText(MARCH.replace(/.*From 'Bank'.*/, ''));
  await importText(MARCH);
  expect(await balances()).toEqual({ Bank: '900', Cash: '70' });
});

test.each(['Bank', 'Cash'])(
  'the deleted wallet %s returns under another id, and moves no other',
  async (name) => {
    await importText(MARCH);
    const { id } = walletNamed(name);
    await later(() => deleteWallet(vault, id));
    await importText(MARCH);
    expect(await balances()).toEqual({ Bank: '900', Cash: '70' });
    expect(walletNamed(name).id).not.toBe(id);
    expect((await importText(MARCH)).entries).toEqual([]);
  },
);

test('on the free tier the wallets used longest ago arrive archived, and two currencies make two wallets', async () => {
  const rows = Array.from({ length: 9 }, (_, at) => `2026-03-1${at},W${at},-1,EUR`);
  await importText(`Date,Wallet,Amount,Currency\n${rows.join('\n')}\n2026-03-20,W8,-1,USD`);
  const wallets = [...catalog().wallets.values()];
  expect([
    wallets.length,
    wallets
      .filter(({ archived }) => archived)
      .map(({ name }) => name)
      .sort(),
  ]).toEqual([10, ['W0', 'W1']]);
});

test('a preview that sync has overtaken is planned again', async () => {
  const stale = await preview(TO_APRIL);
  await importText(MARCH);
  expect((await applyImport(vault, stale)).entries).toHaveLength(2);
  expect(await balances()).toEqual({ Bank: '900', Cash: '64' });
});

test('a column that would make thousands of categories is sent back', async () => {
  const rows = Array.from({ length: 8001 }, (_, at) => `2026-03-14,-1,EUR,Item ${at}`);
  const shown = await preview(`Date,Amount,Currency,Category\n${rows.join('\n')}`);
  expect([shown.plan, shown.problem]).toEqual([
    undefined,
    expect.stringMatching(/^This would add thousands/),
  ]);
});

test('cancelling while it saves changes nothing', async () => {
  const shown = await preview(`Date,Amount,Currency\n${'2026-03-14,-1,EUR\n'.repeat(4500)}`);
  const report = ({ label, fraction }) => {
    if (label === 'Saving' && fraction > 0) throw new Error('Cancelled');
  };
  await expect(applyImport(vault, shown, report)).rejects.toThrow('Cancelled');
  expect([await balances(), await postings()]).toEqual([{}, []]);
});

test('of an import’s old rows, only one that was then given such a date by hand is offered for correcting', async () => {
  await importText(`${MARCH}\n${vault.today()},Cash,Pets,-9,EUR,0,EUR,Lead`);
  const offered = async () =>
    (await vault.read(correctableEntries)).map(({ transaction }) => transaction.note);
  expect(await offered()).toEqual([]);
  const [{ transaction }] = await postings();
  await write(() => [{ ...transaction, date: '2020-01-05' }]);
  expect(await offered()).toEqual(['Lead']);
});
