import { debtHistory } from '@/database/debts';
import { walletBalances } from '@/database/sums';
import { debtOverview, debtView } from '@/features/people/debt-views';
import { saveDebt, saveRepayment } from '@/features/people/debts.service';
import { toDecimal } from '@/ledger/money';

import { installed } from '../../../../support/devices';
import { aLedger, aPerson, aWallet, TODAY } from '../../../../support/ledgers';

export const cash = aWallet({ openingBalance: '1000' });
export const bank = aWallet({ name: 'Bank' });
export const tin = aWallet({ name: 'Tin', archived: true });
export const euros = aWallet({ name: 'Euros', currency: 'EUR' });
export const gold = aWallet({ name: 'Gold', type: 'gold', currency: 'XAU-G' });
export const [ana, ben] = [aPerson('Ana'), aPerson('Ben')];

export async function books({ premium = false } = {}) {
  const rates = { EUR: { '2020-01': '1.1' } };
  const opened = await installed({
    premium,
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
