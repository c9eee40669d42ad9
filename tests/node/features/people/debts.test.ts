import { debtHistory } from '@/database/debts';
import { listPostings } from '@/database/postings';
import { sumPostings, walletBalances } from '@/database/sums';
import { debtOverview, debtView } from '@/features/people/debt-views';
import { deleteDebt, deleteRepayment, saveDebt, saveRepayment } from '@/features/people/debts.service';
import { EARNED_AND_SPENT } from '@/ledger/flows';
import { toDecimal, toMoney } from '@/ledger/money';
import { removal } from '@/ledger/records';

import { installed, save } from '../../../support/devices';
import { aLedger, anEntry, aPerson, aWallet, daysAgo, TODAY } from '../../../support/ledgers';

const cash = aWallet({ openingBalance: '1000' });
const bank = aWallet({ name: 'Bank' });
const tin = aWallet({ name: 'Tin', archived: true });
const euros = aWallet({ name: 'Euros', currency: 'EUR' });
const gold = aWallet({ name: 'Gold', type: 'gold', currency: 'XAU-G' });
const [ana, ben] = [aPerson('Ana'), aPerson('Ben')];

async function books() {
  const rates = { EUR: { '2020-01': '1.1' } };
  const opened = await installed({
    ledger: aLedger({ wallets: [cash, bank, tin, euros, gold], people: [ana, ben], rates }),
  });
  const { vault } = opened;
  const usual = { walletId: cash.id, date: TODAY, note: null };
  const history = (id) => vault.read((reader) => debtHistory(reader, id));
  return {
    ...opened,
    history,
    lend: (amount, more = {}, id?) =>
      saveDebt(vault, { ...usual, personId: ana.id, direction: 'lent', dueDate: null, amount, ...more }, id),
    repay: (debtId, amount, more = {}, id?) =>
      saveRepayment(vault, debtId, { ...usual, amount, ...more }, id),
    standing: (id) => history(id).then(({ status, remaining }) => `${status} ${toDecimal(remaining)}`),
    balance: async ({ id }) => toDecimal((await vault.read(walletBalances)).get(id)),
    overview: () => vault.read(debtOverview),
    view: (id) => vault.read((reader) => debtView(reader, id)),
  };
}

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
    sumPostings(reader, { flows: EARNED_AND_SPENT }, { by: 'flow', per: 'rate' }),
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
    [() => repay(id, '5', { walletId: euros.id }), 'walletId', /USD/],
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
  const id = await lend('70', { direction: 'borrowed', walletId: euros.id });
  await lend('100', { date: daysAgo(2) }, id);
  await repay(id, '40');
  await lend('40', { personId: ben.id, walletId: bank.id, date: null }, id);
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
  const { device, lend, repay, overview, view } = await books();
  const date = daysAgo(90);
  const [unsettled, recent, old] = [
    await lend('9', { date }),
    await lend('9', { date }),
    await lend('9', { date }),
  ];
  await repay(unsettled, '1', { date });
  await repay(recent, null, { date: daysAgo(29) });
  await repay(old, null, { date: daysAgo(30) });

  for (const premium of [false, true, false]) {
    await device.entitlement.simulate({ owned: premium });
    const { settled, hasOlder } = await overview();
    expect(settled.map(({ debt }) => debt.id)).toEqual(premium ? [recent, old] : [recent]);
    expect(hasOlder).toBe(!premium);
    expect(await view(unsettled)).toMatchObject({ opening: { flow: 'debtOut' }, repayments: [{}] });
    const { opening, repayments } = await view(recent);
    expect([Boolean(opening), repayments.length]).toEqual([premium, 1]);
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

test('a debt whose person and wallet were deleted elsewhere can be edited and settled', async () => {
  const { vault, lend, repay, standing, overview } = await books();
  const id = await lend('50');
  await vault.write(() => [
    removal({ record: 'person', id: ana.id }),
    removal({ record: 'wallet', id: cash.id }),
  ]);
  expect(await overview()).toMatchObject({ totals: { lent: 0n }, unrated: [null] });
  await lend('60', {}, id);
  await repay(id, '10', { walletId: bank.id });
  await expect(repay(id, null, { walletId: euros.id })).rejects.toThrow('USD');
  await repay(id, null, { walletId: bank.id });
  expect(await standing(id)).toBe('settled 0');
});
