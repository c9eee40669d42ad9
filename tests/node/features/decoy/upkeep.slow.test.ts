import { NO_CHOICES, withLabels } from '@/features/decoy/copy/choices';
import { planCopy } from '@/features/decoy/copy/copy-plan';
import { acceptCopy, openCopy } from '@/features/decoy/copy/copy.service';
import { rowsOf, summaryOf } from '@/features/decoy/copy/preview';
import { readDecoy, readDecoyStatus } from '@/features/decoy/decoy.service';
import { acceptInvention, briefOf, inventFill, inventTopUp } from '@/features/decoy/invent.service';
import { forgetRecipeAfter } from '@/features/decoy/recipe';
import { deleteLabel, mergeLabels } from '@/features/labels/labels.service';
import { deleteTransaction, saveTransaction } from '@/features/transactions/transactions.service';
import { deleteWallet } from '@/features/wallets/wallet-deletion.service';
import { saveWallet } from '@/features/wallets/wallets.service';
import { Gate } from '@/vault/gate';

import { CODE, DECOY_CODE, installed, relaunch, save, vaultOf } from '../../../support/devices';
import { aCategory, aLedger, anEntry, aPerson, aWallet, daysAgo } from '../../../support/ledgers';
import { dyingDevice } from '../../vault/support/cells';
import { copy, DAY, decrypted, heldIn, update } from './support/decoys';

const [purse, card] = [aWallet({ name: 'Purse', openingBalance: '90' }), aWallet({ name: 'Card' })];
const [food, lawyer, clinic, sam] = [
  aCategory('Food'),
  aCategory('Lawyer'),
  aCategory('Clinic'),
  aPerson('Sam'),
];
const spent = (note, more = {}, wallet = purse) =>
  anEntry(wallet, 'out', '5', { note, categoryId: food.id, ...more });
const ledger = aLedger({
  wallets: [purse, card],
  categories: [food, lawyer, clinic],
  people: [sam],
  transactions: [
    spent('bread', { date: daysAgo(60) }),
    spent('tea'),
    spent('bus to the lawyer', { date: daysAgo(1) }),
    spent('lunch', { personId: sam.id }),
    spent('retainer', { categoryId: lawyer.id }),
    spent('scan', { categoryId: clinic.id }),
    spent('rice', {}, card),
  ],
});

const notesIn = async (device) => (await heldIn(device, 'transaction')).map(({ note }) => note).sort();
const inDecoy = ({ gate, vault }, job) => gate.withOtherVault(vault, job);
const statusOf = ({ gate, vault }) => readDecoyStatus(gate, vault);
const typeCoffee = (decoy, walletId) =>
  saveTransaction(decoy, { walletId, direction: 'out', amount: '3', date: decoy.today(), note: 'my coffee' });

test('what was left out stays out when its category is deleted or merged, and changes made in the decoy hold', async () => {
  const device = await installed({ ledger, decoy: {}, now: Date.now() + DAY });
  const { gate, vault } = device;
  await copy(device, { wallets: [purse.id, card.id], labels: { [lawyer.id]: false, [clinic.id]: false } });
  expect(await notesIn(device)).toEqual(['bread', 'lunch', null, 'rice', 'tea']);

  await deleteLabel(vault, vault.state.getState().catalog.categories.get(lawyer.id));
  const copies = await heldIn(device, 'transaction');
  const copyOf = (wanted) => copies.find(({ note }) => note === wanted);
  const [person] = await heldIn(device, 'person');
  await inDecoy(device, async (decoy) => {
    await saveTransaction(decoy, { note: 'green tea' }, copyOf('tea').id);
    await deleteTransaction(decoy, copyOf('bread').id);
    await deleteWallet(decoy, copyOf('rice').walletId);
    await deleteLabel(decoy, person);
  });
  await save(vault, { transactions: [spent('milk'), spent('gift for SAM'), spent('same again')] });
  await update(device);
  await update(device);
  expect(await notesIn(device)).toEqual(['green tea', 'milk', null, null, 'same again']);

  await update(device, (choices) => ({
    ...withLabels(choices, [sam.id], true),
    wallets: [purse.id, card.id],
  }));
  expect(await notesIn(device)).toEqual([
    'gift for SAM',
    'green tea',
    'lunch',
    'milk',
    null,
    'rice',
    'same again',
  ]);
  expect((await heldIn(device, 'wallet')).map(({ id }) => id)).not.toContain(copyOf('rice').walletId);

  await mergeLabels(vault, clinic.id, food.id);
  await update(device);
  expect(await notesIn(device)).not.toContain('scan');
  await gate.stop();
});

test('an update tells of a new name before it copies it, and marks an entry that loses its note', async () => {
  const device = await installed({ ledger, decoy: {}, now: Date.now() + DAY });
  const { gate, vault } = device;
  await copy(device, { wallets: [purse.id], labels: { [lawyer.id]: false } });
  await save(vault, { categories: [{ ...clinic, name: 'Refuge' }], transactions: [spent('milk')] });

  const { source, choices } = await openCopy(vault, await readDecoy(gate, vault));
  const plan = planCopy(source, choices);
  const { changes, copied } = rowsOf(plan, source);
  expect(summaryOf(plan, changes)).toBe('Since the last copy: 1 new. “Clinic” becomes “Refuge”.');
  expect(copied.flatMap(({ tag, candidate }) => (tag ? [tag, candidate.original.note] : []))).toEqual([
    'Note left out',
    'bus to the lawyer',
  ]);
  await gate.stop();
});

