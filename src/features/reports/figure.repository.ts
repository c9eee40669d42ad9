import { visibleRange } from '@/database/posting-filter';
import type { Reader } from '@/database/reader';
import { sumPostings, walletBalances } from '@/database/sums';
import { type Day, earlierOf } from '@/ledger/calendar';
import { type Money, sum } from '@/ledger/money';

import { walletsOpened } from './balances.repository';
import type { FigureDetail } from './details';
import { eveOf } from './periods';
import { valuationOf } from './selection';
import { totalOf } from './tally';

/**
 * A figure taken apart: `carried` + `listed` + `rates` = `value`, and `filter` lists its transactions. What is
 * carried is the opening balances, with whatever lies before the free window. A part that cannot arise is null.
 */
export async function readFigure(reader: Reader, { kind, selection, outgoing }: FigureDetail) {
  const { wallets, currency, filter, valued, worth } = valuationOf(reader.catalog, selection);
  async function heldOn(day: Day) {
    const balances = await walletBalances(reader, day);
    return sum(wallets.map(({ id }) => worth(balances.get(id) ?? 0n, id, earlierOf(day, reader.today))));
  }

  const parts = await sumPostings(reader, filter, { by: 'flow' });
  const listed = totalOf(parts.map((part) => ({ value: valued(part), count: part.count })));
  if (outgoing) listed.value = -listed.value;
  let value = listed.value;
  let carried: Money | null = null;
  let rates: Money | null = null;
  if (kind === 'balance') {
    const range = visibleRange(reader, selection.range);
    value = await heldOn(range.to);
    const opened = await walletsOpened(reader, { ...filter, range });
    carried = (await heldOn(eveOf(range))) + sum(opened.map(valued));
    if (wallets.some((wallet) => wallet.currency !== currency)) rates = value - carried - listed.value;
  }
  return { value, currency, carried, listed, rates, filter };
}

export type FigureParts = Awaited<ReturnType<typeof readFigure>>;
