import { router } from 'expo-router';

import { Amount } from '@/components/amount';
import { ListRow } from '@/components/list-row';
import { ShareBar } from '@/components/masked';
import { StatusPill } from '@/components/notice';
import { useFigures } from '@/hooks/use-figures';
import { useCatalog, useToday } from '@/hooks/use-vault';
import type { Day } from '@/ledger/calendar';
import { dayText } from '@/ledger/day-text';

import { inCurrency, personOf, SIDES, statusLooks } from '../debt-looks';
import type { DebtStanding } from '../debts.repository';

function timing({ debt, status, lastDay }: DebtStanding, today: Day): string | null {
  if (status === 'settled')
    return SIDES[debt.direction].opening + (lastDay ? `, repaid ${dayText(lastDay, today)}` : '');
  return debt.dueDate && `Due ${debt.dueDate === today ? 'today' : dayText(debt.dueDate, today)}`;
}

/** What remains of a debt, or what it was once it is settled. */
export function DebtRow({ standing }: { standing: DebtStanding }) {
  const { debt, status, repaid, remaining } = standing;
  const figures = useFigures();
  const name = personOf(useCatalog(), debt);
  const details = [timing(standing, useToday()), debt.note && figures.note(debt.note)];
  const subtitle = details.filter(Boolean).join(' · ') || 'No due date';
  const settled = status === 'settled';
  const value = settled ? debt.principal : remaining;
  const { currency, bare } = inCurrency(standing.currency);
  const pill = statusLooks(standing);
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
