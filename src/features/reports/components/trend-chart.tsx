import { StyleSheet, View } from 'react-native';
import { Path, Rect } from 'react-native-svg';

import { Card } from '@/components/cards/card';
import { Text } from '@/components/text/text';
import { space } from '@/constants/theme';
import { useFigures } from '@/hooks/use-figures';
import { usePalette } from '@/hooks/use-palette';
import { useCatalog } from '@/hooks/use-vault';
import { ZERO } from '@/ledger/money';

import { daysOf } from '../buckets';
import { SIDE_NAMES, sideDetail } from '../details';
import type { Side, TrendPoint } from '../flows.repository';
import { periodText } from '../periods';
import type { Selection } from '../selection';
import { FigureButton } from './figure-button';
import { Plot, useChosenColumn } from './plot';

export const SIDE_TONES = { income: 'in', expense: 'out' } as const;

const WIDEST_BAR = 18;

/**
 * A bar with a rounded end, which hangs below the floor when refunds exceed spending. All the bars of a side make
 * one path, which draws far faster than a shape each.
 */
function barOutline(left: number, floor: number, width: number, rise: number): string {
  const height = Math.max(2, Math.abs(rise));
  const r = Math.min(4, width / 2, height);
  const [side, turn] = rise < 0 ? [height - r, r] : [r - height, -r];
  return `M${left} ${floor}v${side}q0 ${turn} ${r} ${turn}h${width - 2 * r}q${r} 0 ${r} ${-turn}V${floor}Z`;
}

type TrendChartProps = {
  points: readonly TrendPoint[];
  sides: readonly Side[];
  selection: Selection;
  /** The title of the page that a column opens. */
  title?: string;
};

/** Bars for income, spending or both, under the figures of the chosen column. */
export function TrendChart({ points, sides, selection, title }: TrendChartProps) {
  const palette = usePalette();
  const figures = useFigures();
  const { baseCurrency } = useCatalog();
  const buckets = points.map(({ bucket }) => bucket);
  const latest = points.findLastIndex((point) => sides.some((side) => point[side].count > 0));
  const [chosen, choose] = useChosenColumn(buckets, Math.max(0, latest));
  const point = points[chosen];
  if (!point) return null;

  const currency = selection.currency ?? baseCurrency;
  const paired = sides.length > 1;
  const range = daysOf(point.bucket, selection.range);
  const said = (at: TrendPoint, side: Side) =>
    `${SIDE_NAMES[side].toLowerCase()} ${figures.amount(at[side].value, currency)}`;
  const peaks = sides.map((side) => {
    const peak = points.reduce((high, next) => (next[side].value > high[side].value ? next : high));
    return `Highest ${said(peak, side)}, ${periodText(daysOf(peak.bucket, selection.range))}.`;
  });

  return (
    <Card hero style={styles.card}>
      <Plot
        buckets={buckets}
        values={[ZERO, ...points.flatMap((at) => sides.map((side) => at[side].value))]}
        summary={`${sides.map((side) => SIDE_NAMES[side]).join(' and ')} chart. ${peaks.join(' ')}`}
        reading={[periodText(range), ...sides.map((side) => said(point, side))].join(', ')}
        chosen={chosen}
        onChoose={choose}
      >
        {({ x, y, column, floor }) => {
          const lane = Math.min(WIDEST_BAR, (column * 0.8) / sides.length);
          const band = Math.min(column, lane * sides.length + space.md);
          return (
            <>
              <Rect
                x={x(chosen) - band / 2}
                y={10}
                width={band}
                height={floor - 10}
                rx={Math.min(6, band / 2)}
                fill={palette.accent}
                fillOpacity={0.16}
              />
              {sides.map((side, order) => {
                const bars = points.map((at, index) => {
                  const left = x(index) + lane * (order - sides.length / 2 + 0.06);
                  const rise = y(ZERO) - y(at[side].value);
                  return at[side].count > 0 ? barOutline(left, y(ZERO), lane * 0.88, rise) : '';
                });
                return <Path key={side} d={bars.join('')} fill={palette[SIDE_TONES[side]]} />;
              })}
            </>
          );
        }}
      </Plot>
      {paired && (
        <Text variant="captionBold" style={styles.when}>
          {periodText(range)}
        </Text>
      )}
      <View style={styles.figures}>
        {sides.map((side) => (
          <FigureButton
            key={side}
            context={paired ? periodText(range) : SIDE_NAMES[side]}
            label={paired ? SIDE_NAMES[side] : periodText(range)}
            swatch={SIDE_TONES[side]}
            variant="bodyBold"
            value={point[side].value}
            currency={currency}
            opens={sideDetail(side, { ...selection, range }, title)}
            style={styles.figure}
          />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 12 },
  figures: { flexDirection: 'row', gap: space.md, marginBottom: -space.xs },
  when: { marginBottom: -space.sm },
  figure: { flex: 1 },
});
