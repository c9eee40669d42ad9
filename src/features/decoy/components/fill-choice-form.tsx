import { useWatch } from 'react-hook-form';

import { Button } from '@/components/controls/button';
import { Notice } from '@/components/feedback/notice';
import { AmountCard } from '@/components/forms/amount-field';
import { CurrencyField } from '@/components/forms/picker-field';
import { Screen } from '@/components/layout/screen';
import { Text } from '@/components/text/text';
import { suggestedCurrency } from '@/hooks/region';
import { useEntryForm } from '@/hooks/use-entry-form';

import type { FillChoice } from '../decoy.service';

type Props = {
  choice: FillChoice;
  /** Whether the owner has made wallets there by hand. */
  hasWallets: boolean;
  onDraw: (choice: FillChoice) => void;
  onClose: () => void;
};

export function FillChoiceForm({ choice, hasWallets, onDraw, onClose }: Props) {
  const { control, submit, saving, failure } = useEntryForm({
    defaults: choice,
    save: onDraw,
    onSaved: () => {},
  });
  const currency = useWatch({ control, name: 'currency' });
  return (
    <Screen
      title="Everyday entries"
      leading="close"
      onLeave={onClose}
      eye
      lock
      footer={
        <>
          {failure ? <Notice kind="error" message={failure} /> : null}
          <Button pill label="Preview" busy={saving} onPress={submit} />
        </>
      }
    >
      <Text tone="soft">
        Give your other vault a few wallets and some months of ordinary pay, shopping and bills. You see it
        all first, and nothing is taken from the books that are open now.
      </Text>
      <AmountCard
        control={control}
        name="total"
        label="Rough total"
        hint="What someone who knows you would expect"
        currency={currency}
        icon="wallet"
        onSubmitEditing={submit}
      />
      <CurrencyField
        control={control}
        name="currency"
        label="Currency"
        suggested={[choice.currency, suggestedCurrency()]}
      />
      {hasWallets && (
        <Notice message="Wallets that you made there are used where they fit, and then get a new opening balance." />
      )}
    </Screen>
  );
}
