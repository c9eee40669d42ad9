import { visibleRange } from '@/database/posting-filter';
import type { Reader } from '@/database/reader';
import { sumPostings, walletBalances } from '@/database/sums';
import { monthOf } from '@/ledger/calendar';
import { type Flow, FLOWS } from '@/ledger/flows';
import { type Money, sum } from '@/ledger/money';
import type { Wallet } from '@/ledger/records';

import { type Bucket, bucketsOf } from './buckets';
import type { Tally } from './flows.repository';
import { eveOf } from './periods';
import { chosenWallets, hasRate, inBase, type Selection, valuationOf } from './selection';

/** A balance belongs to wallets, so no category or person narrows it. */
export type Holdings = Pick<Selection, 'range' | 'walletIds' | 'currency'>;

export type BalancePoint = { bucket: Bucket; value: Money };

/** The balance at the end of each day or month, at that month's rates. */
export async function balanceLine(
  reader: Reader,
  { walletIds, currency, ...holdings }: Holdings,
  grain: 'day' | 'month',
): Promise<BalancePoint[]> {
  const range = visibleRange(reader, holdings.range);
  const { wallets, filter, worth } = valuationOf(reader.catalog, { range, walletIds, currency });
  const levels = await walletBalances(reader, eveOf(range));
  const changes = new Map(bucketsOf(range, grain).map((bucket) => [bucket, new Map<string, Money>()]));
  for (const { when, walletId, amount } of await sumPostings(reader, filter, { by: 'net', per: grain })) {
    const moved = changes.get(when);
    moved?.set(walletId, (moved.get(walletId) ?? 0n) + amount);
  }
  return [...changes].map(([bucket, moved]) => {
    for (const [id, amount] of moved) levels.set(id, (levels.get(id) ?? 0n) + amount);
    const month = monthOf(bucket);
    return { bucket, value: sum(wallets.map(({ id }) => worth(levels.get(id) ?? 0n, id, month))) };
  });
}

/** opening + every flow (each signed) + rates = closing. */
export type Statement = { opening: Money; flows: Record<Flow, Tally>; rates: Money; closing: Money };

/** `converted` is in the base currency, and null for a wallet without a rate. */
export type WalletStatement = { wallet: Wallet; own: Statement; converted: Statement | null };

const blankStatement = (): Statement => ({
  opening: 0n,
  flows: Object.fromEntries(FLOWS.map((flow) => [flow, { value: 0n, count: 0 }])) as Statement['flows'],
  rates: 0n,
  closing: 0n,
});

function addTo(tally: Tally, value: Money, count: number) {
  tally.value += value;
  tally.count += count;
}

export const tallyOf = ({ flows }: Statement, chosen: readonly Flow[] = FLOWS): Tally => ({
  value: sum(chosen.map((flow) => flows[flow].value)),
  count: chosen.reduce((count, flow) => count + flows[flow].count, 0),
});

/** The opening balance is read on the day before the range, so it is the previous period's closing balance. */
export async function walletStatements(
  reader: Reader,
  { walletIds, ...holdings }: Pick<Holdings, 'range' | 'walletIds'>,
): Promise<WalletStatement[]> {
  const { catalog } = reader;
  const range = visibleRange(reader, holdings.range);
  const eve = eveOf(range);
  const openings = await walletBalances(reader, eve);
  const rows = new Map(
    chosenWallets(catalog, { walletIds }).map((wallet) => [
      wallet.id,
      { wallet, own: blankStatement(), converted: blankStatement() },
    ]),
  );
  for (const part of await sumPostings(reader, { range, walletIds }, { by: 'flow', per: 'rate' })) {
    const { walletId, flow, amount, count, when } = part;
    const row = rows.get(walletId);
    if (!row) continue;
    addTo(row.own.flows[flow], amount, count);
    addTo(row.converted.flows[flow], inBase(catalog, amount, walletId, when), count);
  }
  return [...rows.values()].map(({ wallet, own, converted }) => {
    own.opening = openings.get(wallet.id) ?? 0n;
    own.closing = own.opening + tallyOf(own).value;
    converted.opening = inBase(catalog, own.opening, wallet.id, monthOf(eve));
    converted.closing = inBase(catalog, own.closing, wallet.id, monthOf(range.to));
    converted.rates = converted.closing - converted.opening - tallyOf(converted).value;
    return { wallet, own, converted: hasRate(catalog, wallet) ? converted : null };
  });
}

/** The wallets that have a rate, as one statement in the base currency. */
export function combined(statements: readonly WalletStatement[]): Statement {
  const all = blankStatement();
  for (const { converted } of statements) {
    if (!converted) continue;
    all.opening += converted.opening;
    all.rates += converted.rates;
    all.closing += converted.closing;
    for (const flow of FLOWS)
      addTo(all.flows[flow], converted.flows[flow].value, converted.flows[flow].count);
  }
  return all;
}
