import { ListRow } from '@/components/cards/list-row';
import { Amount } from '@/components/text/amount';
import type { DebtEvent } from '@/database/debts';
import { useFigures } from '@/hooks/use-figures';
import { useCatalog } from '@/hooks/use-vault';
import { magnitude } from '@/ledger/money';
import { currencyOf } from '@/ledger/wallet-rules';

import { eventTitle, inCurrency } from '../debt-wording';

type EventRowProps = {
  event: DebtEvent;
  currency: string | null;
  details: (string | null | undefined | false)[];
  onPress: () => void;
  /** Signs it by what it adds to the debt, rather than to the wallet. */
  asOwed?: boolean;
};

/** An event in its debt's currency, with a sign if it moved a wallet. What moved in another currency stands below. */
export function EventRow({ event, currency: owedIn, details, onPress, asOwed }: EventRowProps) {
  const { kind, owed, posting } = event;
  const figures = useFigures();
  const catalog = useCatalog();
  const direction = posting?.transaction.direction;
  const tone = direction ?? 'soft';
  const value = asOwed ? owed : direction === 'out' ? -magnitude(owed) : magnitude(owed);
  const counted = { value, signed: asOwed ?? Boolean(posting), ...inCurrency(owedIn) };
  const moved = posting?.transaction.debtAmount
    ? {
        value: asOwed ? magnitude(posting.amount) : posting.amount,
        signed: !asOwed,
        ...inCurrency(currencyOf(catalog, posting.walletId)),
      }
    : null;
  const amounts = [counted, moved].map((one) => one && figures.amount(one.value, one.currency, one));
  return (
    <ListRow
      icon={direction ?? (kind === 'forgiven' ? 'done' : 'history')}
      tone={tone}
      title={eventTitle(event)}
      subtitle={details.filter(Boolean).join(' · ')}
      label={figures.spoken([eventTitle(event), ...amounts, ...details].filter(Boolean).join(', '))}
      trailing={
        <>
          <Amount {...counted} tone={tone} />
          {moved && <Amount {...moved} variant="caption" tone="faint" />}
        </>
      }
      onPress={onPress}
    />
  );
}
