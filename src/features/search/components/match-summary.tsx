import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { FigureCard } from '@/components/cards/figure-card';
import { Text } from '@/components/text/text';
import { space } from '@/constants/theme';
import type { PostingFilter } from '@/database/posting-filter';
import { countText } from '@/features/reports/wording';
import { useLedgerQuery } from '@/hooks/use-vault';

import { readMatches } from '../search.repository';

/** How many entries match, and what they add up to. */
export function MatchSummary({
  filter,
  ticked,
  action,
}: {
  filter: PostingFilter;
  /** How many of them, while some are being chosen. */
  ticked?: number;
  action: (count: number) => ReactNode;
}) {
  const { data } = useLedgerQuery(['matches', filter], (reader) => readMatches(reader, filter), {
    keepPrevious: true,
  });
  if (!data?.count) return null;
  return (
    <View style={styles.summary}>
      <View style={styles.line}>
        <Text aria-live="polite" variant="bodyBold" style={styles.count}>
          {ticked === undefined ? countText(data.count) : `${ticked} of ${data.count} selected`}
        </Text>
        {action(data.count)}
      </View>
      {data.sums.map(({ currency, moneyIn, moneyOut }) => (
        <FigureCard
          key={currency}
          left={{ label: 'In', icon: 'in', tone: 'in', value: moneyIn, currency, signed: true }}
          right={{ label: 'Out', icon: 'out', tone: 'out', value: moneyOut, currency }}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: space.sm, marginTop: -space.sm },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    marginRight: -space.sm,
    marginBottom: -space.sm,
  },
  count: { flexGrow: 1 },
});
