import { listPostings } from '@/database/postings';
import { sumPostings } from '@/database/sums';
import {
  deleteDebt,
  deleteRepayment,
  forgiveDebt,
  saveDebt,
  saveRepayment,
} from '@/features/people/debts.service';
import { EARNED_AND_SPENT } from '@/ledger/flows';
import { toMoney } from '@/ledger/money';
import { removal } from '@/ledger/records';

import { save } from '../../../support/devices';
import { anEntry, daysAgo, TODAY } from '../../../support/ledgers';
import { ana, bank, ben, books, cash, euros, gold, tin } from './support/books';

const DAY_MS = 86_400_000;

test('0.30 repaid by 0.10 and 0.20 is settled exactly, and changing a repayment reopens it', async () => {
  const { vault, lend, repay, standing, history, balance } = await books();
  const id = await lend('0.30');
  await repay(id, '0.10');
  await repay(id, '0.20', { walletId: bank.id });
  expect(await standing(id)).toBe('settled 0');
  expect([await balance(cash), await balance(bank)]).toEqual(['999.8', '0.2']);

  const last = (await history(id)).repayments[0].transaction.id;
  await expect(repay(id, '0.21', {}, last)).rejects.toThrow('more than remains');
  await repay(id, '0.15', {}, last);
  expect(await standing(id)).toBe('open 0.05');
  await repay(id, null, {}, last);
  expect(await standing(id)).toBe('settled 0');
  await deleteRepayment(vault, last);
  expect(await standing(id)).toBe('open 0.2');
  await expect(repay(id, '0.20', {}, last)).rejects.toThrow('has been deleted');
});

test('loans move wallets and are never income or spending; totals convert and name what has no rate', async () => {
  const { vault, lend, repay, balance, overview } = await books();
  const id = await lend('250');
  await lend('50');
  await repay(id, '100');
  await repay(await lend('30', { direction: 'borrowed', walletId: euros.id }), '10', { walletId: euros.id });
  await lend('2', { walletId: gold.id });
  expect([await balance(cash), await balance(euros)]).toEqual(['800', '20']);
  expect(await overview()).toMatchObject({
    totals: { lent: toMoney('200'), borrowed: toMoney('22') },
    unrated: ['XAU-G'],
  });
  const earnedAndSpent = await vault.read((reader) =>
    sumPostings(reader, { flows: EARNED_AND_SPENT }, { by: 'flow' }),
  );
  expect(earnedAndSpent).toEqual([]);
});

test('each refusal names its cause and its field, prints no amount and saves nothing', async () => {
  const { vault, lend, repay } = await books();
  const id = await lend('437.50', { date: daysAgo(5) });
  await repay(id, '20', { date: daysAgo(3) });
  const edit = (amount, more = {}) => lend(amount, { date: daysAgo(5), ...more }, id);
  const { lastChange } = vault.state.getState();
  for (const [attempt, field, cause] of [
    [() => repay(id, '500'), 'amount', /more than remains/],
    [() => repay(id, '417.51'), 'amount', /more than remains/],
    [() => repay(id, '0'), 'amount', /above zero/],
    [() => repay(id, '-5'), 'amount', /above zero/],
    [() => repay(id, '1.005'), 'amount', /decimal places/],
    [() => repay(id, '5', { walletId: euros.id }), 'walletAmount', /EUR/],
    [() => repay(id, '5', { walletId: euros.id, walletAmount: '4.555' }), 'walletAmount', /decimal places/],
    [() => repay(id, null, { date: daysAgo(-60) }), 'date', /today or an earlier/],
    [() => lend('5', { date: daysAgo(-1) }), 'date', /today or an earlier/],
    [() => lend('5', { date: daysAgo(-1), earlier: true }), 'date', /today or an earlier/],
    [() => forgiveDebt(vault, id, daysAgo(-1)), 'date', /today or an earlier/],
    [() => forgiveDebt(vault, id, daysAgo(4)), 'date', /repayments/],
    [() => repay(id, '5', { walletId: tin.id }), 'walletId', /archived/],
    [() => repay(id, '5', { date: daysAgo(6) }), 'date', /before the loan/],
    [() => lend('5', { personId: cash.id }), 'personId', /person/],
    [() => lend('5', { walletId: tin.id }), 'walletId', /archived/],
    [() => lend('5', { dueDate: daysAgo(1) }), 'dueDate', /before/],
    [() => edit('19.99'), 'amount', /less than has been repaid/],
    [() => edit('50', { walletId: euros.id }), 'walletId', /USD/],
    [() => edit('50', { direction: 'borrowed' }), undefined, /direction/],
    [() => edit('50', { date: daysAgo(2) }), 'date', /first repayment/],
  ]) {
    const refusal = await attempt().catch((error) => error);
    expect(refusal).toMatchObject({ field, message: expect.stringMatching(cause) });
    expect(refusal.message).not.toMatch(/\d\d/);
  }
  expect(vault.state.getState().lastChange).toBe(lastChange);

  const twice = await Promise.allSettled([repay(id, null), repay(id, null)]);
  expect(twice.map(({ status }) => status)).toEqual(['fulfilled', 'rejected']);
});

