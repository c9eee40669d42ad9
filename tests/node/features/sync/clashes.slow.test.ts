import { debtBalances } from '@/database/debts';
import { addLabel, deleteLabel, mergeLabels } from '@/features/labels/labels.service';
import { deleteDebt, saveDebt, saveRepayment } from '@/features/people/debts.service';
import { pictureOf } from '@/features/photos/photos.service';
import { syncRound } from '@/features/sync/sync-round';
import { deleteTransaction, saveTransaction } from '@/features/transactions/transactions.service';
import { deleteWallet } from '@/features/wallets/wallet-deletion.service';
import { saveWallet, setActualBalance, setArchived } from '@/features/wallets/wallets.service';
import { toDecimal } from '@/ledger/money';
import { currencyOf } from '@/ledger/wallet-rules';

import { aCategory, aLoan, anEntry, aPerson, aWallet, TODAY } from '../../../support/ledgers';
import { deviceFarm } from '../../../support/sync-devices';
import { startStandIn } from '../../../support/sync-stand-in';
import { balanceOf, preferencesOf, recordsIn } from '../../../support/transfer';
import { importRows } from './support/actions';

const cash = aWallet({ openingBalance: '100' });
const fund = aWallet({ name: 'Escape fund', openingBalance: '500' });
const bank = aWallet({ name: 'Bank', openingBalance: '1000' });
const empty = aWallet({ name: 'Empty' });
const [mira, noor] = [aPerson('Mira'), aPerson('Noor')];
const [shoes, boots] = [aCategory('Shoes'), aCategory('Boots')];
const loan = aLoan(bank, mira, 'lent', '100');
const fresh = aLoan(bank, mira, 'lent', '50');
const repayment = anEntry(fund, 'in', '30', { debtId: loan.debt.id, personId: mira.id });
const rent = anEntry(fund, 'out', '290');
const transfer = anEntry(fund, 'transfer', '40', { toWalletId: bank.id });
const ROWS = {
  wallets: [cash, fund, bank, empty],
  people: [mira, noor],
  categories: [shoes, boots],
  debts: [loan.debt, fresh.debt],
  transactions: [loan.entry, fresh.entry, repayment, rent, transfer],
};
const BANK = '890';

const spend = (vault, amount, more = {}) =>
  saveTransaction(vault, { walletId: cash.id, direction: 'out', amount, date: TODAY, ...more });
const picture = (text) => pictureOf(Buffer.from(text));

const farm = deviceFarm();
let server;
beforeAll(async () => (server = await startStandIn()));
afterAll(() => server.stop());

