import { type DebtEvent, debtEvents, debtHistories, type DebtHistory, debtsWith } from '@/database/debts';
import { visibleRange } from '@/database/posting-filter';
import type { Reader } from '@/database/reader';
import { DIRECTIONS, inCurrency } from '@/features/reports/debt-wording';
import type { Figures } from '@/hooks/use-figures';
import { compareDays, type Day } from '@/ledger/calendar';
import { dayText } from '@/ledger/day-text';
import { magnitude, type Money, sum } from '@/ledger/money';
import type { Debt, Person } from '@/ledger/records';
import { currencyOf } from '@/ledger/wallet-rules';

import { inWindow } from './debt-views';
import { totalRemaining } from './payment-split';
import { byCurrency } from './person.repository';

const WORDING = {
  lent: {
    loan: 'I lent you',
    earlier: 'You already owed',
    repayment: 'You repaid',
    forgiven: 'I forgave',
    total: 'You owe me',
  },
  borrowed: {
    loan: 'You lent me',
    earlier: 'I already owed',
    repayment: 'I repaid',
    forgiven: 'You forgave',
    total: 'I owe you',
  },
};

/** `paid` is what moved in `paidIn`, which is set only where that is another currency. */
type Line = Pick<DebtEvent, 'kind' | 'day'> & { value: Money; paid: Money; paidIn?: string; due: Day | null };

/** Oldest first. What the free window cuts from a settled debt is brought forward as one sum. */
function statedEvents(reader: Reader, history: DebtHistory): DebtEvent[] {
  const all = debtEvents(history).reverse();
  if (history.status !== 'settled') return all;
  const shown = all.filter(({ day }) => inWindow(reader, day));
  const owed = -sum(shown.map((event) => event.owed));
  return owed
    ? [{ debt: history.debt, kind: 'earlier', day: visibleRange(reader).from, owed }, ...shown]
    : shown;
}

/** Oldest first. A day's repayments are one line, since the payer does not know how a payment was spread. */
function linesOf(reader: Reader, histories: readonly DebtHistory[]): Line[] {
  const lines = new Map<unknown, Line>();
  for (const history of histories) {
    for (const event of statedEvents(reader, history)) {
      const { debt, kind, day, owed, posting } = event;
      const starts = kind === 'loan' || kind === 'earlier';
      const paidIn = posting?.transaction.debtAmount
        ? currencyOf(reader.catalog, posting.walletId)
        : undefined;
      const due = starts && history.status !== 'settled' ? debt.dueDate : null;
      const key = kind === 'repayment' ? `${day} ${paidIn}` : event;
      const line = lines.get(key) ?? { kind, day, value: 0n, paid: 0n, paidIn, due };
      line.value += starts ? owed : -owed;
      line.paid += magnitude(posting?.amount ?? 0n);
      lines.set(key, line);
    }
  }
  return [...lines.values()].sort((one, other) => compareDays(one.day, other.day));
}

/** A person's debts, addressed to them. It has no wallet's name, and no note, which might speak of anyone. */
export async function personStatement(reader: Reader, figures: Pick<Figures, 'amount'>, person: Person) {
  const { catalog, today } = reader;
  const stated = (await debtHistories(reader, debtsWith(catalog, person.id))).filter(
    ({ status, lastDay }) => status !== 'settled' || inWindow(reader, lastDay),
  );

  const paragraphs = byCurrency(stated, catalog.baseCurrency).flatMap(({ currency: owedIn, ...sides }) => {
    function money(value: Money, known = owedIn) {
      const { currency, bare } = inCurrency(known);
      return figures.amount(value, currency, { bare, exact: true });
    }
    const account = (direction: Debt['direction']) => [
      ...linesOf(reader, sides[direction]).map(({ kind, day, value, paid, paidIn, due }) => {
        const aside = paidIn ? ` (paid as ${money(paid, paidIn)})` : due ? ` (due ${dayText(due)})` : '';
        return `${dayText(day)}: ${WORDING[direction][kind]} ${money(value)}${aside}`;
      }),
      `${WORDING[direction].total}: ${money(totalRemaining(sides[direction]))}`,
    ];
    const accounts = DIRECTIONS.filter((direction) => sides[direction].length > 0).map(account);
    const [theirs, mine] = [totalRemaining(sides.lent), totalRemaining(sides.borrowed)];
    const net = `On balance ${theirs < mine ? 'I owe you' : 'you owe me'}: ${money(magnitude(theirs - mine))}`;
    return theirs && mine ? [...accounts, [net]] : accounts;
  });
  return [[`Statement for ${person.name}`, dayText(today)], ...paragraphs]
    .map((lines) => lines.join('\n'))
    .join('\n\n');
}
