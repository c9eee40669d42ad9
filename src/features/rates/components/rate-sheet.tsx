import { useWatch } from 'react-hook-form';

import { FormSheet } from '@/components/forms/form';
import { PickerField } from '@/components/forms/picker-field';
import { DeleteButton } from '@/components/overlays/delete-dialog';
import { Text } from '@/components/text/text';
import { useEntryForm } from '@/hooks/use-entry-form';
import { useCatalog, useLedgerQuery, useToday, useVault } from '@/hooks/use-vault';
import { monthOf, monthStart, shiftDay, type Month } from '@/ledger/calendar';
import { codeText } from '@/ledger/currency';
import { monthText } from '@/ledger/day-text';
import type { Rate } from '@/ledger/records';

import { firstHeldMonth, type RateInput } from '../rates.repository';
import { correctRate, deleteRate, setRate } from '../rates.service';
import { RateField } from './rate-field';

const MONTHS_OFFERED = 240;

function spanText(from: Month, next: Month | undefined): string {
  if (!next) return `${monthText(from)} onwards`;
  const to = monthOf(shiftDay(monthStart(next), -1));
  return from === to ? monthText(from) : `${monthText(from)} to ${monthText(to)}`;
}

type RateSheetProps = { currency: string; rate?: Rate; onClose: () => void };

export function RateSheet({ currency, rate, onClose }: RateSheetProps) {
  const vault = useVault();
  const today = useToday();
  const starts = (useCatalog().rateSteps.get(currency) ?? []).map((step) => step.month);
  const { data: held } = useLedgerQuery(['first-held', currency], (reader) =>
    firstHeldMonth(reader, currency),
  );

  function governed(month: Month) {
    const earliest = starts.every((start) => start > month) || rate?.month === starts[0];
    return spanText(
      earliest && held && held < month ? held : month,
      starts.find((start) => start > month),
    );
  }
  const form = useEntryForm<RateInput>({
    defaults: { currency, month: rate?.month ?? monthOf(today), rate: rate?.rate ?? '' },
    ask: ({ month }) =>
      rate || !starts.includes(month)
        ? null
        : {
            title: 'Replace the rate?',
            message: `You have entered one for ${governed(month)} already.`,
            confirmLabel: 'Replace',
          },
    save: (input) => (rate ? correctRate(vault, rate, input.rate) : setRate(vault, input)),
    onSaved: onClose,
  });
  const chosen = useWatch({ control: form.control, name: 'month' });
  const months = Array.from({ length: MONTHS_OFFERED }, (_, back) =>
    monthOf(shiftDay(today, -back, 'month')),
  );
  return (
    <FormSheet form={form} title={`Rate for ${codeText(currency)}`} onClose={onClose}>
      <RateField
        control={form.control}
        name="rate"
        of={currency}
        autoFocus={!rate}
        onSubmitEditing={form.submit}
      />
      {!rate && starts.length > 0 && (
        <PickerField
          control={form.control}
          name="month"
          label="Applies from"
          icon="calendar"
          options={months.map((month) => ({ value: month, title: monthText(month) }))}
        />
      )}
      <Text tone="soft">{held ? `Used for ${governed(chosen)}.` : ' '}</Text>
      {rate && (
        <DeleteButton
          label="Delete rate"
          title="Delete this rate?"
          message="Totals and reports for its months will use your other rates, if there are any."
          onDelete={() => deleteRate(vault, rate).then(onClose)}
        />
      )}
    </FormSheet>
  );
}
