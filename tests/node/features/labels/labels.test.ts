import { distinctOptions, searchOptions } from '@/components/forms/picker-options';
import { listPostings } from '@/database/postings';
import { wholeHistory } from '@/database/reader';
import { walletBalances } from '@/database/sums';
import { categoryIcon } from '@/features/labels/category-icon';
import { addLabel, deleteLabel, editLabel, mergeLabels } from '@/features/labels/labels.service';
import { forgiveDebt, saveDebt } from '@/features/people/debts.service';
import { foldText, nameKey } from '@/ledger/text-match';

import { installed } from '../../../support/devices';
import { aCategory, aLedger, aLoan, anEntry, aPerson, aWallet, daysAgo } from '../../../support/ledgers';

const cash = aWallet();
const [shoes, clothes, wages] = [aCategory('Shoes'), aCategory('Clothes'), aCategory('Wages', 'income')];
const [mum, mother] = [aPerson('Mum'), aPerson('Mother')];
const loan = aLoan(cash, mum, 'lent', '20', { date: daysAgo(90) });
let vault;
const catalog = () => vault.state.getState().catalog;
const count = async (filter) =>
  (await vault.read((reader) => listPostings(wholeHistory(reader), filter))).length;

beforeAll(async () => {
  const transactions = [
    loan.entry,
    anEntry(cash, 'in', '20', { debtId: loan.debt.id, personId: mum.id, date: daysAgo(80) }),
    anEntry(cash, 'out', '60', { categoryId: shoes.id, personId: mum.id }),
    anEntry(cash, 'in', '0.50', { categoryId: shoes.id, date: daysAgo(70) }),
  ];
  const rows = {
    wallets: [cash],
    categories: [shoes, clothes, wages],
    people: [mum, mother],
    debts: [loan.debt],
  };
  ({ vault } = await installed({ ledger: aLedger({ ...rows, transactions }) }));
});

test('a name that exists is refused, whatever its case and spacing, and an accent makes another', async () => {
  const inUse = { field: 'name', message: expect.stringMatching(/already in use/) };
  await addLabel(vault, 'person', 'Thu Le');
  await expect(addLabel(vault, 'person', ' thu  LE ')).rejects.toMatchObject(inUse);
  const other = await addLabel(vault, 'person', 'Thư Le');
  await expect(editLabel(vault, other, { name: 'THU LE' })).rejects.toMatchObject(inUse);
  await expect(addLabel(vault, 'expense', 'x'.repeat(31))).rejects.toThrow('30 characters');
  await expect(addLabel(vault, 'person', '\u200b')).rejects.toThrow('Enter a name');
  expect(await addLabel(vault, 'income', 'Shoes')).not.toBe(shoes.id);
});

test('a chosen icon outlives a rename, and one from a newer release gives way to the name', async () => {
  const id = await addLabel(vault, 'expense', 'Rex', { icon: 'pets' });
  await editLabel(vault, id, { name: 'Rex food' });
  expect(categoryIcon(catalog().categories.get(id))).toBe('pets');
  expect(categoryIcon({ name: 'Rex food', icon: 'hologram' })).toBe('food');
  await deleteLabel(vault, catalog().categories.get(id));
  expect(catalog().categories.has(id)).toBe(false);
  await vault.undo();
  expect(catalog().categories.get(id)).toMatchObject({ name: 'Rex food', icon: 'pets' });
});

test('a refund never becomes income', async () => {
  await expect(deleteLabel(vault, catalog().categories.get(shoes.id))).rejects.toThrow('refunds');
  await expect(mergeLabels(vault, shoes.id, wages.id)).rejects.toThrow('same kind');
  await expect(mergeLabels(vault, shoes.id, shoes.id)).rejects.toThrow('another');
});

test('merging moves every entry and debt, also outside the free window, and can be undone', async () => {
  await mergeLabels(vault, shoes.id, clothes.id);
  expect([catalog().categories.has(shoes.id), await count({ categoryIds: [clothes.id] })]).toEqual([
    false,
    2,
  ]);
  await vault.undo();
  expect([catalog().categories.has(shoes.id), await count({ categoryIds: [shoes.id] })]).toEqual([true, 2]);

  await mergeLabels(vault, mum.id, mother.id);
  expect([catalog().people.has(mum.id), await count({ personIds: [mother.id] })]).toEqual([false, 3]);
  expect(catalog().debts.get(loan.debt.id).personId).toBe(mother.id);
  await vault.undo();
  expect([catalog().debts.get(loan.debt.id).personId, await count({ personIds: [mum.id] })]).toEqual([
    mum.id,
    3,
  ]);
});

test('an open debt keeps its person; settled ones go with them, however old, and no balance changes', async () => {
  const id = await saveDebt(vault, { personId: mum.id, walletId: cash.id, amount: '7' });
  await expect(deleteLabel(vault, catalog().people.get(mum.id))).rejects.toThrow('open debt');
  await forgiveDebt(vault, id, vault.today());
  const balances = await vault.read(walletBalances);
  await deleteLabel(vault, catalog().people.get(mum.id));
  expect([catalog().people.has(mum.id), catalog().debts.size]).toEqual([false, 0]);
  expect(await vault.read(walletBalances)).toEqual(balances);
  expect(await count({ flows: ['adjustedIn', 'adjustedOut'] })).toBe(3);
  expect(vault.state.getState().undoable).toBeNull();
});

test.each([
  ['Thư Đặng', 'thu dang'],
  ['Straße', 'STRASSE'],
  ['İstanbul Işık', 'istanbul isik'],
  ['Łódź', 'lodz'],
  ['οδός', 'ΟΔΟΣ'],
  ['Ёлка', 'елка'],
  ['أَحْمَد', 'احمد'],
  ['שָׁלוֹם', 'שלום'],
  ['ｶﾞｽ', 'がす'],
])('a search for %s and for %s is the same, though they are different names', (one, other) => {
  expect(foldText(one)).toBe(foldText(other));
  expect(nameKey(one)).not.toBe(nameKey(other));
});

test('the vowel signs of an Indic script are letters to a search', () => {
  expect(foldText('किला')).not.toBe(foldText('काला'));
});

test('a picker finds words in any order, and no two of its options read the same', () => {
  const titles = (options) => options.map(({ title }) => title);
  const options = ['José Ruiz', 'Ana', 'ana', 'Ana (2)'].map((title, at) => ({ value: String(at), title }));
  expect(titles(searchOptions(options, ' ruiz JOSE'))).toEqual(['José Ruiz']);
  expect(new Set(titles(distinctOptions(options)).map(nameKey)).size).toBe(4);
});
