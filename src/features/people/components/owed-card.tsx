import { FigureCard } from '@/components/cards/figure-card';
import { DEBT_SIDES } from '@/features/reports/debt-wording';
import type { Money } from '@/ledger/money';
import type { Debt } from '@/ledger/records';

import { SIDES } from '../debt-display';

/** What is owed each way. */
export function OwedCard({ currency, ...owed }: Record<Debt['direction'], Money> & { currency: string }) {
  const column = (direction: Debt['direction']) => {
    const { tone } = SIDES[direction];
    return { label: DEBT_SIDES[direction], icon: tone, tone, value: owed[direction], currency };
  };
  return <FigureCard left={column('lent')} right={column('borrowed')} />;
}
