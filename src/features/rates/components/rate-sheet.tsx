import { AmountField } from '@/components/amount-field';
import { Button } from '@/components/button';
import { FormSheet } from '@/components/form';
import { Notice } from '@/components/notice';
import { PickerField } from '@/components/picker-field';
import { useAction } from '@/hooks/use-action';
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
  const deletion = useAction((unwanted: Rate) => deleteRate(vault, unwanted).then(onClose));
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
      {deletion.failure ? <Notice kind="error" message={deletion.failure} /> : null}
      {rate && (
        <Button
          variant="quiet"
          tone="danger"
          label="Delete rate"
          busy={deletion.busy}
          onPress={() => void deletion.run(rate)}
        />
      )}
    </FormSheet>
  );
}
