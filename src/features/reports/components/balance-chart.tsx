import { Circle, Line, Path } from 'react-native-svg';

import { Card } from '@/components/cards/card';
import { Pair } from '@/components/cards/figure-card';
import { Notice } from '@/components/feedback/notice';
import { useFigures } from '@/hooks/use-figures';
import { usePalette } from '@/hooks/use-palette';
import { useCatalog } from '@/hooks/use-vault';
import { dayText } from '@/ledger/day-text';
import { ZERO } from '@/ledger/money';

import type { BalancePoint } from '../balance-line.repository';
import type { Holdings } from '../balances.repository';
import { daysOf } from '../buckets';
import { aheadDetail, balanceDetail } from '../details';
import { periodText } from '../periods';
import type { Tally } from '../tally';
import { FigureButton } from './figure-button';
import { Plot, useChosenColumn } from './plot';

const MOST_DOTS = 13;

type BalanceChartProps = { points: readonly BalancePoint[]; holdings: Holdings; ahead: Tally };

/** The balance through a period, under the value of the chosen day or month. */
export function BalanceChart({ points, holdings, ahead }: BalanceChartProps) {
  const palette = usePalette();
  const figures = useFigures();
  const { baseCurrency } = useCatalog();
  const buckets = points.map(({ bucket }) => bucket);
  const [chosen, choose] = useChosenColumn(buckets, buckets.length - 1);
  const [first, last, point] = [points[0], points.at(-1), points[chosen]];
  if (!first || !last || !point)
    return (
      <Notice icon="wallet" message="Nothing was held yet. A wallet counts from its “Held since” day." />
    );

  const currency = holdings.currency ?? baseCurrency;
  const days = daysOf(point.bucket, holdings.range);
  const said = ({ bucket, value }: BalancePoint) =>
    `${figures.amount(value, currency)}, ${periodText(daysOf(bucket, holdings.range))}`;
  const lowest = points.reduce((low, next) => (next.value < low.value ? next : low));
  const highest = points.reduce((high, next) => (next.value > high.value ? next : high));

  const reading = (
    <FigureButton
      context="Balance"
      label={dayText(days.to)}
      value={point.value}
      currency={currency}
      opens={balanceDetail('Balance', holdings, days.to)}
    />
  );

  return (
    <Card hero>
      {ahead.count > 0 ? (
        <Pair
          left={reading}
          right={
            <FigureButton
              label="Dated ahead"
              signed
              tone="soft"
              value={ahead.value}
              currency={currency}
              opens={aheadDetail(holdings)}
            />
          }
        />
      ) : (
        reading
      )}
      <Plot
        buckets={buckets}
        values={[lowest.value, highest.value]}
        summary={`Balance chart. Starts at ${said(first)}. Ends at ${said(last)}. Lowest ${said(lowest)}. Highest ${said(highest)}.`}
        reading={said(point)}
        chosen={chosen}
        onChoose={choose}
      >
        {({ x, y, floor }) => {
          const path = `M${points.map(({ value }, at) => `${x(at)} ${y(value)}`).join('L')}`;
          const ground = highest.value < ZERO ? floor : Math.min(floor, y(ZERO));
          const mark = { cx: x(chosen), cy: y(point.value) };
          return (
            <>
              <Path d={`${path}V${ground}H${x(0)}Z`} fill={palette.accent} fillOpacity={0.12} />
              <Line
                x1={mark.cx}
                x2={mark.cx}
                y1={mark.cy}
                y2={ground}
                stroke={palette.accent}
                strokeOpacity={0.6}
              />
              <Path
                d={path}
                fill="none"
                stroke={palette.accent}
                strokeWidth={points.length > 62 ? 2 : 2.5}
                strokeLinejoin="round"
                strokeLinecap="round"
              />
              {points.length <= MOST_DOTS &&
                points.map(({ bucket, value }, at) => (
                  <Circle
                    key={bucket}
                    cx={x(at)}
                    cy={y(value)}
                    r={3.5}
                    fill={palette.raised}
                    stroke={palette.accent}
                    strokeWidth={2}
                  />
                ))}
              <Circle {...mark} r={10} fill={palette.accent} fillOpacity={0.2} />
              <Circle {...mark} r={5.5} fill={palette.accent} stroke={palette.raised} strokeWidth={2} />
            </>
          );
        }}
      </Plot>
    </Card>
  );
}
