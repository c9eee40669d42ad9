import { StyleSheet, View } from 'react-native';

import { Card, Divider } from '@/components/cards/card';
import { StatusPill } from '@/components/feedback/notice';
import { Icon, IconWell } from '@/components/icons/icon';
import { Amount, NoteText } from '@/components/text/amount';
import { ShareBar } from '@/components/text/masked';
import { Text } from '@/components/text/text';
import { space } from '@/constants/theme';
import type { DebtBalance } from '@/database/debts';
import { inCurrency } from '@/features/reports/debt-wording';
import { useNarrow } from '@/hooks/use-room';
import { useToday } from '@/hooks/use-vault';
import { dayText } from '@/ledger/day-text';
import { magnitude, ZERO } from '@/ledger/money';

import { SIDES, statusDisplay } from '../debt-display';

export function DebtCard({ balance }: { balance: DebtBalance }) {
  const { debt, status, principal, repaid, remaining } = balance;
  const today = useToday();
  const narrow = useNarrow();
  const side = SIDES[debt.direction];
  const money = inCurrency(balance.currency);
  const dueTone = status === 'overdue' ? 'warning' : 'soft';
  const heading = remaining < ZERO ? 'Overpaid by' : status === 'settled' ? 'Remaining' : side.owing;
  return (
    <Card hero role="group" aria-label="Debt" style={styles.card}>
      <View style={styles.line}>
        {!narrow && <IconWell name="loan" tone={side.tone} size={36} />}
        <Text variant="captionBold" tone="soft" style={styles.heading}>
          {heading}
        </Text>
        <StatusPill {...statusDisplay(balance)} />
      </View>
      <Amount variant="hero" value={magnitude(remaining)} {...money} />
      <ShareBar part={repaid} whole={principal} tone={side.tone} />
      <View style={styles.line}>
        <View style={styles.grow}>
          <Text variant="label" tone="soft">
            Repaid
          </Text>
          <Amount value={repaid} {...money} />
        </View>
        <View style={[styles.grow, styles.end]}>
          <Text variant="label" tone="soft">
            {side.opening}
          </Text>
          <Amount value={principal} {...money} />
        </View>
      </View>
      {debt.dueDate || debt.note ? <Divider /> : null}
      {debt.dueDate ? (
        <View style={styles.fact}>
          <Icon name="calendar" tone={dueTone} size={20} />
          <Text variant="caption" tone={dueTone} style={styles.grow}>
            {status === 'settled' ? 'Was due' : 'Due'}{' '}
            {debt.dueDate === today ? 'today' : dayText(debt.dueDate)}
          </Text>
        </View>
      ) : null}
      {debt.note ? (
        <View style={styles.fact}>
          <Icon name="note" size={20} />
          <NoteText variant="caption" tone="soft" style={styles.grow}>
            {debt.note}
          </NoteText>
        </View>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 12 },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 12 },
  fact: { flexDirection: 'row', gap: space.sm },
  heading: { flexGrow: 1 },
  grow: { flex: 1 },
  end: { alignItems: 'flex-end' },
});
