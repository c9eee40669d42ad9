import { router } from 'expo-router';

import { ListRow } from '@/components/cards/list-row';
import { StatusPill } from '@/components/feedback/notice';
import { Amount } from '@/components/text/amount';
import { ShareBar } from '@/components/text/masked';
import type { DebtBalance } from '@/database/debts';
import { useFigures } from '@/hooks/use-figures';
import { useCatalog, useToday } from '@/hooks/use-vault';
import type { Day } from '@/ledger/calendar';
import { dayText } from '@/ledger/day-text';

import { inCurrency, personOf, SIDES, statusDisplay } from '../debt-display';

function timing({ debt, status, lastDay }: DebtBalance, today: Day): string | null {
  if (status === 'settled')
    return SIDES[debt.direction].opening + (lastDay ? `, repaid ${dayText(lastDay, today)}` : '');
  return debt.dueDate && `Due ${debt.dueDate === today ? 'today' : dayText(debt.dueDate, today)}`;
}

/** What remains of a debt, or what it was once it is settled. */
export function DebtRow({ balance }: { balance: DebtBalance }) {
  const { debt, status, repaid, remaining } = balance;
  const figures = useFigures();
  const name = personOf(useCatalog(), debt);
  const details = [timing(balance, useToday()), debt.note && figures.note(debt.note)];
  const subtitle = details.filter(Boolean).join(' · ') || 'No due date';
  const settled = status === 'settled';
  const value = settled ? debt.principal : remaining;
  const { currency, bare } = inCurrency(balance.currency);
  const pill = statusDisplay(balance);
  const { tone } = SIDES[debt.direction];
  return (
    <ListRow
      icon="person"
      tone={settled ? 'soft' : tone}
      title={name}
      subtitle={subtitle}
      label={figures.spoken(
        [name, figures.amount(value, currency, { bare }), pill.label, subtitle].join(', '),
      )}
      trailing={
        <>
          <Amount value={value} currency={currency} bare={bare} tone={settled ? 'soft' : 'strong'} />
          <StatusPill {...pill} />
        </>
      }
      onPress={() => router.navigate(`/debts/${debt.id}`)}
    >
      {!settled && <ShareBar part={repaid} whole={repaid + remaining} tone={tone} />}
    </ListRow>
  );
}
