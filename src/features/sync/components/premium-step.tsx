import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useState } from 'react';

import { Button } from '@/components/controls/button';
import { Explainer } from '@/components/feedback/explainer';
import { FieldMessage } from '@/components/forms/field';
import { useCheckout } from '@/features/premium/use-checkout';

function Checkout() {
  const { price, problem, underWay, ask } = useCheckout();
  return (
    <Explainer
      icon="premium"
      title="Sync needs Premium"
      message="If you have it on another device, restore it here."
    >
      <Button label="Restore purchase" busy={underWay === 'restore'} onPress={() => ask('restore')} />
      <Button
        variant="secondary"
        label={price ? `Buy Premium, ${price}` : 'Buy Premium'}
        busy={underWay === 'purchase'}
        onPress={() => ask('purchase')}
      />
      <FieldMessage error={problem ?? undefined} />
    </Explainer>
  );
}

/** Restoring or buying Premium where the Paywall, which needs an open vault, cannot be reached. */
export function PremiumStep() {
  const [queries] = useState(
    () =>
      new QueryClient({
        defaultOptions: {
          queries: { retry: false, networkMode: 'always' },
          mutations: { networkMode: 'always' },
        },
      }),
  );
  return (
    <QueryClientProvider client={queries}>
      <Checkout />
    </QueryClientProvider>
  );
}
