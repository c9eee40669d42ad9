import { useEffect, useState } from 'react';

import { Button } from '@/components/button';
import { Explainer } from '@/components/explainer';
import { FieldMessage } from '@/components/field';
import { useAction } from '@/hooks/use-action';
import { useGate } from '@/hooks/use-gate';
import { Refusal } from '@/ledger/refusal';

const FAILURES = {
  restore: 'No purchase was found for this store account.',
  purchase: 'The purchase failed, and nothing was charged.',
};

/** Restoring or buying Premium where the Paywall, which needs an open vault, cannot be reached. */
export function PremiumStep() {
  const { entitlement } = useGate().device;
  const [price, setPrice] = useState<string | null>(null);
  useEffect(() => void entitlement.getPrice().then(setPrice, () => {}), [entitlement]);

  const ask = useAction(async (call: keyof typeof FAILURES) => {
    const result = await entitlement[call]().catch(() => {
      throw new Refusal('The store cannot be reached, so this cannot be completed now.');
    });
    if (result === 'failed') throw new Refusal(FAILURES[call]);
  });

  return (
    <Explainer
      icon="premium"
      title="Sync needs Premium"
      message="If you have it on another device, restore it here."
    >
      <Button label="Restore purchase" disabled={ask.busy} onPress={() => ask.run('restore')} />
      <Button
        variant="secondary"
        label={price ? `Buy Premium, ${price}` : 'Buy Premium'}
        disabled={ask.busy}
        onPress={() => ask.run('purchase')}
      />
      <FieldMessage error={ask.failure ?? undefined} />
    </Explainer>
  );
}
