import { useState } from 'react';

import { useLedgerQuery } from '@/hooks/use-vault';

import { needsPremium, type Period, type PeriodKind, rangeOf } from './periods';
import { readTimeline } from './views.repository';

const FREE_PERIOD: Period = { kind: 'last30', steps: 0 };

/** A screen's period. One that reaches before the free window gives way to the last 30 days while Premium is off. */
export function usePeriod(first: Period | Exclude<PeriodKind, 'custom'>) {
  const query = useLedgerQuery(['report', 'timeline'], readTimeline);
  const [chosen, choose] = useState<Period>(typeof first === 'string' ? { kind: first, steps: 0 } : first);
  const timeline = query.data;
  const period = timeline && needsPremium(chosen, timeline) ? FREE_PERIOD : chosen;
  return { period, choose, query, timeline, range: timeline && rangeOf(period, timeline) };
}
