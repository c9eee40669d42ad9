import { debtBalances } from '@/database/debts';
import { readPostingPage } from '@/features/history/history.repository';
import { ratesByCurrency } from '@/features/rates/rates.repository';
import { deleteRate, setBaseCurrency, setRate } from '@/features/rates/rates.service';
import { usualWalletId } from '@/features/transactions/transactions.repository';
import { deleteTransaction } from '@/features/transactions/transactions.service';
import { debtsAffected, deleteWallet } from '@/features/wallets/wallet-deletion.service';
import { saveWallet, setActualBalance, setArchived } from '@/features/wallets/wallets.service';
import { toDecimal } from '@/ledger/money';
import { NeedsPremium } from '@/ledger/refusal';

import { add, catalogOf, home, open, postingsOf, refusal, walletInput } from '../../../support/bookkeeping';
import { CODE, relaunch, vaultOf } from '../../../support/devices';
import { aCategory, aLoan, anEntry, aPerson, aWallet, daysAgo } from '../../../support/ledgers';

test('balances are exact in every currency, also after a restart', async () => {
  const yen = aWallet({ name: 'Yen', currency: 'JPY', openingBalance: '8400' });
  const ether = aWallet({
    name: 'Ether',
    type: 'crypto',
    currency: 'ETH',
    openingBalance: '12.000000000000000001',
  });
  const { vault, gate } = await open({ wallets: [yen, ether] });
  await add(vault, yen, 'out', '650');
  await add(vault, ether, 'out', '0.000000000000000002');
  await expect(add(vault, yen, 'out', '0.5')).rejects.toMatchObject(refusal(/no decimal places/, 'amount'));

  const again = await relaunch(gate);
  await again.unlock(CODE);
  expect(await home(vaultOf(again))).toMatchObject({
    balances: ['7750', '11.999999999999999999'],
    leftOut: ['Yen', 'Ether'],
  });
});

test('transfers and adjustments move balances, but are neither income nor spending', async () => {
  const [cash, bank, euros] = [aWallet(), aWallet(), aWallet({ currency: 'EUR' })];
  const food = aCategory('Food');
  const { vault } = await open({ wallets: [cash, bank, euros], categories: [food] });
  await add(vault, cash, 'in', '900');
  const lunch = await add(vault, cash, 'out', '45', { categoryId: food.id });
  await add(vault, cash, 'out', '40', { categoryId: food.id }, lunch);
  await add(vault, cash, 'transfer', '300', { toWalletId: bank.id, toAmount: '1', categoryId: food.id });
  await add(vault, bank, 'transfer', '100', { toWalletId: euros.id, toAmount: '91.5' });
  await setActualBalance(vault, cash.id, '-5');
  await setActualBalance(vault, cash.id, '-5');
  expect(await home(vault)).toMatchObject({ income: '900', spending: '40', balances: ['-5', '200', '91.5'] });
  expect(await postingsOf(vault, { categoryIds: [food.id] })).toHaveLength(1);

  const [adjustment, ...others] = await postingsOf(vault, { flows: ['adjustedIn', 'adjustedOut'] });
  expect(others).toEqual([]);
  await add(vault, cash, 'out', '60', {}, adjustment.transaction.id);
  await deleteTransaction(vault, lunch);
  expect(await home(vault)).toMatchObject({ spending: '0', balances: ['540', '200', '91.5'] });

  const transfer = (to) => add(vault, cash, 'transfer', '1', { toWalletId: to?.id });
  await expect(transfer(cash)).rejects.toMatchObject(refusal(/two different/, 'toWalletId'));
  await expect(transfer(euros)).rejects.toMatchObject(refusal(/amount received/, 'toAmount'));
  await expect(transfer(null)).rejects.toMatchObject(refusal(/Choose a wallet/, 'toWalletId'));
  await expect(add(vault, cash, 'out', '1', {}, lunch)).rejects.toThrow(/deleted/);
});

test('the total converts at the rate in force, and names what has none', async () => {
  const wallets = [
    aWallet({ currency: 'EUR', openingBalance: '200' }),
    aWallet({ name: 'Lira', heldSince: '2020-01-05', currency: 'TRY', openingBalance: '3000' }),
    aWallet({ name: 'Gold', type: 'gold', currency: 'GOLD-G', openingBalance: '10' }),
  ];
  const { vault } = await open({ baseCurrency: 'EUR', wallets });
  await setRate(vault, { currency: 'TRY', month: '2020-01', rate: '0.1' });
  await setRate(vault, { currency: 'TRY', month: '2021-06', rate: '0.03' });
  await setRate(vault, { currency: 'try', month: '2021-06', rate: '0.025' });
  expect(await home(vault)).toMatchObject({ total: '275', leftOut: ['Gold'] });

  await setBaseCurrency(vault, 'TRY');
  expect(await home(vault)).toMatchObject({ total: '3000', leftOut: ['Cash', 'Gold'] });
  await setBaseCurrency(vault, 'EUR');
  const [, { rates }] = ratesByCurrency(catalogOf(vault));
  expect(rates.map(({ rate }) => rate)).toEqual(['0.025', '0.1']);
  await deleteRate(vault, rates[0]);
  expect((await home(vault)).total).toBe('500');
});

