import { router } from 'expo-router';

import { RowCard } from '@/components/cards/card';
import { SettingsRow } from '@/components/cards/list-row';
import { useToday } from '@/hooks/use-vault';

import { useDueDays } from '../use-reminders';

const debtsAre = (count: number) => (count === 1 ? 'A debt is' : 'Debts are');

/** For Home. It gives no name, amount or count, and needs no permission. */
export function DueNotice() {
  const today = useToday();
  const dueDays = useDueDays() ?? [];
  const overdue = dueDays.filter((day) => day < today).length;
  const due = dueDays.filter((day) => day === today).length;
  if (overdue + due === 0) return null;
  return (
    <RowCard>
      <SettingsRow
        icon="bell"
        tone={overdue ? 'warning' : 'accent'}
        title={overdue ? `${debtsAre(overdue)} overdue` : `${debtsAre(due)} due today`}
        subtitle={overdue && due ? `${due === 1 ? 'Another is' : 'Others are'} due today` : undefined}
        onPress={() => router.navigate('/people')}
      />
    </RowCard>
  );
}
