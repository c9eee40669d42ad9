import { visibleRange } from '@/database/posting-filter';
import type { Posting } from '@/database/posting-rows';
import { listPostings } from '@/database/postings';
import type { Reader } from '@/database/reader';
import type { Figures } from '@/hooks/use-figures';
import { type DayRange, LAST_DAY } from '@/ledger/calendar';
import type { Catalog } from '@/ledger/catalog';
import { dayText, rangeText } from '@/ledger/day-text';
import type { Flow } from '@/ledger/flows';
import type { Money } from '@/ledger/money';

import { walletStatements } from './balances.repository';
import { balanceLines } from './statement-lines';
import { totalOf } from './tally';

/** More would not fit in a message. */
const MOST_ENTRIES = 500;

const FLOW_NAMES: Record<Flow, string> = {
  income: 'Income',
  expense: 'Spending',
  transfersIn: 'Transfer in',
  transfersOut: 'Transfer out',
  debtIn: 'Loan in',
  debtOut: 'Loan out',
  adjustedIn: 'Adjustment',
  adjustedOut: 'Adjustment',
};

function entryName({ categories }: Catalog, { flow, transaction }: Posting): string {
  const name = categories.get(transaction.categoryId ?? '')?.name ?? FLOW_NAMES[flow];
  return flow === 'expense' && transaction.direction === 'in' ? `${name} refund` : name;
}

/** A wallet's statement as a message. It names no person or other wallet, and has no note, which might do either. */
export async function walletStatementText(
  reader: Reader,
  figures: Pick<Figures, 'amount'>,
  wanted: { walletId: string; range: DayRange },
): Promise<string> {
  const { catalog } = reader;
  const [range, walletIds] = [visibleRange(reader, wanted.range), [wanted.walletId]];
  const [stated] = await walletStatements(reader, { range, walletIds });
  if (!stated) return '';
  const {
    wallet: { name, currency },
    own,
  } = stated;
  const money = (value: Money, signed: boolean) => figures.amount(value, currency, { signed, exact: true });

  const totals = balanceLines(catalog, own, { range, walletIds, currency }).map(
    ({ label, value, level }) => `${label}: ${money(value, !level)}`,
  );
  const listed = { from: range.from, to: own.ahead.count > 0 ? LAST_DAY : range.to };
  const postings = await listPostings(reader, { range: listed, walletIds }, { limit: MOST_ENTRIES });
  const entries = postings
    .reverse()
    .map(
      (posting) =>
        `${dayText(posting.transaction.date)}: ${entryName(catalog, posting)} ${money(posting.amount, true)}`,
    );
  const { count } = totalOf([...Object.values(own.flows), own.ahead]);
  if (count > entries.length) entries.unshift(`The last ${entries.length} of ${count} transactions`);

  return [[`Statement of ${name}`, rangeText(range)], totals, entries]
    .map((lines) => lines.join('\n'))
    .join('\n\n')
    .trimEnd();
}