test('the free tier holds 8 wallets in use; archived ones still count in the total', async () => {
  const wallets = Array.from({ length: 8 }, () => aWallet({ openingBalance: '1' }));
  const [first] = wallets;
  const kept = anEntry(first, 'in', '2');
  const { vault, device } = await open({ wallets, transactions: [kept] });
  await expect(saveWallet(vault, walletInput())).rejects.toBeInstanceOf(NeedsPremium);

  await setArchived(vault, first.id, true);
  await saveWallet(vault, walletInput());
  await expect(setArchived(vault, first.id, false)).rejects.toBeInstanceOf(NeedsPremium);
  await expect(add(vault, first, 'in', '1')).rejects.toMatchObject(refusal(/archived/, 'walletId'));
  await expect(add(vault, wallets[1], 'transfer', '1', { toWalletId: first.id })).rejects.toThrow(/archived/);
  await add(vault, first, 'in', '3', {}, kept.id);
  expect((await home(vault)).total).toBe('11');
  expect(await vault.read(usualWalletId)).toBe(wallets[1].id);

  await device.entitlement.simulate({ owned: true });
  await setArchived(vault, first.id, false);
  await device.entitlement.simulate({ owned: false });
  await saveWallet(vault, walletInput({ name: ' Renamed ' }), first.id);
  expect(catalogOf(vault).wallets.get(first.id)).toMatchObject({ name: 'Renamed', archived: false });
});

test('a wallet is checked by field, and its currency is fixed once used', async () => {
  const [used, unused] = [aWallet(), aWallet()];
  const { vault } = await open({
    wallets: [used, unused],
    transactions: [anEntry(used, 'in', '1', { date: daysAgo(400) })],
  });
  const save = (more, id?) => saveWallet(vault, walletInput(more), id);
  await expect(save({ name: '  ' })).rejects.toMatchObject(refusal(/Enter a name/, 'name'));
  await expect(save({ currency: 'DOGE' })).rejects.toMatchObject(refusal(/ticker/, 'currency'));
  await expect(save({ currency: 'JPY', openingBalance: '1.5' })).rejects.toMatchObject({
    field: 'openingBalance',
  });
  await expect(save({ currency: 'EUR' }, used.id)).rejects.toMatchObject(refusal(/fixed/, 'currency'));
  const renewed = await save({ type: 'crypto', currency: 'doge' }, unused.id);
  expect(catalogOf(vault).wallets.get(renewed).currency).toBe('DOGE');
  expect([...catalogOf(vault).wallets.keys()]).toEqual([used.id, renewed]);
  expect(renewed).not.toBe(unused.id);
});

test('deleting a wallet changes no other balance, and names the debts it affects', async () => {
  const [a, b, euros] = [aWallet({ openingBalance: '500' }), aWallet(), aWallet({ currency: 'EUR' })];
  const mira = aPerson('Mira');
  const own = aLoan(a, mira, 'lent', '80', { date: daysAgo(90) });
  const other = aLoan(b, mira, 'lent', '30');
  const settled = aLoan(b, mira, 'borrowed', '4');
  const transactions = [
    anEntry(a, 'transfer', '500', { toWalletId: b.id }),
    anEntry(a, 'transfer', '10', { toWalletId: euros.id, toAmount: '9', date: daysAgo(200) }),
    anEntry(euros, 'transfer', '2', { toWalletId: a.id, toAmount: '3' }),
    anEntry(a, 'out', '7'),
    own.entry,
    anEntry(b, 'in', '20', { debtId: own.debt.id }),
    other.entry,
    anEntry(a, 'in', '12', { debtId: other.debt.id }),
    settled.entry,
    anEntry(a, 'out', '4', { debtId: settled.debt.id }),
  ];
  const { vault } = await open({
    wallets: [a, b, euros],
    people: [mira],
    debts: [own.debt, other.debt, settled.debt],
    transactions,
  });
  await expect(deleteTransaction(vault, other.entry.id)).rejects.toThrow(/through its debt/);
  expect(await vault.read((reader) => debtsAffected(reader, a.id))).toMatchObject({
    deleted: [{ id: own.debt.id }],
    repaidHere: [{ id: other.debt.id }, { id: settled.debt.id }],
  });

  await deleteWallet(vault, a.id);
  expect(await home(vault)).toMatchObject({ balances: ['494', '7'], income: '0', spending: '0' });
  expect((await postingsOf(vault)).map(({ flow }) => flow).sort()).toEqual([
    'adjustedIn',
    'adjustedIn',
    'adjustedIn',
    'adjustedOut',
    'adjustedOut',
    'debtIn',
    'debtIn',
    'debtOut',
    'debtOut',
  ]);
  expect(
    (await vault.read(debtBalances)).map(({ debt, remaining }) => [debt.id, toDecimal(remaining)]),
  ).toEqual([
    [other.debt.id, '18'],
    [settled.debt.id, '0'],
  ]);
});

test('on 31 March a free list pages back to 2 March and says that more is kept', async () => {
  const cash = aWallet();
  const on = (date) => anEntry(cash, 'out', '1', { date });
  const transactions = [
    on('2026-03-01'),
    on('2026-03-02'),
    ...Array.from({ length: 119 }, () => on('2026-03-31')),
  ];
  const { vault } = await open(
    { wallets: [cash], transactions },
    { now: new Date('2026-03-31T23:30').getTime() },
  );
  const pages = [];
  do pages.push(await vault.read((reader) => readPostingPage(reader, {}, pages.at(-1)?.next ?? null)));
  while (pages.at(-1).next);

  const listed = pages.flatMap(({ postings }) => postings.map(({ transaction }) => transaction.id));
  expect(listed).toEqual(
    transactions
      .slice(1)
      .map(({ id }) => id)
      .reverse(),
  );
  expect(pages.map(({ withheld }) => withheld)).toEqual([false, false, true]);
  expect(await home(vault)).toMatchObject({ total: '-121', spending: '120' });
});
