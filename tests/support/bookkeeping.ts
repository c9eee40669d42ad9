import { listPostings } from '@/database/postings';
import { readHome } from '@/features/home/home.repository';
import { saveTransaction } from '@/features/transactions/transactions.service';
import { toDecimal } from '@/ledger/money';

import { installed } from './devices';
import { aLedger, TODAY } from './ledgers';

export const open = (rows, more = {}) => installed({ ledger: aLedger(rows), ...more });
export const catalogOf = (vault) => vault.state.getState().catalog;
export const postingsOf = (vault, filter = {}) => vault.read((reader) => listPostings(reader, filter));
export const add = (vault, wallet, direction, amount, more = {}, id?) =>
  saveTransaction(vault, { walletId: wallet.id, direction, amount, date: TODAY, ...more }, id);
export const walletInput = (more = {}) => ({
  name: 'New',
  type: 'cash',
  currency: 'USD',
  openingBalance: '',
  unitNote: '',
  ...more,
});
export const refusal = (message, field?) => ({ message: expect.stringMatching(message), field });

export async function home(vault) {
  const { total, income, spending, holdings } = await vault.read(readHome);
  return {
    total: toDecimal(total),
    income: toDecimal(income),
    spending: toDecimal(spending),
    balances: holdings.map(({ balance }) => toDecimal(balance)),
    leftOut: holdings.filter(({ worth }) => worth === null).map(({ wallet }) => wallet.name),
  };
}
