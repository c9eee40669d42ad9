import { type Day, daysFrom, shiftDay } from '@/ledger/calendar';
import { sum } from '@/ledger/money';

import { FRESH_SHARE } from '../freshness';
import { type Entry, type Plan, type PlannedWallet, signed, spendable, type Wish } from '../plan';
import { daysOf, MONTH_DAYS } from './days';
import { ATTEMPTS, lifeOf, LIVELY_SHARE, type Request } from './life';
import { least, most, pricesIn, scaled } from './prices';
import { findRecurring, monthlyNet, occurrences } from './recurring';
import { type Cast, inOrder, settle } from './settle';

const LEARNED_DAYS = 130;
const LONGEST_GAP_DAYS = 730;

/** The last day up to which the books were kept as usual. A stray entry after it does not count. */
function lastKeptDay(rows: readonly Entry[]): Day | undefined {
  let start = 0;
  const inFortnight = rows.map(({ date }, at) => {
    const from = shiftDay(date, -13);
    while ((rows[start]?.date ?? date) < from) start += 1;
    return at + 1 - start;
  });
  const usual = [...inFortnight].sort((one, other) => one - other)[Math.floor(rows.length / 2)] ?? 0;
  return rows.findLast((_, at) => (inFortnight[at] ?? 0) >= usual * FRESH_SHARE)?.date;
}

function castOf(wallets: readonly PlannedWallet[], rows: readonly Entry[]): Cast | null {
  const spentFrom = ({ id }: PlannedWallet) =>
    sum(rows.filter((row) => row.walletId === id && row.direction === 'out').map(({ amount }) => amount));
  const [main, ...others] = wallets
    .filter((wallet) => spentFrom(wallet) > 0n)
    .sort((one, other) => Number(spentFrom(other) - spentFrom(one)));
  if (!main) return null;
  const savings = wallets.find((one) => one.type === 'savings' && one !== main);
  return { main: main.id, pocket: others.find(({ type }) => type === 'cash')?.id, savings: savings?.id };
}

/** Entries for the days since the books were last kept: the same pay and bills, and spending as before. */
export function drawTopUp(request: Request): Plan {
  const { brief, holdings, today, newId } = request;
  const { currency } = brief;
  const prices = pricesIn(currency);
  const inCurrency = holdings.wallets.filter((wallet) => wallet.currency === currency);
  const rows = holdings.history.filter(({ walletId }) => inCurrency.some(({ id }) => id === walletId));
  const lastDay = lastKeptDay(rows) ?? today;
  const learnedFrom = shiftDay(lastDay, -LEARNED_DAYS);
  const past = rows.filter(({ date, toWalletId }) => !toWalletId && date > learnedFrom && date <= lastDay);
  const cast = castOf(inCurrency, past);
  const nothing = {
    currency,
    wallets: holdings.wallets,
    labels: request.labels,
    entries: [],
    dropped: request.dropped,
    lacksPay: false,
  };
  if (!prices || !cast) return nothing;

  const life = lifeOf(request, prices, cast, rows);
  const gap = Math.min(daysFrom(lastDay, today), LONGEST_GAP_DAYS);
  const range = { from: shiftDay(today, 1 - gap), to: today };
  const isRefund = ({ direction, categoryId }: Entry) =>
    direction === 'in' && holdings.catalog.categories.get(categoryId ?? '')?.kind === 'expense';
  const recurring = findRecurring(past.filter((row) => !isRefund(row)));
  const bills = recurring.filter(({ direction }) => direction === 'out');
  const months = Math.max(14, daysFrom(past[0]?.date ?? lastDay, lastDay)) / MONTH_DAYS;
  const spent = -sum(past.filter(({ direction }) => direction === 'out').map(signed));
  const before = most(prices.lunches(3), scaled(spent, 1 / months) + monthlyNet(bills));
  // Spending leans towards what the income leaves, so that the total neither piles up nor runs dry.
  const leaning = most(scaled(before, 0.85), least(monthlyNet(recurring), scaled(before, 1.2)));
  const draw = () => life.everyday(daysOf(range), bills.length < recurring.length ? leaning : before);
  const usualCount = (Math.max(1, past.length / months - recurring.length) * gap) / MONTH_DAYS;
  const likeness = ({ length }: Wish[]) => Math.min(length / usualCount, usualCount / length);
  let everyday = draw();
  for (let tried = 1; tried < ATTEMPTS && likeness(everyday) < LIVELY_SHARE; tried += 1) {
    const other = draw();
    if (likeness(other) > likeness(everyday)) everyday = other;
  }

  // Money that was typed in during the gap may not have been there yet.
  const arrived = (id: string) =>
    rows.filter(
      (row) => row.date > lastDay && (row.toWalletId ?? (row.direction === 'in' && row.walletId)) === id,
    );
  const wallets = holdings.wallets.map((wallet) => ({
    ...wallet,
    reserved: sum(arrived(wallet.id).map(({ amount }) => amount)),
  }));
  const entries = settle(inOrder(occurrences(recurring, range, life), everyday), spendable(wallets), life);
  return {
    ...nothing,
    wallets,
    labels: life.labels.all,
    entries: entries.map((entry) => ({ ...entry, id: newId() })),
  };
}
