import { useState } from 'react';

import { EmptyState } from '@/components/feedback/states';
import { Step } from '@/components/layout/step';
import { GuardedPad } from '@/features/lock/components/guarded-pad';
import { goBack } from '@/hooks/go-back';
import { useGate } from '@/hooks/use-gate';
import { useVault } from '@/hooks/use-vault';

import { usePromptDismissal } from '../use-decoy';
import { DecoyFillScreen } from './decoy-fill-screen';

/** A pad that is the same in every vault, and calls that vault's code right. Only the decoy code leads any further. */
export function PracticeScreen() {
  const [gate, vault] = [useGate(), useVault()];
  const { dismiss } = usePromptDismissal();
  const [typed, setTyped] = useState<'own' | 'other' | null>(null);
  if (typed === 'other') return <DecoyFillScreen startWithUpkeep onClose={goBack} />;

  async function check(code: string) {
    const whose = await gate.whoseCode(vault, code);
    if (whose === 'own') dismiss();
    setTyped(whose);
    return whose !== null;
  }
  return (
    <Step title="Your code" onBack={goBack}>
      {typed === 'own' ? (
        <EmptyState icon="done" title="That is right" action={{ label: 'Done', onPress: goBack }} />
      ) : (
        <GuardedPad check={check} />
      )}
    </Step>
  );
}
