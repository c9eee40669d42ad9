import { AmountField } from '@/components/forms/amount-field';
import { FormSheet } from '@/components/forms/form';
import { PickerField } from '@/components/forms/picker-field';
import { DeleteButton } from '@/components/overlays/delete-dialog';
import { useEntryForm } from '@/hooks/use-entry-form';
import { useCatalog, useVault } from '@/hooks/use-vault';
import { monthOf, shiftDay } from '@/ledger/calendar';
import { monthText } from '@/ledger/day-text';
import { MAX_PLACES } from '@/ledger/money';
import type { Rate } from '@/ledger/records';

import { deleteRate, setRate, type RateInput } from '../rates.service';

const MONTHS_OFFERED = 240;

export function RateSheet({
  currency,
  rate,
  onClose,
}: {
  currency: string;
  rate?: Rate;
  onClose: () => void;
}) {
  const vault = useVault();
  const { baseCurrency } = useCatalog();
  const today = vault.today();
  const form = useEntryForm<RateInput>({
    defaults: { currency, month: rate?.month ?? monthOf(today), rate: rate?.rate ?? '' },
    save: (input) => setRate(vault, input),
    onSaved: onClose,
  });
  const months = Array.from({ length: MONTHS_OFFERED }, (_, back) =>
    monthOf(shiftDay(today, -back, 'month')),
  );

  return (
    <FormSheet form={form} title={`Rate for ${currency}`} eye onClose={onClose}>
      <AmountField
        control={form.control}
        name="rate"
        label={`1 ${currency} =`}
        currency={baseCurrency}
        places={MAX_PLACES}
        autoFocus={!rate}
        onSubmitEditing={form.submit}
      />
      <PickerField
        control={form.control}
        name="month"
        label="Applies from"
        icon="calendar"
        hint="Earlier months keep their own rates."
        options={months.map((month) => ({ value: month, title: monthText(month) }))}
        describe={monthText}
        disabled={Boolean(rate)}
      />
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
