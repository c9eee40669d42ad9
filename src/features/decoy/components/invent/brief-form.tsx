import { useState } from 'react';
import { type Control, useController, useFormState, useWatch } from 'react-hook-form';

import { RowCard, Section } from '@/components/cards/card';
import { SettingsRow } from '@/components/cards/list-row';
import { Segment } from '@/components/controls/segment';
import { AmountCard, AmountField } from '@/components/forms/amount-field';
import { DateField } from '@/components/forms/date-field';
import { DiscardDialog, FormScreen } from '@/components/forms/form';
import { CurrencyField, PickerField } from '@/components/forms/picker-field';
import { TextField } from '@/components/forms/text-field';
import { Text } from '@/components/text/text';
import { suggestedCurrency } from '@/hooks/region';
import { useEntryForm } from '@/hooks/use-entry-form';

import { type Brief, INCOME_KINDS } from '../../generator/brief';
import { ReplaceSwitch } from '../preview-screen';

export type Answers = Brief & { replace: boolean };

type Part = { control: Control<Answers> };

const PERIODS = [
  { value: 'month', title: 'Every month' },
  { value: 'fortnight', title: 'Every two weeks' },
  { value: 'week', title: 'Every week' },
];

const TRAVEL = [
  { value: 'transit', label: 'Bus, train' },
  { value: 'car', label: 'Car' },
  { value: 'none', label: 'Neither' },
] as const;

function IncomeAndRent({ control }: Part) {
  const [currency, income, rent] = useWatch({ control, name: ['currency', 'income', 'rent'] });
  return (
    <Section title="Income and rent">
      <PickerField
        control={control}
        name="income"
        label="Income"
        none="None"
        options={INCOME_KINDS.map((kind) => ({ value: kind, title: kind }))}
      />
      {income !== null && (
        <>
          <PickerField control={control} name="paidEvery" label="Paid" none="Any" options={PERIODS} />
          <DateField control={control} name="lastPayDay" label="Last pay day" optional />
          <AmountField
            control={control}
            name="pay"
            label="Amount each time"
            hint="Leave it empty for any"
            currency={currency}
            optional
          />
        </>
      )}
      <AmountField
        control={control}
        name="rent"
        label="Monthly rent"
        hint="Leave it empty if you pay none"
        currency={currency}
        optional
      />
      {rent ? <DateField control={control} name="lastRentDay" label="Last rent day" optional /> : null}
    </Section>
  );
}

function Names({ control }: Part) {
  const { value, onChange } = useController({ control, name: 'english' }).field;
  const text = (name: keyof Answers, label: string) => (
    <TextField control={control} name={name} label={label} placeholder="Optional" />
  );
  return (
    <>
      <Section title="Wallets" caption="Name those that you have.">
        {text('bankName', 'Account or card')}
        {text('cashName', 'Cash')}
        {text('savingsName', 'Savings')}
      </Section>
      <Section title="Shops and people" caption="In any language, with commas between.">
        {text('grocers', 'Food shops')}
        {text('cafes', 'Cafés')}
        {text('eateries', 'Places to eat')}
        {text('shops', 'Other shops')}
        {text('people', 'People you eat out with')}
        <RowCard>
          <SettingsRow
            icon="note"
            title="Notes in English"
            subtitle="Off, a note holds only your shop’s name"
            value={value}
            onValueChange={onChange}
          />
        </RowCard>
      </Section>
    </>
  );
}

type Props = {
  answers: Answers;
  canReplace: boolean;
  onDraw: (answers: Answers) => void;
  onBack: () => void;
};

export function BriefForm({ answers, canReplace, onDraw, onBack }: Props) {
  const form = useEntryForm({ defaults: answers, save: (given) => onDraw(given), onSaved: () => {} });
  const { control } = form;
  const currency = useWatch({ control, name: 'currency' });
  const { value: travel, onChange: setTravel } = useController({ control, name: 'travel' }).field;
  const { value: replace, onChange: setReplace } = useController({ control, name: 'replace' }).field;
  const { isDirty } = useFormState({ control });
  const [asking, setAsking] = useState(false);
  return (
    <FormScreen
      form={form}
      title="Invent a history"
      leading="back"
      saveLabel="Preview"
      onLeave={isDirty ? () => setAsking(true) : onBack}
    >
      <Text tone="soft">Every answer is optional. Each true one is a thing less to explain.</Text>
      <AmountCard
        control={control}
        name="total"
        label="Rough total"
        hint="What someone who knows you would expect"
        currency={currency}
        icon="wallet"
        optional
      />
      <CurrencyField
        control={control}
        name="currency"
        label="Currency"
        suggested={[answers.currency, suggestedCurrency()]}
      />
      {canReplace && <ReplaceSwitch value={replace} onValueChange={setReplace} />}
      <IncomeAndRent control={control} />
      <Section title="Getting around">
        <Segment label="Getting around" options={TRAVEL} value={travel} onChange={setTravel} />
      </Section>
      <Names control={control} />
      {asking && <DiscardDialog onDiscard={onBack} onKeep={() => setAsking(false)} />}
    </FormScreen>
  );
}
