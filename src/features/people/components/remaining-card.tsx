import { Card } from '@/components/cards/card';
import { Amount } from '@/components/text/amount';
import { Text } from '@/components/text/text';
import { inCurrency } from '@/features/reports/debt-wording';
import type { Money } from '@/ledger/money';

/** Stands in a form where there is no amount to type. */
export const RemainingCard = ({ value, currency }: { value: Money; currency: string | null }) => (
  <Card raised>
    <Text variant="caption" tone="soft">
      Everything that remains
    </Text>
    <Amount variant="amount" value={value} {...inCurrency(currency)} />
  </Card>
);
