import { type DebtEvent, debtEvents, debtHistories, type DebtHistory, debtsWith } from '@/database/debts';
import type { Reader } from '@/database/reader';
import type { Figure, Figures } from '@/hooks/use-figures';
import { dayText } from '@/ledger/day-text';
import { magnitude } from '@/ledger/money';
import type { Person } from '@/ledger/records';
import { currencyOf } from '@/ledger/wallet-rules';

import { DIRECTIONS, inCurrency } from './debt-display';
import { inWindow } from './debt-views';
import { compareDays, totalRemaining } from './payment-split';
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

/** A person's debts, addressed to them. It has no wallet's name, and no note, which might speak of anyone. */
export async function personStatement(reader: Reader, figures: Pick<Figures, 'amount'>, person: Person) {
  const { catalog, today } = reader;
  // A settled debt adds up to nothing, so one that the free window cuts can be left out whole.
  const stated = (await debtHistories(reader, debtsWith(catalog, person.id))).filter(
    ({ status, firstDay }) => status !== 'settled' || inWindow(reader, firstDay),
  );
  const money = (value: Figure, known?: string | null, signed = false) => {
    const { currency, bare } = inCurrency(known);
    return figures.amount(value, currency, { signed, bare, exact: true });
  };

  function line({ debt, kind, day, owed, posting }: DebtEvent, { currency, status }: DebtHistory) {
    const paid = posting?.transaction;
    const due = status !== 'settled' && kind !== 'repayment' && debt.dueDate;
    const aside = paid?.debtAmount
      ? `paid as ${money(paid.amount, currencyOf(catalog, paid.walletId))}`
      : due && `due ${dayText(due)}`;
    const text = `${dayText(day)}: ${WORDING[debt.direction][kind]} ${money(owed, currency, true)}`;
    return { day, text: aside ? `${text} (${aside})` : text };
  }

  const linesOf = (histories: DebtHistory[]) =>
    histories
      .flatMap((history) =>
        debtEvents(history)
          .reverse()
          .map((event) => line(event, history)),
      )
      .sort((one, other) => compareDays(one.day, other.day))
      .map(({ text }) => text);

  const paragraphs = byCurrency(stated).flatMap(({ currency, ...sides }) => {
    const accounts = DIRECTIONS.filter((direction) => sides[direction].length > 0).map((direction) => [
      ...linesOf(sides[direction]),
      `${WORDING[direction].total}: ${money(totalRemaining(sides[direction]), currency)}`,
    ]);
    const [theirs, mine] = [totalRemaining(sides.lent), totalRemaining(sides.borrowed)];
    const net = `On balance ${theirs < mine ? 'I owe you' : 'you owe me'}: ${money(magnitude(theirs - mine), currency)}`;
    return theirs && mine ? [...accounts, [net]] : accounts;
  });
  return [[`Statement for ${person.name}`, dayText(today)], ...paragraphs]
    .map((lines) => lines.join('\n'))
    .join('\n\n');
}
