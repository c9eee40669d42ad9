import { type Reader, wholeHistory } from '@/database/reader';
import { sumPostings } from '@/database/sums';
import { type Money, sum } from '@/ledger/money';

import { combined, walletStatements } from './balances.repository';
import type { FigureDetail } from './details';
import type { Tally } from './flows.repository';
import { valuationOf } from './selection';

async function tally(reader: Reader, { selection, outgoing }: FigureDetail): Promise<Tally> {
  const { filter, worth } = valuationOf(reader.catalog, selection);
  const parts = await sumPostings(reader, filter, { by: 'flow', per: 'rate' });
  const value = sum(parts.map(({ amount, walletId, when }) => worth(amount, walletId, when)));
  return { value: outgoing ? -value : value, count: parts.reduce((count, part) => count + part.count, 0) };
}

/**
 * A figure taken apart: `carried` + `listed` + `rates` = `value`, and `filter` lists its transactions. What is
 * carried is the opening balances, with whatever lies before the free window. A part that cannot arise is null.
 */
export async function readFigure(reader: Reader, detail: FigureDetail) {
  const { kind, selection } = detail;
  const { wallets, currency, filter } = valuationOf(reader.catalog, selection);
  const listed = await tally(reader, detail);
  let carried: Money | null = null;
  let rates: Money | null = null;
  if (kind === 'owed' && reader.visibleFrom) {
    carried = (await tally(wholeHistory(reader), detail)).value - listed.value;
  } else if (kind === 'balance') {
    const statements = await walletStatements(reader, filter);
    const converted = combined(statements);
    carried = selection.currency ? sum(statements.map(({ own }) => own.opening)) : converted.opening;
    if (wallets.some((wallet) => wallet.currency !== currency)) rates = converted.rates;
  }
  return { value: (carried ?? 0n) + listed.value + (rates ?? 0n), currency, carried, listed, rates, filter };
}

export type FigureParts = Awaited<ReturnType<typeof readFigure>>;
