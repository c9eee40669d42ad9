import { applyImport, openFile, previewImport } from '@/features/exchange/import.service';
import { undoImport } from '@/features/exchange/undo-import.service';
import { addLabel, deleteLabel, editLabel, kindOf, mergeLabels } from '@/features/labels/labels.service';
import {
  deleteDebt,
  deleteRepayment,
  forgiveDebt,
  saveDebt,
  savePayment,
  saveRepayment,
  unforgiveDebt,
} from '@/features/people/debts.service';
import { pictureOf } from '@/features/photos/photos.service';
import { deleteRate, setBaseCurrency, setRate } from '@/features/rates/rates.service';
import { deleteTransactions, setCategoryOf, setPersonOf } from '@/features/transactions/bulk-edit.service';
import { deleteTransaction, saveTransaction } from '@/features/transactions/transactions.service';
import { deleteWallet } from '@/features/wallets/wallet-deletion.service';
import { saveWallet, setActualBalance, setArchived } from '@/features/wallets/wallets.service';
import { monthOf } from '@/ledger/calendar';
import { Refusal } from '@/ledger/refusal';

import { daysAgo } from '../../../../support/ledgers';
import { aFile } from '../../exchange/support/files';

const CURRENCIES = ['USD', 'USD', 'EUR', 'JPY'];
const NAMES = ['Pets', 'pets', 'Sam', 'Mira', 'Shoes'];

const SHEET = `date,account,category,amount,currency,converted amount,currency,description
  2025-03-01,Card,Initial balance 'Card',900,EUR,0,EUR,
  2025-03-14,Card,Pets,-20,EUR,0,EUR,Vet
  2025-03-15,Card,To 'Euros',-100,EUR,0,EUR,
  2025-03-15,Euros,From 'Card',100,EUR,0,EUR,
  2025-03-16,Euros,Shoes,-5,EUR,0,EUR,Laces
  2025-03-16,Euros,Shoes,-5,EUR,0,EUR,Laces`.split('\n');

export async function importRows(vault, count) {
  const [table] = await openFile(vault, aFile(SHEET.slice(0, 1 + count).join('\n')));
  await applyImport(vault, await previewImport(vault, { table, answers: {}, choices: {} }));
}

