import { useState } from 'react';

import { type Source, SourceStep, useStagedVault } from '@/features/codes/components/source-step';
import { NOT_A_CODE, WordsStep } from '@/features/codes/components/words-step';
import { useGate } from '@/hooks/use-gate';
import type { SourceKeys } from '@/vault/keys/keys';
import { wordsOf } from '@/vault/keys/recovery-words';

import { finishSetup, restoreKeysOf } from '../onboarding.service';
import { ChoicesFlow } from './choices-flow';

export type Proof = { entropy: Uint8Array; keys: SourceKeys };

type RestoreFlowProps = { source: Source; onBack: () => void };

/** From words already given: fetch the vault, verify it, then choose a new code. Nothing is written before the end. */
export function RestoreSteps({ source, proof, onBack }: RestoreFlowProps & { proof: Proof }) {
  const gate = useGate();
  const [staged, setStaged] = useStagedVault();
  if (!staged) return <SourceStep source={source} keys={proof.keys} onBack={onBack} onStaged={setStaged} />;
  return (
    <ChoicesFlow
      restored
      onBack={() => setStaged(undefined)}
      onChosen={(choices) => finishSetup(gate, proof.entropy, staged, choices)}
    />
  );
}

export function RestoreFlow({ source, onBack }: RestoreFlowProps) {
  const { crypto } = useGate().device;
  const [proof, setProof] = useState<Proof | null>(null);
  const [editing, setEditing] = useState(true);

  if (proof && !editing)
    return <RestoreSteps source={source} proof={proof} onBack={() => setEditing(true)} />;
  return (
    <WordsStep
      title="Recovery Code"
      intro="Enter the 24 words of the vault, in order."
      initial={proof ? wordsOf(proof.entropy) : undefined}
      onBack={onBack}
      onWords={async (_words, entropy) => {
        if (!entropy) return NOT_A_CODE;
        setProof({ entropy, keys: await restoreKeysOf(crypto, entropy) });
        setEditing(false);
        return null;
      }}
    />
  );
}
