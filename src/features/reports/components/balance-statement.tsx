import { useCatalog } from '@/hooks/use-vault';
import { codeText } from '@/ledger/currency';

import type { Holdings, Statement } from '../balances.repository';
import { balanceLines } from '../statement-lines';
import { StatementCard } from './statement-card';

export function BalanceStatement({ statement, holdings }: { statement: Statement; holdings: Holdings }) {
  const catalog = useCatalog();
  const currency = holdings.currency ?? catalog.baseCurrency;
  return (
    <StatementCard
      title={`Statement in ${codeText(currency)}`}
      lines={balanceLines(catalog, statement, holdings)}
      currency={currency}
    />
  );
}
