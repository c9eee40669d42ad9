import { useState } from 'react';

import { usePremiumFirst } from '@/hooks/use-premium-first';
import { useLedgerQuery } from '@/hooks/use-vault';

import { needsPremium, type Period, type PeriodKind, rangeOf } from './periods';
import { readTimeline } from './views.repository';

const FREE_PERIOD: Period = { kind: 'last30', steps: 0 };

/**
 * A screen's period. One that reaches before the free window is chosen on the way back from buying Premium, and
 * gives way to the last 30 days without it.
 */
export function usePeriod(first: Period | Exclude<PeriodKind, 'custom'>) {
  const withPremium = usePremiumFirst();
  const query = useLedgerQuery(['report', 'timeline'], readTimeline);
  const [chosen, setChosen] = useState<Period>(typeof first === 'string' ? { kind: first, steps: 0 } : first);
  // Buying Premium empties every query, and the picker must outlast that to go on with what it was doing.
  const [timeline, keep] = useState(query.data);
  if (query.data && query.data !== timeline) keep(query.data);

  const withheld = (period: Period) => timeline && needsPremium(period, timeline);
  const period = withheld(chosen) ? FREE_PERIOD : chosen;
  const choose = (next: Period) => (withheld(next) ? withPremium(() => setChosen(next)) : setChosen(next));
  return { period, choose, query, timeline, range: timeline && rangeOf(period, timeline) };
}
