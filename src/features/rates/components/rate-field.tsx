import type { FieldValues } from 'react-hook-form';

import { AmountField } from '@/components/forms/amount-field';
import type { Bound } from '@/components/forms/text-field';
import { useCatalog } from '@/hooks/use-vault';
import { codeText } from '@/ledger/currency';
import { MAX_PLACES } from '@/ledger/money';

type RateFieldProps<Values extends FieldValues> = Omit<Bound<Values>, 'label'> & {
  of: string;
  optional?: boolean;
  autoFocus?: boolean;
  onSubmitEditing: () => void;
};

/** What one unit of a currency is worth in the base currency. */
export function RateField<Values extends FieldValues>({ of, ...rest }: RateFieldProps<Values>) {
  return (
    <AmountField
      {...rest}
      label={`1 ${codeText(of)} =`}
      currency={useCatalog().baseCurrency}
      places={MAX_PLACES}
    />
  );
}
