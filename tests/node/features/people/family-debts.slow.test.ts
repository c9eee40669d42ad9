import { debtEvents } from '@/database/debts';
import {
  forgiveDebt,
  saveDebt,
  savePayment,
  saveRepayment,
  unforgiveDebt,
} from '@/features/people/debts.service';
import { apportion } from '@/features/people/payment-split';
import { personStatement } from '@/features/people/person-statement';
import { readPerson } from '@/features/people/person.repository';
import { readDueDays } from '@/features/reminders/due-days';
import { toDecimal, toMoney } from '@/ledger/money';
import { formatMoney } from '@/ledger/money-format';
import { numberStyleOf } from '@/ledger/number-style';

import { save } from '../../../support/devices';
import { anEntry, daysAgo, TODAY } from '../../../support/ledgers';
import { ana, bank, ben, books, cash, euros, gold } from './support/books';

const FROM_ANA = { personId: ana.id, direction: 'lent', currency: 'USD' };
const pay = (vault, amount, more = {}) =>
  savePayment(vault, FROM_ANA, { walletId: bank.id, date: TODAY, note: null, amount, ...more });

test('an earlier debt moves no wallet, and a loan can become one and keep its repayments', async () => {
  const { vault, lend, repay, standing, balance } = await books();
  const id = await lend('300', { earlier: true, date: daysAgo(500) });
  expect([await standing(id), await balance(cash)]).toEqual(['open 300', '1000']);
  await expect(repay(id, '1', { date: daysAgo(501) })).rejects.toThrow('before the loan');
  await repay(id, '120');
  expect([await standing(id), await balance(cash)]).toEqual(['open 180', '1120']);

  const moved = await saveDebt(vault, { earlier: false }, id);
  expect([await standing(moved), await balance(cash)]).toEqual(['open 180', '820']);
  const again = await saveDebt(vault, { earlier: true }, moved);
  expect([await standing(again), await balance(cash)]).toEqual(['open 180', '1120']);
});

test('forgiving settles what remains, moves no wallet, ends the reminder and can be undone', async () => {
  const { vault, lend, repay, standing, balance, history, overview } = await books();
  const id = await lend('100', { date: daysAgo(90), dueDate: daysAgo(50) });
  await repay(id, '30', { date: daysAgo(80) });
  await forgiveDebt(vault, id, daysAgo(40));
  const lines = async () =>
    debtEvents(await history(id)).map(({ kind, owed }) => `${kind} ${toDecimal(owed)}`);
  expect([await standing(id), await balance(cash)]).toEqual(['settled 0', '930']);
  expect(await lines()).toEqual(['forgiven -70', 'repayment -30', 'loan 100']);
  expect(await vault.read(readDueDays)).toEqual([]);
  expect((await overview()).settled).toMatchObject([{ debt: { id } }]);
  await expect(repay(id, '1')).rejects.toThrow('more than remains');
  await expect(forgiveDebt(vault, id, TODAY)).rejects.toThrow('Nothing remains');

  const repayment = (await history(id)).repayments[0].transaction.id;
  await expect(saveRepayment(vault, id, { date: TODAY }, repayment)).rejects.toThrow('forgiven');
  await saveRepayment(vault, id, { amount: '45' }, repayment);
  expect(await lines()).toEqual(['forgiven -55', 'repayment -45', 'loan 100']);
  await unforgiveDebt(vault, id);
  expect(await standing(id)).toBe('overdue 55');
});

test('a repayment in another currency moves one amount and counts as the other', async () => {
  const { lend, repay, standing, balance } = await books();
  const id = await lend('100', { direction: 'borrowed' });
  await repay(id, '22', { walletId: euros.id, walletAmount: '20' });
  await repay(id, '22', { walletId: euros.id, walletAmount: '21' });
  expect([await standing(id), await balance(euros)]).toEqual(['open 56', '-41']);
  await expect(repay(id, '57', { walletId: euros.id, walletAmount: '1' })).rejects.toThrow(
    'more than remains',
  );
  await repay(id, null, { walletId: gold.id, walletAmount: '0.625' });
  expect([await standing(id), await balance(gold)]).toEqual(['settled 0', '-0.625']);
});

