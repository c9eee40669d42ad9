import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/cards/card';
import { GrowingCard } from '@/components/cards/growing-card';
import { ListRow } from '@/components/cards/list-row';
import { Amount, FigureText } from '@/components/text/amount';
import { ShareBar } from '@/components/text/masked';
import type { IconName } from '@/constants/icons';
import { space } from '@/constants/theme';
import { useFigures } from '@/hooks/use-figures';
import { useCramped, useNarrow } from '@/hooks/use-room';
import type { Money } from '@/ledger/money';

import type { Detail } from '../details';
import { WHOLE_SHARE, withShares } from '../shares';
import { useOpenDetail } from '../use-details';
import { Change, type ChangeProps } from './change';
import { Donut, SLICE_TONES } from './donut';

export type RankedRow = {
  id: string | null;
  name: string;
  icon: IconName;
  /** Under the name. It never depends on an amount. */
  note: string;
  value: Money;
  /** The same money in its own currency. */
  own?: { value: Money; currency: string };
  change?: ChangeProps | null;
  opens: Detail;
};

type Measure = {
  currency: string;
  /** What the shares are of, as in "12% of spending". */
  whole: string;
};

function Row({ row, rank, currency, whole }: Measure & { row: RankedRow & { share: bigint }; rank: number }) {
  const figures = useFigures();
  const open = useOpenDetail();
  const narrow = useNarrow();
  const stacked = useCramped();
  const { name, icon, note, value, own, change, opens } = row;
  const tone = figures.hidden ? 'soft' : (SLICE_TONES[rank] ?? 'faint');
  const share = `${figures.share(row.share, WHOLE_SHARE)} of ${whole}`;
  const spoken = [
    name,
    figures.amount(value, currency),
    own && figures.amount(own.value, own.currency),
    share,
    note,
    change && figures.change(change.now, change.before),
  ];
  return (
    <ListRow
      icon={icon}
      tone={tone}
      title={name}
      subtitle={note}
      label={figures.spoken(spoken.filter(Boolean).join(', '))}
      onPress={() => open(opens)}
      trailing={
        <>
          <Amount value={value} currency={currency} />
          {own && <Amount variant="caption" tone="faint" {...own} />}
          {change && <Change {...change} />}
        </>
      }
    >
      <View style={[stacked ? styles.shareBelow : styles.share, !narrow && styles.underName]}>
        <View style={!stacked && styles.bar}>
          <ShareBar part={row.share} whole={WHOLE_SHARE} tone={tone} />
        </View>
        <FigureText variant="label" tone="soft" style={!stacked && styles.percent}>
          {share}
        </FigureText>
      </View>
    </ListRow>
  );
}

type RankedRowsProps = Measure & {
  rows: readonly RankedRow[];
  /** Of the donut, which `beside` stands next to. */
  title: string;
  beside: ReactNode;
  /** Between the donut and the rows. */
  children?: ReactNode;
};

/** Rows under a donut of their shares: largest first, or by name while numbers are hidden. */
export function RankedRows({ rows, title, beside, children, ...measure }: RankedRowsProps) {
  const figures = useFigures();
  const stacked = useCramped();
  const valueOf = ({ value }: RankedRow) => value;
  const ranked = withShares(
    figures.ranked(rows, ({ name }) => name, valueOf),
    valueOf,
  );
  return (
    <>
      <Card hero style={[styles.hero, !stacked && styles.across]}>
        <View style={[styles.totals, stacked ? styles.above : styles.grow]}>{beside}</View>
        <Donut key={title} title={title} rows={ranked} />
      </Card>
      {children}
      {rows.length > 0 && (
        <GrowingCard key={title}>
          {ranked.map((row, rank) => (
            <Row key={row.id} row={row} rank={rank} {...measure} />
          ))}
        </GrowingCard>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  across: { flexDirection: 'row' },
  hero: { alignItems: 'center', gap: 12 },
  totals: { gap: 12 },
  above: { alignSelf: 'stretch' },
  share: { flexDirection: 'row', alignItems: 'center', gap: space.sm, marginTop: -2 },
  shareBelow: { gap: space.xs },
  underName: { marginLeft: 56 },
  grow: { flex: 1 },
  bar: { width: '52%' },
  percent: { flex: 1, textAlign: 'right' },
});
