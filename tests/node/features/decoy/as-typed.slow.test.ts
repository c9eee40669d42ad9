import { cpSync } from 'node:fs';

import { ALL_CHANGES, listChanges } from '@/database/changes';
import { walletBalances } from '@/database/sums';
import { readDecoy } from '@/features/decoy/decoy.service';
import { acceptInvention, briefOf, inventFill } from '@/features/decoy/invent.service';
import { addLabel, kindOf } from '@/features/labels/labels.service';
import { saveDebt, saveRepayment } from '@/features/people/debts.service';
import { setBaseCurrency } from '@/features/rates/rates.service';
import { saveTransaction } from '@/features/transactions/transactions.service';
import { saveWallet, setActualBalance } from '@/features/wallets/wallets.service';
import { dayAt } from '@/ledger/calendar';
import { toDecimal, toMoney } from '@/ledger/money';
import { Gate } from '@/vault/gate';

import { blankDevice, CODE, installed, save, vaultOf } from '../../../support/devices';
import { anEntry, daysAgo } from '../../../support/ledgers';
import { copy, decrypted, heldIn, MINUTE, update } from './support/decoys';

const pick = (record, fields) => Object.fromEntries(fields.split(' ').map((field) => [field, record[field]]));

/** Enters a record through the service that its form calls. A loan's first payment is `next`. */
async function typeIn(decoy, record, next) {
  if (record.record === 'profile') return setBaseCurrency(decoy, record.baseCurrency);
  if (record.record === 'wallet')
    return saveWallet(decoy, pick(record, 'name type currency openingBalance unitNote heldSince'));
  if (record.record === 'debt')
    return saveDebt(decoy, {
      ...pick(record, 'personId direction walletId dueDate note'),
      ...pick(next, 'amount date'),
    });
  if (record.record !== 'transaction')
    return addLabel(decoy, kindOf(record), record.name, { icon: record.icon });
  if (record.debtId) return saveRepayment(decoy, record.debtId, pick(record, 'walletId amount date note'));
  if (!record.adjustment)
    return saveTransaction(
      decoy,
      pick(record, 'direction amount walletId toWalletId date categoryId personId note'),
    );
  const change = record.direction === 'in' ? toMoney(record.amount) : -toMoney(record.amount);
  return setActualBalance(
    decoy,
    record.walletId,
    toDecimal((await decoy.read(walletBalances)).get(record.walletId) + change),
  );
}

/** A second device with the same files, on which the decoy is still empty. */
async function twinOf({ folder }) {
  const twin = blankDevice();
  cpSync(folder, twin.folder, { recursive: true });
  const gate = new Gate(twin.device);
  await gate.start();
  await gate.unlock(CODE);
  return { ...twin, gate, vault: vaultOf(gate) };
}

async function expectSameAsTyped(filled, twin) {
  const starters = (await readDecoy(twin.gate, twin.vault)).records;
  const queue = [...(await readDecoy(filled.gate, filled.vault)).records.values()]
    .filter(({ id, updatedAt }) => starters.get(id)?.updatedAt !== updatedAt)
    .sort((one, other) => one.updatedAt - other.updatedAt);
  expect(queue.length).toBeGreaterThan(12);
  await twin.gate.withOtherVault(twin.vault, async (decoy) => {
    decoy.newId = () => queue.shift().id;
    for (let last = 0; queue.length > 0; last = twin.time.wall) {
      const [record, next] = queue;
      twin.time.wall = record.updatedAt;
      expect(record.updatedAt - last).toBeGreaterThan(1000);
      await typeIn(decoy, record, next);
      if (queue[0] === record) queue.shift();
    }
  });
  const [written, typed] = [await decrypted(filled), await decrypted(twin)];
  expect(twin.time.wall).toBeLessThan(filled.time.wall);
  expect(await heldIn(filled, 'transaction')).toEqual(await heldIn(twin, 'transaction'));
  expect(written.image.equals(typed.image)).toBe(true);
  expect({ ...written, image: null }).toEqual({ ...typed, image: null });
  await Promise.all([filled.gate.stop(), twin.gate.stop()]);
}

test('an invented decoy is, byte for byte, what typing its entries gives', async () => {
  const device = await installed({ decoy: {} });
  const twin = await twinOf(device);
  const { gate, vault } = device;
  const decoy = await readDecoy(gate, vault);
  await acceptInvention(
    gate,
    vault,
    decoy,
    inventFill(vault, decoy, { ...briefOf(decoy), currency: 'EUR', total: '90', people: 'Ana' }),
  );
  await expectSameAsTyped(device, twin);
});

test('so is a copy, also after an update, and no stamp in it equals one of the real vault', async () => {
  const device = await installed({ decoy: {}, now: new Date(`${daysAgo(20)}T12:05`).getTime() });
  const twin = await twinOf(device);
  const { gate, vault, time } = device;
  const later = (job) => ((time.wall += 490 * MINUTE), job(vault.today()));
  const wallet = (name) =>
    later(() => saveWallet(vault, { name, type: 'cash', currency: 'USD', openingBalance: '500' }));
  const [walletId, card, hidden] = [await wallet('Purse'), await wallet('Card'), await wallet('Escape fund')];
  const categoryId = await later(() => addLabel(vault, 'expense', 'Pets', 'gift'));
  const personId = await later(() => addLabel(vault, 'person', 'Ana'));
  const enter = (more, into = vault) =>
    later((date) => saveTransaction(into, { walletId, direction: 'out', amount: '4.2', date, ...more }));

  for (const note of ['bread', 'bus', 'tea']) await enter({ note });
  const mistyped = await enter({ categoryId, personId });
  await enter({ categoryId, direction: 'in' });
  await enter({ direction: 'transfer', toWalletId: card });
  await enter({ direction: 'transfer', toWalletId: hidden, note: 'nearly there' });
  await later(() => saveTransaction(vault, { amount: '42' }, mistyped));
  await later(() => setActualBalance(vault, walletId, '400'));
  const loan = await later((date) =>
    saveDebt(vault, { personId, direction: 'lent', walletId, amount: '50', date, dueDate: null, note: null }),
  );
  await copy(device, { wallets: [walletId, card], loans: [loan], crossing: { out: categoryId, in: null } });

  await later((date) => saveRepayment(vault, loan, { walletId, amount: '20', date, note: null }));
  const [purse] = await heldIn(device, 'wallet');
  await gate.withOtherVault(vault, (decoy) => enter({ walletId: purse.id, note: 'typed there' }, decoy));
  time.wall = Date.now();
  const imported = [6, 5, 5, 3].map((age) =>
    anEntry({ id: card }, 'out', '7', { date: daysAgo(age), importedAt: time.wall }),
  );
  await save(vault, { transactions: imported });
  await update(device);

  const real = (await vault.read(({ books }) => listChanges(books, ALL_CHANGES, 99))).map(
    ({ record }) => record,
  );
  const copies = await heldIn(device, 'transaction');
  expect(copies.filter((one) => real.some(({ updatedAt }) => updatedAt === one.updatedAt))).toEqual([]);
  const [original, copied] = [real, copies].map(
    (records) => records.find(({ note }) => note === 'bus').updatedAt,
  );
  expect(Math.abs(copied - original)).toBeLessThanOrEqual(2 * MINUTE);
  expect(
    new Set(copies.filter(({ amount }) => amount === '7').map(({ updatedAt }) => dayAt(updatedAt))).size,
  ).toBeGreaterThan(1);
  await expectSameAsTyped(device, twin);
});
