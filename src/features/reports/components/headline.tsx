import { StyleSheet, View } from 'react-native';

import { Amount, type AmountProps } from '@/components/text/amount';
import { Text } from '@/components/text/text';
import { space } from '@/constants/theme';
import { type DayRange, FIRST_DAY, LAST_DAY } from '@/ledger/calendar';
import { dayText } from '@/ledger/day-text';

import { periodText } from '../periods';

function spanText(range: DayRange): string {
  if (range.to === LAST_DAY)
    return range.from === FIRST_DAY ? 'With what is dated ahead' : `From ${dayText(range.from)}`;
  return range.from === FIRST_DAY ? `Up to ${dayText(range.to)}` : periodText(range);
}

/** The top of a figure's page. */
export function Headline({ range, notes, ...shape }: AmountProps & { range: DayRange; notes: string }) {
  return (
    <View role="group" aria-label="Figure" style={styles.headline}>
      <Text variant="captionBold" tone="soft" centered>
        {spanText(range)}
      </Text>
      <Amount variant="hero" {...shape} />
      <Text variant="caption" tone="soft" centered>
        {notes}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ headline: { alignItems: 'center', gap: space.xs } });