describe.each(['the earlier', 'the later'])('when %s device syncs first', (order) => {
  let a, b;
  beforeEach(async () => ([a, b] = await farm.synced(server.url, 2, ROWS)));

  const live = async (kind) =>
    (await recordsIn(a.vault)).filter((one) => one.record === kind && !one.deleted);
  const entriesOf = async ({ id }) =>
    (await live('transaction')).filter(({ walletId, toWalletId }) => walletId === id || toWalletId === id);
  const owed = async () =>
    (await a.vault.read(debtBalances))
      .map(({ debt, remaining }) => `${debt.direction} ${toDecimal(remaining)}`)
      .sort();
  const pictures = async () =>
    Promise.all(
      (await live('photo')).map(async ({ id }) => [id, Buffer.from(await a.vault.readPhoto(id)).toString()]),
    );

  /** A acts, B acts a minute later, each offline; then both sync, and must agree. */
  async function offline(...acts) {
    for (const [at, act] of acts.entries()) {
      a.time.wall = b.time.wall += 60_000;
      await act?.([a, b][at % 2].vault);
    }
    for (const { vault } of order === 'the earlier' ? [a, b, a, b] : [b, a, b, a]) await syncRound(vault);
    expect(await recordsIn(b.vault)).toEqual(await recordsIn(a.vault));
    expect([a, b].map(({ vault }) => preferencesOf(vault).syncSkipped)).toEqual([0, 0]);
  }

  test.each([
    ['renames it', (vault) => saveWallet(vault, { name: 'Holiday' }, fund.id)],
    ['archives it', (vault) => setArchived(vault, fund.id, true)],
    ['edits an entry in it', (vault) => saveTransaction(vault, { note: 'May' }, rent.id)],
    ['edits a transfer from it', (vault) => saveTransaction(vault, { note: 'May' }, transfer.id)],
    ['edits a debt that was repaid into it', (vault) => saveDebt(vault, { note: 'Bike' }, loan.debt.id)],
    [
      'moves that repayment',
      (vault) => saveRepayment(vault, loan.debt.id, { walletId: cash.id }, repayment.id),
    ],
    ['deletes it too', (vault) => deleteWallet(vault, fund.id)],
  ])('a deleted wallet stays deleted, and the rest adds up, if the other %s', async (_, act) => {
    await offline((vault) => deleteWallet(vault, fund.id), act);
    expect((await live('wallet')).map(({ name }) => name).sort()).toEqual(['Bank', 'Cash', 'Empty']);
    expect([await entriesOf(fund), await live('formerWallet')]).toEqual([[], []]);
    expect([await balanceOf(a.vault, bank), await owed()]).toEqual([BANK, ['lent 50', 'lent 70']]);
    const adjustments = (await entriesOf(bank)).filter(({ adjustment }) => adjustment);
    expect(
      adjustments.map(({ direction, amount, origin }) => `${direction} ${amount} ${origin}`).sort(),
    ).toEqual(['in 40 deletedWallet', 'out 30 deletedWallet']);
  });

  test('two wallets that are deleted at once leave nothing of what passed between them', async () => {
    await offline(
      (vault) => deleteWallet(vault, fund.id),
      (vault) => deleteWallet(vault, bank.id),
    );
    expect([await live('transaction'), await live('debt'), await live('formerWallet')]).toEqual([[], [], []]);
  });

  test('a deleted debt stays deleted though its note is edited', async () => {
    await offline(
      (vault) => deleteDebt(vault, loan.debt.id),
      (vault) => saveDebt(vault, { note: 'Bike' }, loan.debt.id),
    );
    expect([await owed(), await balanceOf(a.vault, bank)]).toEqual([['lent 50'], '990']);
  });

  const setTo = (balance) => (vault) => setActualBalance(vault, cash.id, balance);
  const spending = (amount) => (vault) => spend(vault, amount);
  test.each([
    ['set alike twice', [setTo('60'), setTo('60')], '60', 1],
    ['set alike twice, with spending between', [setTo('60'), null, spending('5'), setTo('60')], '55', 2],
    ['set to two figures', [setTo('60'), setTo('70')], '70', 2],
    [
      'set after spending that the other lacked',
      [spending('10'), spending('5'), setTo('60'), setTo('60')],
      '60',
      4,
    ],
    ['set in two steps, and in one', [setTo('80'), null, setTo('60'), setTo('60'), spending('1')], '59', 3],
    ['set on one device while the other spends', [setTo('60'), spending('10')], '50', 2],
  ])('a balance that is %s', async (_, acts, balance, rows) => {
    await offline(...acts);
    expect([await balanceOf(a.vault, cash), (await entriesOf(cash)).length]).toEqual([balance, rows]);
  });

  test('a balance that is set alike again, knowingly, counts again', async () => {
    await offline(setTo('60'));
    await offline(null, (vault) => spend(vault, '40', { direction: 'in' }), null, setTo('60'));
    expect(await balanceOf(a.vault, cash)).toBe('60');
  });

  test('an amount keeps its currency when its wallet gets another, until it has a wallet again', async () => {
    await offline(
      (vault) => saveWallet(vault, { currency: 'JPY' }, empty.id),
      (vault) => spend(vault, '12.50', { walletId: empty.id, direction: 'in' }),
    );
    const { catalog } = a.vault.state.getState();
    const [orphan] = await entriesOf(empty);
    expect([orphan.amount, currencyOf(catalog, empty.id), catalog.wallets.has(empty.id)]).toEqual([
      '12.5',
      'USD',
      false,
    ]);
    await offline((vault) => saveTransaction(vault, { walletId: cash.id }, orphan.id));
    await offline();
    expect([await balanceOf(a.vault, cash), await live('formerWallet')]).toEqual(['112.5', []]);
  });

  test('a repayment does not grow a debt whose direction was flipped, and its money stays', async () => {
    await offline(
      (vault) => saveDebt(vault, { direction: 'borrowed' }, fresh.debt.id),
      (vault) => saveRepayment(vault, fresh.debt.id, { walletId: cash.id, amount: '20', date: TODAY }),
    );
    expect([await owed(), await balanceOf(a.vault, cash)]).toEqual([['borrowed 50', 'lent 70'], '120']);
  });

  test('the same flip, or change of currency, on both devices counts once', async () => {
    const both = async (vault) => {
      await saveDebt(vault, { direction: 'borrowed' }, fresh.debt.id);
      await saveWallet(vault, { currency: 'JPY' }, empty.id);
    };
    await offline(both, both);
    expect([await owed(), await balanceOf(a.vault, bank)]).toEqual([['borrowed 50', 'lent 70'], '990']);
    expect(await live('wallet')).toHaveLength(4);
  });

  test.each([
    ['retaken', 'old', (vault, entry) => saveTransaction(vault, { photo: picture('new') }, entry.id), 'new'],
    ['added', null, (vault, entry) => saveTransaction(vault, { photo: picture('new') }, entry.id), 'new'],
    ['deleted with its entry', 'old', (vault, entry) => deleteTransaction(vault, entry.id), 'old'],
  ])('a photo that is %s survives a later edit of the note', async (_, before, act, after) => {
    await offline((vault) => spend(vault, '9', { photo: before ? picture(before) : 'keep' }));
    const [entry] = await entriesOf(cash);
    await offline(
      (vault) => act(vault, entry),
      (vault) => saveTransaction(vault, { note: 'Lunch' }, entry.id),
    );
    const [{ note, receiptPhotoId }] = await entriesOf(cash);
    expect([note, await pictures()]).toEqual(['Lunch', [[receiptPhotoId, after]]]);
  });

  test('of two retakes the later stays, and a photo for a deleted wallet is erased', async () => {
    const retake = (wallet, text) => (vault) => saveWallet(vault, { photo: picture(text) }, wallet.id);
    await offline(
      retake(cash, 'first'),
      retake(cash, 'second'),
      (vault) => deleteWallet(vault, empty.id),
      retake(empty, 'gone'),
    );
    expect(await pictures()).toEqual([
      [a.vault.state.getState().catalog.wallets.get(cash.id).locationPhotoId, 'second'],
    ]);
  });

  test('a category and a person added on both devices become one of each, with all their entries', async () => {
    const add = (pets, sam) => async (vault) => {
      const personId = await addLabel(vault, 'person', sam);
      await spend(vault, '4', { categoryId: await addLabel(vault, 'expense', pets), personId });
      await saveDebt(vault, { personId, direction: 'lent', walletId: empty.id, amount: '1', date: TODAY });
    };
    await offline(add('Pets', 'Sam'), add('pets', 'Sam'));
    const [pets, ...otherPets] = (await live('category')).filter(({ name }) => /pets/i.test(name));
    const [sam, ...otherSams] = (await live('person')).filter(({ name }) => name === 'Sam');
    expect([otherPets, otherSams]).toEqual([[], []]);
    expect(await entriesOf(cash)).toMatchObject(Array(2).fill({ categoryId: pets.id, personId: sam.id }));
    expect((await live('debt')).filter(({ personId }) => personId === sam.id)).toHaveLength(2);
  });

  test('a file imported on both devices counts once', async () => {
    await offline(
      (vault) => importRows(vault, 4),
      (vault) => importRows(vault, 6),
    );
    const imported = (await live('wallet')).filter(({ currency }) => currency === 'EUR');
    expect((await Promise.all(imported.map((wallet) => balanceOf(a.vault, wallet)))).sort()).toEqual([
      '780',
      '90',
    ]);
    expect(await live('category')).toHaveLength(3);
  });

  test('an entry follows its category into a merge, and opposite merges lose no category', async () => {
    await offline(
      (vault) => mergeLabels(vault, noor.id, mira.id),
      (vault) => spend(vault, '4', { personId: noor.id, categoryId: shoes.id }),
      (vault) => mergeLabels(vault, shoes.id, boots.id),
      (vault) => mergeLabels(vault, boots.id, shoes.id),
    );
    const [category, ...others] = await live('category');
    expect([await entriesOf(cash), others]).toMatchObject([
      [{ personId: mira.id, categoryId: category.id }],
      [],
    ]);
  });

  test('a debt keeps its person, and a refund its category', async () => {
    await offline(
      async (vault) => {
        await deleteLabel(vault, { ...noor, record: 'person' });
        await deleteLabel(vault, { ...shoes, record: 'category' });
        await deleteLabel(vault, { ...boots, record: 'category' });
      },
      async (vault) => {
        await saveDebt(vault, { personId: noor.id }, fresh.debt.id);
        await spend(vault, '4', { direction: 'in', categoryId: shoes.id });
        await spend(vault, '5', { categoryId: boots.id });
      },
    );
    expect([...(await live('person')), ...(await live('category'))].map(({ name }) => name).sort()).toEqual([
      'Mira',
      'Noor',
      'Shoes',
    ]);
  });
});