test('a debt is overdue from the day after its due date, and then comes first', async () => {
  const { lend, repay, overview, time } = await books();
  const undated = await lend('1');
  const dueToday = await lend('2', { dueDate: TODAY });
  const dueLater = await lend('3', { dueDate: daysAgo(-9) });
  await repay(await lend('4', { dueDate: TODAY }), null);
  const listed = async () => (await overview()).unsettled.map(({ debt, status }) => [debt.id, status]);
  const rest = [
    [dueLater, 'open'],
    [undated, 'open'],
  ];
  time.wall = new Date(`${TODAY}T23:59:59`).getTime();
  expect(await listed()).toEqual([[dueToday, 'open'], ...rest]);
  time.wall += 1000;
  expect(await listed()).toEqual([[dueToday, 'overdue'], ...rest]);
});

test('editing a debt keeps its transactions in step, and deleting it takes them along', async () => {
  const { vault, lend, repay, standing, balance } = await books();
  const mistaken = await lend('70', { direction: 'borrowed', walletId: euros.id });
  const id = await lend('100', { date: daysAgo(2) }, mistaken);
  await repay(id, '40');
  await saveDebt(vault, { amount: '40', personId: ben.id, walletId: bank.id }, id);
  const entries = async () =>
    (await vault.read((reader) => listPostings(reader, {}))).map(({ transaction }) => transaction);
  expect(await standing(id)).toBe('settled 0');
  expect(await entries()).toMatchObject([
    { direction: 'in', amount: '40', walletId: cash.id, personId: ben.id, debtId: id },
    { direction: 'out', amount: '40', walletId: bank.id, personId: ben.id, debtId: id, date: daysAgo(2) },
  ]);

  await deleteDebt(vault, id);
  expect(await entries()).toEqual([]);
  expect(await balance(cash)).toBe('1000');
  await expect(repay(id, '1')).rejects.toThrow('has been deleted');
});

test('the free window hides only what is settled, and Premium shows it until it lapses', async () => {
  const { device, time, lend, repay, overview, view } = await books();
  const date = daysAgo(90);
  const [unsettled, recent, old] = [
    await lend('9', { date }),
    await lend('9', { date }),
    await lend('9', { date }),
  ];
  await repay(unsettled, '1', { date });
  await repay(recent, null, { date: daysAgo(21) });
  await repay(old, null, { date: daysAgo(22) });
  // Past the days in which they can be corrected.
  time.wall = new Date(`${daysAgo(-8)}T12:00`).getTime();

  for (const premium of [false, true, false]) {
    await device.entitlement.simulate({ owned: premium });
    const { settled, hasOlder } = await overview();
    expect(settled.map(({ debt }) => debt.id)).toEqual(premium ? [recent, old] : [recent]);
    expect(hasOlder).toBe(!premium);
    expect(await view(unsettled)).toMatchObject({ events: [{ kind: 'repayment' }, { kind: 'loan' }] });
    expect((await view(recent)).events.map(({ kind }) => kind)).toEqual(
      premium ? ['repayment', 'loan'] : ['repayment'],
    );
    expect((await view(old)) === 'beforeWindow').toBe(!premium);
  }
});

