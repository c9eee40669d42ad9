import { type ReactNode, useState } from 'react';
import { type GestureResponderEvent, Platform, StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { Veil } from '@/components/text/masked';
import { Text } from '@/components/text/text';
import { radius } from '@/constants/theme';
import { useFigures } from '@/hooks/use-figures';
import { usePalette } from '@/hooks/use-palette';
import { type Money, proportion, ZERO } from '@/ledger/money';

import { axisTicks, labelledColumns } from '../axis';
import { type Bucket, bucketLabel } from '../buckets';

const HEIGHT = 196;
const INSET = { top: 20, bottom: 34, left: 12, right: 52 };
const LABEL_WIDTH = 60;
const STEPS: Record<string, number> = { increment: 1, decrement: -1, ArrowRight: 1, ArrowLeft: -1 };

type Scales = {
  x: (column: number) => number;
  y: (value: Money) => number;
  column: number;
  floor: number;
};

type PlotProps = {
  buckets: readonly Bucket[];
  /** Everything that the vertical axis must reach. */
  values: readonly Money[];
  /** What a screen reader says of the whole chart, and of the chosen column. */
  summary: string;
  reading: string;
  chosen: number;
  onChoose: (column: number) => void;
  children: (scales: Scales) => ReactNode;
};

function Panel({ buckets, values, summary, reading, chosen, onChoose, children }: PlotProps) {
  const palette = usePalette();
  const figures = useFigures();
  const [width, setWidth] = useState(0);
  const ticks = axisTicks(values);
  const [low = ZERO, high = ZERO] = [ticks[0], ticks.at(-1)];
  const floor = HEIGHT - INSET.bottom;
  const across = Math.max(0, width - INSET.left - INSET.right);
  const column = across / buckets.length;
  const x = (at: number) => INSET.left + (at + 0.5) * column;
  const y = (value: Money) => floor - proportion(value - low, high - low) * (floor - INSET.top);

  const choose = (at: number) => onChoose(Math.min(buckets.length - 1, Math.max(0, at)));
  const follow = ({ nativeEvent }: GestureResponderEvent) =>
    choose(Math.floor((nativeEvent.locationX - INSET.left) / (column || 1)));
  const step = (name: string) => choose(chosen + (STEPS[name] ?? 0));
  const keys = Platform.select<object>({ web: { onKeyDown: ({ key }: KeyboardEvent) => step(key) } });
  const labelRoom = Math.floor(across / (buckets[0]?.length === 10 || buckets.length > 12 ? 60 : 40));

  return (
    <View
      accessible
      tabIndex={0}
      role="slider"
      aria-label={figures.spoken(summary)}
      aria-valuemin={0}
      aria-valuemax={buckets.length - 1}
      aria-valuenow={chosen}
      aria-valuetext={figures.spoken(reading)}
      accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
      onAccessibilityAction={({ nativeEvent }) => step(nativeEvent.actionName)}
      {...keys}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderGrant={follow}
      onResponderMove={follow}
      style={[styles.panel, { backgroundColor: palette.raised, outlineColor: palette.accent }]}
    >
      {width > 0 && (
        <View aria-hidden style={styles.drawing}>
          <Svg width={width} height={HEIGHT}>
            {ticks.map((tick, at) => (
              <Line
                key={at}
                x1={INSET.left}
                x2={INSET.left + across}
                y1={y(tick)}
                y2={y(tick)}
                stroke={palette.line}
                strokeDasharray={tick === ZERO ? undefined : '2 4'}
              />
            ))}
            {children({ x, y, column, floor })}
          </Svg>
          {ticks.map((tick, at) => (
            <AxisLabel key={at} place={{ right: 8, top: y(tick) - 8 }}>
              {figures.compact(tick)}
            </AxisLabel>
          ))}
          {labelledColumns(buckets.length, labelRoom).map((at) => (
            <AxisLabel
              key={at}
              place={{
                left: Math.max(buckets.length > 12 ? 4 : -LABEL_WIDTH, x(at) - LABEL_WIDTH / 2),
                top: floor + 9,
                width: LABEL_WIDTH,
              }}
            >
              {bucketLabel(buckets[at] ?? '', buckets.length)}
            </AxisLabel>
          ))}
        </View>
      )}
    </View>
  );
}

const AxisLabel = ({ place, children }: { place: Record<string, number>; children: string }) => (
  <Text variant="label" tone="faint" centered allowFontScaling={false} style={[styles.label, place]}>
    {children}
  </Text>
);

/** The panel, axes and finger-following that the line and the bars share. */
export const Plot = (props: PlotProps) => (
  <Veil what="Chart" style={styles.box}>
    <Panel {...props} />
  </Veil>
);

/** The column under the finger. Until one is touched, and again in another period, it is `usual`. */
export function useChosenColumn(buckets: readonly Bucket[], usual: number) {
  const period = `${buckets[0]} ${buckets.length}`;
  const [touched, setTouched] = useState<{ period: string; column: number } | null>(null);
  const choose = (column: number) => setTouched({ period, column });
  return [touched?.period === period ? touched.column : usual, choose] as const;
}

const styles = StyleSheet.create({
  box: { height: HEIGHT },
  panel: { flex: 1, borderRadius: radius.card },
  drawing: { flex: 1, pointerEvents: 'none', userSelect: 'none' },
  label: { position: 'absolute', fontSize: 11 },
});
