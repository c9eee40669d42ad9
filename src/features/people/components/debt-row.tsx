import { router } from 'expo-router';

import { ListRow } from '@/components/cards/list-row';
import { StatusPill } from '@/components/feedback/notice';
import { Amount } from '@/components/text/amount';
import { ShareBar } from '@/components/text/masked';
import type { DebtBalance } from '@/database/debts';
import { inCurrency } from '@/features/reports/debt-wording';
import { useFigures } from '@/hooks/use-figures';
import { useToday } from '@/hooks/use-vault';

import { SIDES, statusDisplay, timingOf } from '../debt-display';

/** What remains of a debt, or what it was once it is settled. */
export function DebtRow({ balance, title }: { balance: DebtBalance; title: string }) {
  const { debt, status, principal, repaid, remaining } = balance;
  const figures = useFigures();
  const details = [timingOf(balance, useToday()), debt.note && figures.note(debt.note)];
  const subtitle = details.filter(Boolean).join(' · ') || 'No due date';
  const settled = status === 'settled';
  const value = settled ? principal : remaining;
  const { currency, bare } = inCurrency(balance.currency);
  const pill = statusDisplay(balance);
  const { tone } = SIDES[debt.direction];
  return (
    <ListRow
      icon="loan"
      tone={settled ? 'soft' : tone}
      title={title}
      subtitle={subtitle}
      label={figures.spoken(
        [title, figures.amount(value, currency, { bare }), pill.label, subtitle].join(', '),
      )}
      trailing={
        <>
          <Amount value={value} currency={currency} bare={bare} tone={settled ? 'soft' : 'strong'} />
          <StatusPill {...pill} />
        </>
      }
      onPress={() => router.navigate(`/debts/${debt.id}`)}
    >
      {!settled && <ShareBar part={repaid} whole={principal} tone={tone} />}
    </ListRow>
  );
}