test('a debt that two devices both repaid is overpaid, and can be put right', async () => {
  const { vault, lend, repay, standing } = await books();
  const id = await lend('50');
  await repay(id, '30');
  const clash = anEntry(cash, 'in', '40', { debtId: id, personId: ana.id });
  await save(vault, { transactions: [clash] });
  expect(await standing(id)).toBe('open -20');
  await expect(repay(id, null)).rejects.toThrow('Nothing remains');
  await lend('50', { note: 'Counted twice?' }, id);
  await repay(id, null, {}, clash.id);
  expect(await standing(id)).toBe('settled 0');
});

test('a debt settled by a back-dated repayment stays out of the list, and opens to be corrected', async () => {
  const { vault, time, lend, repay, overview, view } = await books();
  const [id, left] = [await lend('9', { date: daysAgo(400) }), await lend('5', { date: daysAgo(400) })];
  for (const debtId of [id, left]) await repay(debtId, null, { date: daysAgo(365) });
  expect(await overview()).toMatchObject({ unsettled: [], settled: [], hasOlder: true });
  await saveRepayment(vault, id, { date: TODAY }, (await view(id)).events[0].posting.transaction.id);
  expect((await overview()).settled).toMatchObject([{ debt: { id } }]);
  time.wall += 8 * DAY_MS;
  expect(await view(left)).toBe('beforeWindow');
});

test('an amount never follows its debt or repayment into another currency', async () => {
  const { vault, lend, repay, history, balance } = await books();
  const id = await lend('5');
  await expect(saveDebt(vault, { walletId: gold.id }, id)).rejects.toMatchObject({ field: 'amount' });
  await repay(id, '2', { walletId: euros.id, walletAmount: '1.80' });
  const repayment = (await history(id)).repayments[0].transaction.id;
  await expect(saveRepayment(vault, id, { walletId: gold.id }, repayment)).rejects.toMatchObject({
    field: 'walletAmount',
  });
  await saveRepayment(vault, id, { walletId: bank.id }, repayment);
  expect((await history(id)).repayments[0].transaction).toMatchObject({ amount: '2', debtAmount: null });
  expect([await balance(bank), await balance(euros), await balance(gold)]).toEqual(['2', '0', '0']);
});

test('another direction, currency or kind makes another debt, for good; other edits keep the rest as stored', async () => {
  const { vault, lend, history } = await books();
  let id = await lend('5', { note: 'Fare' });
  await saveDebt(vault, { amount: '7' }, id);
  expect(await saveDebt(vault, { note: 'Taxi', walletId: bank.id }, id)).toBe(id);
  expect((await history(id)).opening.transaction).toMatchObject({ amount: '7', note: 'Taxi' });
  await vault.undo();
  for (const change of [{ direction: 'borrowed' }, { walletId: euros.id, amount: '7' }, { earlier: true }]) {
    const before = id;
    id = await saveDebt(vault, change, id);
    expect(await history(before)).toBeNull();
    expect(await vault.read((reader) => listPostings(reader, { debtIds: [before] }))).toEqual([]);
    expect(await history(id)).toMatchObject({ remaining: toMoney('7'), debt: { note: 'Fare' } });
    expect(vault.state.getState().undoable).toBeNull();
  }
});

test('a debt whose person and wallet are gone can be settled, and is named before it reopens', async () => {
  const { vault, lend, repay, standing, history, overview } = await books();
  const id = await lend('50');
  await vault.write(() => [
    removal({ record: 'person', id: ana.id }),
    removal({ record: 'wallet', id: cash.id }),
  ]);
  expect(await overview()).toMatchObject({ totals: { lent: 0n }, unrated: [null] });
  await repay(id, '10', { walletId: bank.id });
  await expect(repay(id, null, { walletId: euros.id })).rejects.toThrow('EUR');
  await repay(id, null, { walletId: bank.id });
  expect(await standing(id)).toBe('settled 0');

  const last = (await history(id)).repayments[0].transaction.id;
  await expect(deleteRepayment(vault, last)).rejects.toThrow('choose its person');
  await expect(saveDebt(vault, { amount: '60' }, id)).rejects.toMatchObject({ field: 'personId' });
  await saveDebt(vault, { personId: ben.id }, id);
  await deleteRepayment(vault, last);
  expect(await standing(id)).toBe('open 40');
});
