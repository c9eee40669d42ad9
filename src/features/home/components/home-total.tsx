import { StyleSheet, View } from 'react-native';

import { FigureCard } from '@/components/cards/figure-card';
import { Amount } from '@/components/text/amount';
import { Text } from '@/components/text/text';
import { space } from '@/constants/theme';
import { NotInTotal } from '@/features/rates/components/not-in-total';
import { deviceNumberStyle } from '@/hooks/region';

import type { HomeFigures } from '../home.repository';

export function HomeTotal({ home: { total, baseCurrency, holdings } }: { home: HomeFigures }) {
  const [prefix, suffix] = deviceNumberStyle().affixes(baseCurrency);
  const needsCode = !suffix && !prefix.includes(baseCurrency);
  return (
    <View role="group" aria-label="Total balance" style={styles.total}>
      <Text variant="bodyBold" tone="soft">
        Total balance
      </Text>
      <View style={styles.figure}>
        <Amount variant="hero" value={total} currency={baseCurrency} />
        {needsCode && (
          <Text tone="faint" maxFontSizeMultiplier={1.2} style={styles.code}>
            {baseCurrency}
          </Text>
        )}
      </View>
      <NotInTotal wallets={holdings.filter(({ worth }) => worth === null).map(({ wallet }) => wallet)} />
    </View>
  );
}

export function RecentFlows({ home: { income, spending, baseCurrency: currency } }: { home: HomeFigures }) {
  return (
    <FigureCard
      left={{ label: 'Income, 30 days', icon: 'in', tone: 'in', value: income, currency, signed: true }}
      right={{ label: 'Spending, 30 days', icon: 'out', tone: 'out', value: -spending, currency }}
    />
  );
}

const styles = StyleSheet.create({
  total: { alignItems: 'center', gap: space.xs, paddingVertical: space.sm },
  figure: { flexDirection: 'row', alignItems: 'flex-end', gap: space.sm, maxWidth: '100%' },
  code: { flexShrink: 0, paddingBottom: 4 },
});
