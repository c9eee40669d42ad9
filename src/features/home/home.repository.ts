import type { Posting } from '@/database/posting-rows';
import { listPostings } from '@/database/postings';
import type { Reader } from '@/database/reader';
import { walletBalances } from '@/database/sums';
import { incomeAndSpending } from '@/features/reports/flows.repository';
import { hasOrphans } from '@/features/wallets/wallets.repository';
import { last30Days, monthOf } from '@/ledger/calendar';
import { rateIn } from '@/ledger/catalog';
import { convert, sum, type Money } from '@/ledger/money';
import type { Wallet } from '@/ledger/records';

const LATEST = 5;

/** `worth` is in the base currency, or null for a wallet that has no rate and so is not in the total. */
export type Holding = { wallet: Wallet; balance: Money; worth: Money | null };

/** `income` and `spending` cover the last 30 days, and both are positive. */
export type HomeFigures = {
  baseCurrency: string;
  total: Money;
  holdings: Holding[];
  income: Money;
  spending: Money;
  /** Whether some transactions have outlived their wallet. */
  orphans: boolean;
  latest: Posting[];
};

export async function readHome(reader: Reader): Promise<HomeFigures> {
  const { catalog, today } = reader;
  const [balances, recent, orphans, latest] = await Promise.all([
    walletBalances(reader),
    incomeAndSpending(reader, { range: last30Days(today) }),
    hasOrphans(reader),
    listPostings(reader, { transfersOnce: true }, { limit: LATEST }),
  ]);
  const holdings = [...catalog.wallets.values()].map((wallet) => {
    const balance = balances.get(wallet.id) ?? 0n;
    const rate = rateIn(catalog, wallet.currency, monthOf(today));
    return { wallet, balance, worth: rate === null ? null : convert(balance, rate) };
  });

  return {
    baseCurrency: catalog.baseCurrency,
    total: sum(holdings.map(({ worth }) => worth ?? 0n)),
    holdings,
    income: recent.income.value,
    spending: recent.expense.value,
    orphans,
    latest,
  };
}
