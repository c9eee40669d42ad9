import type { PostingFilter } from '@/database/posting-filter';
import { listPostings } from '@/database/postings';
import type { Reader } from '@/database/reader';
import { sumPostings } from '@/database/sums';
import { FLOWS, type Flow } from '@/ledger/flows';
import type { Money } from '@/ledger/money';
import { currencyOf } from '@/ledger/wallet-rules';

/** The most that one bulk change takes. */
export const MOST_SELECTED = 5_000;

/** A refund lowers what went out, as in Reports. A transfer is neither. */
const SIDES: Partial<Record<Flow, 'moneyIn' | 'moneyOut'>> = {
  income: 'moneyIn',
  debtIn: 'moneyIn',
  adjustedIn: 'moneyIn',
  expense: 'moneyOut',
  debtOut: 'moneyOut',
  adjustedOut: 'moneyOut',
};

/** Lists each transfer once, in a way that the rollups can answer wherever they could before. */
export const eachOnce = (filter: PostingFilter): PostingFilter =>
  filter.walletIds
    ? { ...filter, transfersOnce: filter.walletIds.length > 1 }
    : { ...filter, flows: FLOWS.filter((flow) => flow !== 'transfersIn') };

type Sums = { currency: string; moneyIn: Money; moneyOut: Money };

/** Sums in the base currency, and then in each currency that has no rate. */
export async function readMatches(
  reader: Reader,
  filter: PostingFilter,
): Promise<{ count: number; sums: Sums[] }> {
  const { catalog } = reader;
  const byCurrency = new Map<string, Sums>();
  function sumsIn(currency: string) {
    const sums = byCurrency.get(currency) ?? { currency, moneyIn: 0n, moneyOut: 0n };
    byCurrency.set(currency, sums);
    return sums;
  }
  const base = sumsIn(catalog.baseCurrency);
  let count = 0;
  for (const sum of await sumPostings(reader, filter, { by: 'flow' })) {
    count += sum.count;
    const [side, currency] = [SIDES[sum.flow], currencyOf(catalog, sum.walletId)];
    if (!side || !currency) continue;
    if (sum.worth === null) sumsIn(currency)[side] += sum.amount;
    else base[side] += sum.worth;
  }
  return { count, sums: [...byCurrency.values()] };
}

export const matchingIds = async (reader: Reader, filter: PostingFilter): Promise<string[]> =>
  (await listPostings(reader, filter, { limit: MOST_SELECTED })).map(({ transaction }) => transaction.id);