test('a lock or a crash during a copy leaves the decoy as it was', async () => {
  const first = await installed({ ledger, decoy: {} });
  const before = await decrypted(first);
  async function startCopy(gate) {
    const vault = vaultOf(gate);
    const { source, choices } = await openCopy(vault, await readDecoy(gate, vault), {
      ...NO_CHOICES,
      wallets: [purse.id],
    });
    return () => acceptCopy(gate, vault, source, choices);
  }
  async function isAsBefore(stopped) {
    await stopped.stop();
    const gate = await relaunch(new Gate(first.device));
    await gate.unlock(CODE);
    const reopened = { gate, vault: vaultOf(gate) };
    const same = (await decrypted(reopened)).image.equals(before.image);
    expect(await notesIn(reopened)).toHaveLength(same ? 0 : 6);
    await gate.stop();
    return same;
  }

  const accept = await startCopy(first.gate);
  first.vault.state.subscribe(
    ({ lastChange }, earlier) => lastChange > earlier.lastChange && first.gate.lock(),
  );
  await expect(accept()).rejects.toThrow();
  expect(await isAsBefore(first.gate)).toBe(true);

  const outcomes = [];
  while (!outcomes.includes(false)) {
    const { life, device } = dyingDevice(first.device, Infinity);
    const gate = await relaunch(new Gate(device));
    await gate.unlock(CODE);
    const dying = await startCopy(gate);
    life.left = outcomes.length;
    await dying().catch(() => expect(life.died).toBe(true));
    outcomes.push(await isAsBefore(gate));
  }
  expect(outcomes.length).toBeGreaterThan(2);
});

test('an update that a lock cut short does not silence the prompt', async () => {
  const device = await installed({ ledger, decoy: {} });
  const { gate, vault, time } = device;
  await copy(device, { wallets: [purse.id] });
  time.wall += 10 * DAY;
  await save(vault, { transactions: [spent('milk')] });
  vault.state.subscribe(({ lastChange }, earlier) => lastChange > earlier.lastChange && gate.lock());
  await expect(update(device)).rejects.toThrow();

  await gate.unlock(CODE);
  const again = { ...device, vault: vaultOf(gate) };
  expect(await statusOf(again)).toMatchObject({ isDue: true });
  await update(again);
  expect(await statusOf(again)).toMatchObject({ isDue: false });
  await gate.stop();
});

test('filling and topping up stay on offer whatever was typed, and a copy can replace what was invented', async () => {
  const device = await installed({ ledger, decoy: {} });
  const { gate, vault, time } = device;
  async function accept(draw) {
    const decoy = await readDecoy(gate, vault);
    await acceptInvention(gate, vault, decoy, draw(decoy));
    return decoy;
  }
  expect(await statusOf(device)).toEqual({ freshness: 'empty', upkeep: null, isDue: true });

  const own = await inDecoy(device, (decoy) =>
    saveWallet(decoy, { name: 'Pocket', type: 'cash', currency: 'USD', openingBalance: '40' }),
  );
  await inDecoy(device, (decoy) => typeCoffee(decoy, own));
  expect(await statusOf(device)).toEqual({ freshness: 'thin', upkeep: null, isDue: true });
  const outdated = await accept((decoy) => inventFill(vault, decoy, { ...briefOf(decoy), total: '3000' }));
  expect(await statusOf(device)).toEqual({ freshness: 'fresh', upkeep: 'top-up', isDue: false });
  await expect(acceptInvention(gate, vault, outdated, inventTopUp(vault, outdated))).rejects.toThrow(
    'has changed',
  );

  time.wall += 31 * DAY;
  await inDecoy(device, (decoy) => typeCoffee(decoy, own));
  expect(await statusOf(device)).toEqual({ freshness: 'stale', upkeep: 'top-up', isDue: true });
  await accept((decoy) => inventTopUp(vault, decoy));
  expect(await statusOf(device)).toMatchObject({ freshness: 'fresh', isDue: false });
  expect((await notesIn(device)).filter((note) => note === 'my coffee')).toHaveLength(2);

  const extra = Array.from({ length: 7 }, () => aWallet());
  await save(vault, { wallets: extra });
  await expect(copy(device, { wallets: extra.map(({ id }) => id) })).rejects.toThrow('holds 8 wallets');
  await copy(device, { wallets: [card.id] }, { replace: true });
  expect(await notesIn(device)).toEqual(['rice']);
  expect(await statusOf(device)).toEqual({ freshness: 'thin', upkeep: 'copy', isDue: false });

  await forgetRecipeAfter(vault, async () => {});
  expect((await readDecoy(gate, vault)).recipe.choices).toBeNull();
  gate.lock();
  await gate.unlock(DECOY_CODE);
  expect(await readDecoyStatus(gate, vaultOf(gate))).toBeNull();
  await gate.stop();
});
