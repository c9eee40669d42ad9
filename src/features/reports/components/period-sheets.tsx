import { Chip, ChipRow } from '@/components/controls/chip';
import { Notice } from '@/components/feedback/notice';
import { DateField } from '@/components/forms/date-field';
import { FormSheet } from '@/components/forms/form';
import { Sheet } from '@/components/overlays/sheet';
import { useEntryForm } from '@/hooks/use-entry-form';
import type { DayRange } from '@/ledger/calendar';
import { dayText } from '@/ledger/day-text';
import { requireNotAhead } from '@/ledger/wallet-rules';

import {
  customPeriod,
  needsPremium,
  type Period,
  PERIOD_NAMES,
  type PeriodKind,
  type Timeline,
} from '../periods';

type ChoiceProps = { timeline: Timeline; onChoose: (period: Period) => void; onClose: () => void };

const KINDS = Object.keys(PERIOD_NAMES) as PeriodKind[];

export function PeriodSheet({
  period,
  timeline,
  onChoose,
  onCustom,
  onClose,
}: ChoiceProps & { period: Period; onCustom: () => void }) {
  return (
    <Sheet title="Period" onClose={onClose}>
      <ChipRow label="Period">
        {KINDS.map((kind) => {
          const preset = kind === 'custom' ? null : { kind, steps: 0 };
          return (
            <Chip
              key={kind}
              label={PERIOD_NAMES[kind]}
              trailingIcon={preset && needsPremium(preset, timeline) ? 'premium' : undefined}
              selected={kind === period.kind && (period.steps === 0 || !preset)}
              onPress={preset ? () => onChoose(preset) : onCustom}
            />
          );
        })}
      </ChipRow>
    </Sheet>
  );
}

export function RangeSheet({
  range,
  timeline,
  onChoose,
  onUpgrade,
  onClose,
}: ChoiceProps & { range: DayRange; onUpgrade: () => void }) {
  const { today, visibleFrom } = timeline;
  const form = useEntryForm({
    defaults: range,
    save(days) {
      requireNotAhead(days.to, today, 'to');
      onChoose(customPeriod(days));
    },
    onSaved: onClose,
  });
  return (
    <FormSheet form={form} title="Custom period" saveLabel="Show" onClose={onClose}>
      <DateField control={form.control} name="from" label="First day" />
      <DateField control={form.control} name="to" label="Last day" />
      {visibleFrom && (
        <Notice
          icon="premium"
          message={`Days before ${dayText(visibleFrom, today)} need Premium.`}
          action={{ label: 'See Premium', onPress: () => form.leave(onUpgrade) }}
        />
      )}
    </FormSheet>
  );
}
