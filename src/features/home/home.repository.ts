import type { Reader } from '@/database/reader';
import { sumPostings, walletBalances } from '@/database/sums';
import { last30Days, monthOf } from '@/ledger/calendar';
import { rateIn } from '@/ledger/catalog';
import { EARNED_AND_SPENT } from '@/ledger/flows';
import { convert, sum, type Money } from '@/ledger/money';
import type { Wallet } from '@/ledger/records';

/** `worth` is in the base currency, or null for a wallet that has no rate and so is not in the total. */
export type Holding = { wallet: Wallet; balance: Money; worth: Money | null };

/** `income` and `spending` cover the last 30 days, and both are positive. */
export type HomeFigures = {
  baseCurrency: string;
  total: Money;
  holdings: Holding[];
  income: Money;
  spending: Money;
};

export async function readHome(reader: Reader): Promise<HomeFigures> {
  const { catalog, today } = reader;
  const balances = await walletBalances(reader);
  const holdings = [...catalog.wallets.values()].map((wallet) => {
    const balance = balances.get(wallet.id) ?? 0n;
    const rate = rateIn(catalog, wallet.currency, monthOf(today));
    return { wallet, balance, worth: rate === null ? null : convert(balance, rate) };
  });

  const flows = { income: 0n, spending: 0n };
  const recent = await sumPostings(
    reader,
    { range: last30Days(today), flows: EARNED_AND_SPENT },
    { by: 'flow', per: 'month' },
  );
  for (const { walletId, flow, when, amount } of recent) {
    const wallet = catalog.wallets.get(walletId);
    const value = convert(amount, (wallet && rateIn(catalog, wallet.currency, when)) ?? 0n);
    if (flow === 'income') flows.income += value;
    else flows.spending -= value;
  }

  return {
    baseCurrency: catalog.baseCurrency,
    total: sum(holdings.map(({ worth }) => worth ?? 0n)),
    holdings,
    ...flows,
  };
}