test('one payment goes to that person’s debts of one direction and currency, earliest due first', async () => {
  const { vault, lend, standing, balance, history } = await books();
  const date = daysAgo(9);
  const ids = [
    await lend('40', { date }),
    await lend('50', { date, dueDate: daysAgo(-20) }),
    await lend('30', { date: daysAgo(2), dueDate: daysAgo(-5), earlier: true }),
  ];
  const others = [];
  for (const other of [
    { personId: ben.id },
    { direction: 'borrowed' },
    { walletId: euros.id, earlier: true },
  ])
    others.push(await lend('7', { date, dueDate: TODAY, ...other }));
  const standings = (of = ids) => Promise.all(of.map(standing));

  await expect(pay(vault, '120.01')).rejects.toThrow('more than remains');
  await expect(pay(vault, '1', { date: daysAgo(10) })).rejects.toMatchObject({ field: 'date' });
  await expect(pay(vault, '1', { date: daysAgo(-1) })).rejects.toMatchObject({ field: 'date' });
  await pay(vault, '60', { date: daysAgo(5) });
  expect(await standings()).toEqual(['open 30', 'settled 0', 'open 30']);
  await vault.undo();
  await pay(vault, '60');
  expect([await standings(), await balance(bank)]).toEqual([['open 40', 'open 20', 'settled 0'], '60']);

  await pay(vault, null, { walletId: euros.id, walletAmount: '50' });
  expect([await standings(), await balance(euros)]).toEqual([Array(3).fill('settled 0'), '50']);
  expect((await history(ids[0])).repayments[0].transaction).toMatchObject({
    amount: '33.33',
    debtAmount: '40',
  });
  expect(await standings(others)).toEqual(Array(3).fill('open 7'));
});

test.each([
  ['100', ['1', '1', '1'], 0, ['33', '34', '33']],
  ['1.00', ['1', '100000'], 2, ['0.01', '0.99']],
  ['1.00', ['100000', '1', '1'], 2, ['0.98', '0.01', '0.01']],
  ['0.01', ['5', '5'], 2, undefined],
])('%s over %j is divided exactly, with no empty part', (total, weights, places, parts) => {
  expect(apportion(toMoney(total), weights.map(toMoney), places)?.map(toDecimal)).toEqual(parts);
});

test('a person’s page has every currency, and their statement nothing of anyone else', async () => {
  const { vault, lend } = await books({ premium: true });
  expect(await vault.read((reader) => readPerson(reader, ana.id))).toMatchObject({
    unsettled: [],
    dealings: [],
  });
  await lend('500', { date: '2024-03-03', dueDate: '2024-09-01', note: 'Do not tell Ben' });
  await lend('10', { date: '2024-03-04', dueDate: '2024-04-04' });
  await forgiveDebt(vault, await lend('40', { date: '2023-12-24', earlier: true }), '2024-04-01');
  await pay(vault, '120', { date: '2024-05-10', walletId: euros.id, walletAmount: '100' });
  await lend('90', { date: '2024-06-01', direction: 'borrowed' });
  await lend('25', { date: '2024-07-01', walletId: euros.id });
  await lend('777', { personId: ben.id });
  const withAna = { personId: ana.id };
  await save(vault, {
    transactions: [
      anEntry(cash, 'out', '10', withAna),
      anEntry(euros, 'out', '10', withAna),
      anEntry(gold, 'in', '2', withAna),
    ],
  });

  const view = await vault.read((reader) => readPerson(reader, ana.id));
  expect(view.dealings).toMatchObject([
    { expense: { value: toMoney('21') }, income: { value: 0n } },
    { selection: { currency: 'XAU-G' }, income: { value: toMoney('2') } },
  ]);
  const amount = (value, currency, options) =>
    formatMoney(
      typeof value === 'string' ? toMoney(value) : value,
      currency,
      numberStyleOf('en-US'),
      options,
    );
  const text = await vault.read((reader) =>
    personStatement({ ...reader, today: '2024-12-31' }, { amount }, ana),
  );
  expect(text.split('\n')).toEqual([
    'Statement for Ana',
    '31 Dec 2024',
    '',
    '24 Dec 2023: You already owed $40.00',
    '3 Mar 2024: I lent you $500.00 (due 1 Sep 2024)',
    '4 Mar 2024: I lent you $10.00',
    '1 Apr 2024: I forgave $40.00',
    '10 May 2024: You repaid $120.00 (paid as €100.00)',
    'You owe me: $390.00',
    '',
    '1 Jun 2024: You lent me $90.00',
    'I owe you: $90.00',
    '',
    'On balance you owe me: $300.00',
    '',
    '1 Jul 2024: I lent you €25.00',
    'You owe me: €25.00',
  ]);
  const free = await vault.read((reader) =>
    personStatement({ ...reader, visibleFrom: '2024-03-20' }, { amount }, ana),
  );
  expect(free).toContain('20 Mar 2024: You already owed $40.00\n1 Apr 2024: I forgave $40.00');
});
