import { router } from 'expo-router';
import { useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/controls/button';
import { Chip, ChipRow } from '@/components/controls/chip';
import { DateField } from '@/components/forms/date-field';
import { FormSheet } from '@/components/forms/form';
import { FittedText } from '@/components/text/fitted-text';
import { Text } from '@/components/text/text';
import { space } from '@/constants/theme';
import { useEntryForm } from '@/hooks/use-entry-form';
import { usePremium } from '@/hooks/use-gate';
import type { DayRange } from '@/ledger/calendar';

import {
  customPeriod,
  type Period,
  PERIOD_NAMES,
  type PeriodKind,
  periodText,
  stepped,
  type Timeline,
} from '../periods';
import type { Scope } from '../views.repository';

const CHIP_LEAD = 128;

type RangeSheetProps = { range: DayRange; onChoose: (period: Period) => void; onClose: () => void };

function RangeSheet({ range, onChoose, onClose }: RangeSheetProps) {
  const form = useEntryForm({
    defaults: range,
    save: (days) => onChoose(customPeriod(days)),
    onSaved: onClose,
  });
  return (
    <FormSheet form={form} title="Custom period" saveLabel="Show" onClose={onClose}>
      <DateField control={form.control} name="from" label="First day" />
      <DateField control={form.control} name="to" label="Last day" />
    </FormSheet>
  );
}

/** The chosen chip is brought into view when the row first appears. */
function PeriodChips({ period, onPick }: { period: Period; onPick: (kind: PeriodKind) => void }) {
  const premium = usePremium();
  const row = useRef<ScrollView>(null);
  const reveal = (x: number) => row.current?.scrollTo({ x: Math.max(0, x - CHIP_LEAD), animated: false });
  return (
    <ScrollView
      ref={row}
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.bleed}
      contentContainerStyle={styles.gutter}
    >
      <ChipRow key={String(premium)} label="Period">
        {(Object.keys(PERIOD_NAMES) as PeriodKind[]).map((kind) => (
          <View
            key={kind}
            onLayout={({ nativeEvent }) =>
              kind === period.kind && nativeEvent.layout.width > 0 && reveal(nativeEvent.layout.x)
            }
          >
            <Chip
              label={PERIOD_NAMES[kind]}
              trailingIcon={premium || kind === 'last30' ? undefined : 'premium'}
              selected={kind === period.kind && (period.steps === 0 || kind === 'custom')}
              onPress={() => onPick(kind)}
            />
          </View>
        ))}
      </ChipRow>
    </ScrollView>
  );
}

type PeriodPickerProps = {
  period: Period;
  scope: Scope;
  timeline: Timeline;
  onChoose: (period: Period) => void;
};

/** Without Premium every other period leads to the Paywall, and is there on the way back from buying. */
export function PeriodPicker({ period, scope, timeline, onChoose }: PeriodPickerProps) {
  const premium = usePremium();
  const [customising, setCustomising] = useState(false);

  function pick(kind: PeriodKind) {
    if (kind !== 'custom') onChoose({ kind, steps: 0 });
    else if (premium) setCustomising(true);
    if (!premium && kind !== 'last30') router.navigate('/premium');
  }

  const arrow = (by: -1 | 1, icon: 'previous' | 'next', label: string) => {
    const target = stepped(period, by, timeline);
    const step = () => target && (premium ? onChoose(target) : router.navigate('/premium'));
    return <IconButton icon={icon} label={label} disabled={!target} onPress={step} />;
  };

  return (
    <>
      <PeriodChips period={period} onPick={pick} />
      <View style={styles.stepper}>
        {arrow(-1, 'previous', 'Earlier period')}
        <View aria-live="polite" style={styles.dates}>
          <FittedText variant="bodyBold">{periodText(scope.range)}</FittedText>
          {scope.previous && (
            <Text variant="label" tone="faint" numberOfLines={1}>
              against {periodText(scope.previous)}
            </Text>
          )}
        </View>
        {arrow(1, 'next', 'Later period')}
      </View>
      {customising && (
        <RangeSheet range={scope.range} onChoose={onChoose} onClose={() => setCustomising(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  bleed: { marginHorizontal: -space.md, flexGrow: 0 },
  gutter: { paddingHorizontal: space.md },
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: -space.sm,
    marginVertical: -space.xs,
  },
  dates: { flex: 1, alignItems: 'center' },
});
