import { visibleRange } from '@/database/posting-filter';
import type { Reader } from '@/database/reader';
import { openingDays, sumPostings, walletBalances } from '@/database/sums';
import type { Sum } from '@/database/sums-reading';
import { earlierOf, FIRST_DAY } from '@/ledger/calendar';
import { type Flow, FLOWS } from '@/ledger/flows';
import { type Money, sum, toMoney } from '@/ledger/money';
import type { Wallet } from '@/ledger/records';

import { daysAfter, eveOf } from './periods';
import { chosenWallets, hasRate, type Selection, valuationOf } from './selection';
import { noTally, type Tally, totalOf } from './tally';

/** A balance belongs to wallets, so no category or person narrows it. */
export type Holdings = Pick<Selection, 'range' | 'walletIds' | 'currency'>;

type Part = Omit<Sum, 'flow' | 'key'>;

/** opening + opened + every flow + ahead + rates = closing, each with its sign. */
export type Statement = {
  opening: Money;
  /** The opening balances of the wallets that were first held in the period. */
  opened: Tally;
  flows: Record<Flow, Tally>;
  /** What is dated after a period that reaches today, so that it closes on Home's total. */
  ahead: Tally;
  rates: Money;
  closing: Money;
};

/** `converted` is in the base currency, and null for a wallet without a rate. */
export type WalletStatement = { wallet: Wallet; own: Statement; converted: Statement | null };

const byFlow = (tallyOf: (flow: Flow) => Tally) =>
  Object.fromEntries(FLOWS.map((flow) => [flow, tallyOf(flow)])) as Statement['flows'];

const openedAt = (opening: Money): Statement => ({
  opening,
  opened: noTally(),
  flows: byFlow(noTally),
  ahead: noTally(),
  rates: 0n,
  closing: opening,
});

/** Everything between the opening and the closing balance but the rates. */
export const movesOf = ({ opened, flows, ahead }: Statement): Money =>
  totalOf([opened, ...Object.values(flows), ahead]).value;

/** The opening balance of each wallet that was first held within the range. */
export async function walletsOpened(reader: Reader, { range, walletIds }: Holdings): Promise<Part[]> {
  const days = await openingDays(reader);
  const { worth } = valuationOf(reader.catalog, { range });
  return chosenWallets(reader.catalog, { walletIds }).flatMap(({ id, openingBalance }) => {
    const when = days.get(id) ?? FIRST_DAY;
    const within = when !== FIRST_DAY && when >= range.from && when <= range.to;
    const amount = toMoney(openingBalance);
    return within ? { walletId: id, when, count: 1, amount, worth: worth(amount, id, when) } : [];
  });
}

/**
 * The opening balance is read on the day before the range, so it is the previous period's closing balance.
 * A caller that has the range's sums by flow may pass them.
 */
export async function walletStatements(
  reader: Reader,
  { walletIds, ...holdings }: Pick<Holdings, 'range' | 'walletIds'>,
  sums?: Promise<Sum[]>,
): Promise<WalletStatement[]> {
  const { catalog, today } = reader;
  const range = visibleRange(reader, holdings.range);
  const eve = eveOf(range);
  const [openings, opened, moved, ahead] = await Promise.all([
    walletBalances(reader, eve),
    walletsOpened(reader, { range, walletIds }),
    sums ?? sumPostings(reader, { range, walletIds }, { by: 'flow' }),
    range.to < today ? [] : sumPostings(reader, { range: daysAfter(range), walletIds }, { by: 'flow' }),
  ]);

  const { worth } = valuationOf(catalog, { range });
  const rows = new Map(
    chosenWallets(catalog, { walletIds }).map((wallet) => {
      const opening = openings.get(wallet.id) ?? 0n;
      return [
        wallet.id,
        { wallet, own: openedAt(opening), converted: openedAt(worth(opening, wallet.id, eve)) },
      ];
    }),
  );
  function enter<Each extends Part>(parts: Each[], lineOf: (statement: Statement, part: Each) => Tally) {
    for (const part of parts) {
      const row = rows.get(part.walletId);
      if (!row) continue;
      const [own, converted] = [lineOf(row.own, part), lineOf(row.converted, part)];
      own.value += part.amount;
      converted.value += part.worth ?? 0n;
      converted.count = own.count += part.count;
    }
  }
  enter(opened, (statement) => statement.opened);
  enter(moved, (statement, { flow }) => statement.flows[flow]);
  enter(ahead, (statement) => statement.ahead);

  return [...rows.values()].map(({ wallet, own, converted }) => {
    own.closing = own.opening + movesOf(own);
    converted.closing = worth(own.closing, wallet.id, earlierOf(range.to, today));
    converted.rates = converted.closing - converted.opening - movesOf(converted);
    return { wallet, own, converted: hasRate(catalog, wallet) ? converted : null };
  });
}

/** Each wallet's statement as `Selection.currency` asks for it. Wallets that it does not count are left out. */
export const statedIn = (statements: readonly WalletStatement[], currency?: string) =>
  statements.flatMap(({ wallet, own, converted }) => {
    const statement = currency ? wallet.currency === currency && own : converted;
    return statement ? { wallet, statement } : [];
  });

/** Those wallets as one statement. */
export function combined(statements: readonly WalletStatement[], currency?: string): Statement {
  const all = statedIn(statements, currency).map(({ statement }) => statement);
  return {
    opening: sum(all.map(({ opening }) => opening)),
    opened: totalOf(all.map(({ opened }) => opened)),
    flows: byFlow((flow) => totalOf(all.map(({ flows }) => flows[flow]))),
    ahead: totalOf(all.map(({ ahead }) => ahead)),
    rates: sum(all.map(({ rates }) => rates)),
    closing: sum(all.map(({ closing }) => closing)),
  };
}
