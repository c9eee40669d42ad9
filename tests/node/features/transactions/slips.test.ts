import { correctableEntries, findTransaction } from '@/database/postings';
import { withheldPhotos } from '@/features/history/history.repository';
import { displayOf } from '@/features/history/posting-display';
import { addLabel, mergeLabels } from '@/features/labels/labels.service';
import { pictureOf } from '@/features/photos/photos.service';
import { deleteTransaction, saveTransaction } from '@/features/transactions/transactions.service';
import { deleteWallet } from '@/features/wallets/wallet-deletion.service';
import { walletCaption } from '@/features/wallets/wallet-display';
import { saveWallet } from '@/features/wallets/wallets.service';

import { add, catalogOf, home, open, postingsOf, refusal } from '../../../support/bookkeeping';
import { aWallet, daysAgo, TODAY } from '../../../support/ledgers';

const [dollars, euros, coins] = ['USD', 'EUR', 'BTC'].map((currency) => aWallet({ currency }));
const DAY_MS = 86_400_000;
let vault, time, device;

beforeAll(async () => {
  ({ vault, time, device } = await open({
    wallets: [dollars, euros, coins],
    rates: { MNT: { '2020-01': '0.0003' } },
  }));
});
const stored = (id) => vault.read((reader) => findTransaction(reader, id));

test('an amount never moves to another currency unless it is given again', async () => {
  const swap = await add(vault, dollars, 'transfer', '55', { toWalletId: euros.id, toAmount: '50' });
  await expect(saveTransaction(vault, { toWalletId: coins.id }, swap)).rejects.toMatchObject(
    refusal(/amount received/, 'toAmount'),
  );
  const lunch = await add(vault, euros, 'out', '12.5');
  await expect(saveTransaction(vault, { walletId: coins.id }, lunch)).rejects.toMatchObject(
    refusal(/in BTC/, 'amount'),
  );
  await saveTransaction(vault, { walletId: dollars.id, amount: '12.5' }, lunch);
  expect(await stored(lunch)).toMatchObject({ walletId: dollars.id, amount: '12.5' });
});

test('nothing is dated after today', async () => {
  await expect(add(vault, dollars, 'out', '1', { date: daysAgo(-1) })).rejects.toMatchObject(
    refusal(/today/, 'date'),
  );
  await expect(saveWallet(vault, { name: 'Card', heldSince: daysAgo(-1) })).rejects.toMatchObject(
    refusal(/today/, 'heldSince'),
  );
});

test('an edit, and its undoing, leave the day in its order', async () => {
  const date = daysAgo(3);
  const ids = [];
  for (const note of ['first', 'second', 'third']) {
    time.wall += 10;
    ids.push(await add(vault, dollars, 'out', '1', { note, date }));
  }
  const notes = async () =>
    (await postingsOf(vault, { range: { from: date, to: date } })).map(({ transaction }) => transaction.note);
  time.wall += 10;
  await saveTransaction(vault, { note: 'changed' }, ids[0]);
  expect(await notes()).toEqual(['third', 'second', 'changed']);
  await deleteTransaction(vault, ids[1]);
  await vault.undo();
  expect(await notes()).toEqual(['third', 'second', 'changed']);
});

test('a coin called MNT has neither the places nor the rate of the tögrög', async () => {
  const id = await saveWallet(vault, {
    name: 'Mantle',
    type: 'crypto',
    currency: 'mnt',
    openingBalance: '1.234567',
  });
  expect(catalogOf(vault).wallets.get(id).heldSince).toBe(TODAY);
  expect(walletCaption(catalogOf(vault), catalogOf(vault).wallets.get(id))).toBe('Crypto · MNT');
  expect((await home(vault)).leftOut).toContain('Mantle');
});

test('twin wallets are told apart, and money from a deleted one says so', async () => {
  const ids = [];
  while (ids.length < 2) {
    time.wall += 10;
    ids.push(await saveWallet(vault, { name: 'Tin' }));
  }
  expect(ids.map((id) => walletCaption(catalogOf(vault), catalogOf(vault).wallets.get(id)))).toEqual([
    'Cash · USD · 1 of 2',
    'Cash · USD · 2 of 2',
  ]);
  await add(vault, { id: ids[0] }, 'transfer', '40', { toWalletId: ids[1] });
  await deleteWallet(vault, ids[0]);
  const [kept] = await postingsOf(vault, { walletIds: [ids[1]] });
  expect(displayOf(catalogOf(vault), kept).title).toBe('From a deleted wallet');
});

test('a photo 47 days back opens after Premium lapses, and comes back with its entry on undo', async () => {
  await device.entitlement.simulate({ owned: true });
  const jpeg = Uint8Array.of(1, 2, 3);
  const id = await add(vault, dollars, 'out', '9', { date: daysAgo(47), photo: pictureOf(jpeg) });
  await device.entitlement.simulate({ owned: false });
  await deleteTransaction(vault, id);
  expect(await vault.read(withheldPhotos)).toEqual([]);
  await vault.undo();
  const [photo] = await vault.read(withheldPhotos);
  expect([photo.date, ...(await vault.readPhoto(photo.id))]).toEqual([daysAgo(47), ...jpeg]);
});

test('the last ten entries saved before the free window can be corrected for a week, and stay out of lists', async () => {
  const ids = [];
  for (let count = 0; count < 11; count++) {
    time.wall += 10;
    ids.unshift(await add(vault, coins, 'out', '20', { date: daysAgo(365) }));
  }
  const offered = async () => (await vault.read(correctableEntries)).map(({ transaction }) => transaction.id);
  expect(await offered()).toEqual(ids.slice(0, 10));
  expect([(await stored(ids[0])).amount, await stored(ids[10])]).toEqual(['20', null]);
  expect(await postingsOf(vault, { walletIds: [coins.id] })).toEqual([]);
  time.wall += 6.5 * DAY_MS;
  expect(await offered()).toHaveLength(10);
  time.wall += 2 * DAY_MS;
  expect([await offered(), await stored(ids[0])]).toEqual([[], null]);
});

test('a merge of many old entries does not push a mistyped date out of reach', async () => {
  const [from, into] = [await addLabel(vault, 'expense', 'Vet'), await addLabel(vault, 'expense', 'Pets')];
  for (let count = 0; count < 10; count++)
    await add(vault, coins, 'out', '1', { date: daysAgo(200), categoryId: from });
  time.wall += 40 * DAY_MS;
  const slip = await add(vault, coins, 'out', '2', { date: daysAgo(365) });
  time.wall += 10;
  await mergeLabels(vault, from, into);
  expect(await stored(slip)).toMatchObject({ amount: '2' });
  time.wall -= 40 * DAY_MS;
});

test('undo refuses after a later change to the same entry, and goes at lock', async () => {
  const id = await add(vault, dollars, 'out', '3');
  const record = await stored(id);
  await vault.merge([{ record: { ...record, amount: '4', updatedAt: record.updatedAt + 1 } }]);
  await expect(vault.undo()).rejects.toThrow(/changed again/);
  await add(vault, dollars, 'out', '3');
  await vault.lock();
  expect(vault.state.getState().undoable).toBeNull();
});