/** What an owner can do through the screens, each with how often it is chosen. `held` is what the device shows. */
export function actionsOn(vault, held, { int, pick }) {
  function any(kind, wanted = (_) => true) {
    const found = held.filter((one) => one.record === kind && !one.deleted && wanted(one));
    if (found.length === 0) throw new Refusal('There is none.');
    return pick(found);
  }
  const amount = () => String(1 + int(60));
  const note = () => `note ${int(1000)}`;
  const photo = () => pictureOf(Buffer.from(`picture ${int(1e9)}`));
  const date = () => daysAgo(400 + int(3));
  const label = () => any(pick(['category', 'person']));
  const { debts, wallets } = vault.state.getState().catalog;
  const entry = () => any('transaction', ({ debtId }) => !debts.has(debtId));
  const repayment = () =>
    any(
      'transaction',
      ({ debtId, direction }) => debts.get(debtId)?.direction === (direction === 'in' ? 'lent' : 'borrowed'),
    );
  const payment = () => ({
    walletId: any('wallet').id,
    amount: pick([null, '1', '5']),
    walletAmount: amount(),
    date: daysAgo(390),
    note: null,
  });
  const add = (more) =>
    saveTransaction(vault, {
      walletId: any('wallet').id,
      direction: pick(['in', 'out']),
      amount: amount(),
      date: date(),
      ...more,
    });
  const editEntry = (change) => saveTransaction(vault, change, entry().id);
  const editWallet = (change) => saveWallet(vault, change, any('wallet').id);
  const several = () => [...new Set([1, 2, 3].map(() => any('transaction').id))];
  const editDebt = (change) => saveDebt(vault, change, any('debt').id);

  return {
    add: [3, () => add({ categoryId: any('category').id, personId: any('person').id })],
    addWithPhoto: [2, () => add({ photo: photo() })],
    transfer: [2, () => add({ direction: 'transfer', toWalletId: any('wallet').id, toAmount: amount() })],
    refund: [
      1,
      () => add({ direction: 'in', categoryId: any('category', ({ kind }) => kind === 'expense').id }),
    ],
    edit: [
      5,
      () =>
        editEntry(
          pick([{ note: note() }, { amount: amount() }, { walletId: any('wallet').id, amount: amount() }]),
        ),
    ],
    retake: [3, () => editEntry({ photo: pick([photo(), photo(), 'remove']) })],
    delete: [2, () => deleteTransaction(vault, entry().id)],
    changeSeveral: [
      2,
      () =>
        int(2)
          ? setCategoryOf(vault, several(), any('category').id)
          : setPersonOf(vault, several(), any('person').id),
    ],
    deleteSeveral: [1, () => deleteTransactions(vault, several())],
    undo: [4, () => vault.undo()],
    import: [2, () => importRows(vault, pick([4, 6]))],
    undoImport: [1, () => undoImport(vault, any('import').id)],

    addWallet: [
      2,
      () =>
        saveWallet(vault, {
          name: note(),
          type: 'cash',
          currency: pick(CURRENCIES),
          openingBalance: amount(),
          unitNote: null,
        }),
    ],
    editWallet: [3, () => editWallet(pick([{ name: note() }, { photo: photo() }, { photo: 'remove' }]))],
    changeCurrency: [2, () => editWallet({ currency: pick(CURRENCIES), openingBalance: amount() })],
    archive: [1, () => setArchived(vault, any('wallet').id, int(2) === 0)],
    deleteWallet: [2, () => deleteWallet(vault, any('wallet').id)],
    setBalance: [
      5,
      () =>
        setActualBalance(vault, any('wallet', ({ currency }) => currency === 'USD').id, pick(['60', '70'])),
    ],

    lend: [
      2,
      () =>
        saveDebt(vault, {
          personId: any('person').id,
          direction: pick(['lent', 'borrowed']),
          walletId: any('wallet').id,
          amount: amount(),
          date: date(),
          earlier: int(3) === 0,
        }),
    ],
    editDebt: [
      3,
      () =>
        editDebt(
          pick([
            { note: note() },
            { personId: any('person').id },
            { walletId: any('wallet').id, amount: amount() },
          ]),
        ),
    ],
    flipDebt: [
      2,
      () => editDebt(pick([{ direction: 'lent' }, { direction: 'borrowed' }, { earlier: int(2) === 0 }])),
    ],
    repay: [3, () => saveRepayment(vault, any('debt').id, payment())],
    editRepayment: [
      2,
      (one = repayment()) => saveRepayment(vault, one.debtId, pick([{ note: note() }, payment()]), one.id),
    ],
    deleteRepayment: [1, () => deleteRepayment(vault, repayment().id)],
    payPerson: [
      1,
      (debt = any('debt')) =>
        savePayment(vault, { ...debt, currency: wallets.get(debt.walletId)?.currency }, payment()),
    ],
    forgive: [
      1,
      (debt = any('debt')) =>
        debt.forgivenOn ? unforgiveDebt(vault, debt.id) : forgiveDebt(vault, debt.id, daysAgo(380)),
    ],
    deleteDebt: [1, () => deleteDebt(vault, any('debt').id)],

    addLabel: [3, () => addLabel(vault, pick(['expense', 'person']), pick(NAMES))],
    rename: [1, () => editLabel(vault, label().id, { name: pick(NAMES) })],
    merge: [
      2,
      (from = label()) =>
        mergeLabels(
          vault,
          from.id,
          any(from.record, (into) => into !== from && kindOf(into) === kindOf(from)).id,
        ),
    ],
    deleteLabel: [1, () => deleteLabel(vault, label())],

    setRate: [
      1,
      () => setRate(vault, { currency: pick(CURRENCIES), month: monthOf(date()), rate: amount() }),
    ],
    deleteRate: [
      1,
      () => (int(3) ? deleteRate(vault, any('rate')) : setBaseCurrency(vault, pick(CURRENCIES))),
    ],
  };
}
