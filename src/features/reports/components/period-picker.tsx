import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/controls/button';
import { Touchable } from '@/components/controls/touchable';
import { Icon } from '@/components/icons/icon';
import { FittedText } from '@/components/text/fitted-text';
import { Text } from '@/components/text/text';
import { radius, size, space } from '@/constants/theme';
import { usePaint } from '@/hooks/use-palette';
import { usePremiumFirst } from '@/hooks/use-premium-first';
import { useCramped } from '@/hooks/use-room';
import type { DayRange } from '@/ledger/calendar';

import { type Period, periodText, rangeOf, stepped, type Timeline, untilToday } from '../periods';
import { PeriodSheet, RangeSheet } from './period-sheets';

type PeriodPickerProps = {
  period: Period;
  timeline: Timeline;
  /** The stretch that changes are measured against. */
  before?: DayRange | null;
  onChoose: (period: Period) => void;
};

/** The period between its arrows, or above them with large text. */
export function PeriodPicker({ period, timeline, before, onChoose }: PeriodPickerProps) {
  const { fill, edge } = usePaint();
  const stacked = useCramped();
  const Line = stacked ? Text : FittedText;
  const withPremium = usePremiumFirst();
  const [sheet, setSheet] = useState<'periods' | 'custom' | null>(null);
  const close = () => setSheet(null);
  const range = rangeOf(period, timeline);
  const comparison = before && `vs ${periodText(before)}`;

  function choose(next: Period) {
    close();
    onChoose(next);
  }

  function upgrade() {
    close();
    withPremium(() => setSheet('custom'));
  }

  const arrow = (by: -1 | 1, icon: 'previous' | 'next', label: string) => {
    const target = stepped(period, by, timeline);
    return (
      <IconButton icon={icon} label={label} disabled={!target} onPress={() => target && choose(target)} />
    );
  };
  const earlier = arrow(-1, 'previous', 'Earlier period');

  return (
    <View style={[styles.pill, stacked && styles.twoRows, fill.card, edge.line]}>
      {!stacked && earlier}
      <Touchable
        label={['Period', periodText(range), comparison].filter(Boolean).join(', ')}
        onPress={() => setSheet('periods')}
        style={[styles.choice, stacked ? styles.ownRow : styles.between]}
      >
        <View aria-live="polite" style={styles.name}>
          <Line variant="bodyBold" centered style={styles.shrinks}>
            {periodText(range)}
          </Line>
          <Icon name="expand" tone="accent" size={20} />
        </View>
        {comparison && (
          <Line variant="label" tone="faint" centered>
            {comparison}
          </Line>
        )}
      </Touchable>
      {stacked && earlier}
      {arrow(1, 'next', 'Later period')}
      {sheet === 'periods' && (
        <PeriodSheet
          period={period}
          timeline={timeline}
          onChoose={choose}
          onCustom={() => setSheet('custom')}
          onClose={close}
        />
      )}
      {sheet === 'custom' && (
        <RangeSheet
          range={untilToday(range, timeline.today)}
          timeline={timeline}
          onChoose={choose}
          onUpgrade={upgrade}
          onClose={close}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  pill: { flexDirection: 'row', alignItems: 'center', borderWidth: 1, borderRadius: size.target / 2 },
  twoRows: { flexWrap: 'wrap', justifyContent: 'space-evenly' },
  between: { flex: 1 },
  ownRow: { width: '100%', paddingHorizontal: space.sm },
  choice: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: space.xs,
    borderRadius: radius.card,
  },
  name: { flexDirection: 'row', alignItems: 'center', gap: space.xs, maxWidth: '100%' },
  shrinks: { flexShrink: 1 },
});
