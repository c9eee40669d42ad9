import { useState } from 'react';

import { AccessByWords } from '@/features/codes/components/access-by-words';
import { NewCodeStep } from '@/features/codes/components/new-code-step';
import type { Proof } from '@/features/onboarding/components/restore-flow';
import { restoreKeysOf } from '@/features/onboarding/onboarding.service';
import { useGate } from '@/hooks/use-gate';
import type { OwnerAccess } from '@/vault/owner-access';

import { RepairFlow } from './repair-flow';

type Progress =
  | { step: 'words' }
  | { step: 'code'; access: OwnerAccess; decoyCode: string | null }
  | { step: 'decoy-code'; access: OwnerAccess; code: string }
  | { step: 'repair'; proof: Proof };

/** The 24 words, then a new code. If the vault that they open is damaged, a restore instead. */
export function RecoveryFlow({ onBack }: { onBack: () => void }) {
  const gate = useGate();
  const [progress, setProgress] = useState<Progress>({ step: 'words' });

  async function repair(entropy: Uint8Array) {
    setProgress({
      step: 'repair',
      proof: { entropy, keys: await restoreKeysOf(gate.device.crypto, entropy) },
    });
  }

  async function admit(access: OwnerAccess) {
    if (await gate.realVaultOpens(access))
      setProgress({ step: 'code', access, decoyCode: await access.codeOf('decoy') });
    else await repair(access.entropy);
  }

  switch (progress.step) {
    case 'words':
      return <AccessByWords title="Recovery" onBack={onBack} onAccess={admit} onUncheckable={repair} />;
    case 'repair':
      return <RepairFlow proof={progress.proof} onBack={onBack} />;
    case 'code': {
      const { access, decoyCode } = progress;
      return (
        <NewCodeStep
          key="code"
          title="New code"
          intro="The words are right. Choose six new digits."
          otherCode={decoyCode}
          onBack={onBack}
          onCode={async (code) => {
            await access.setCode('real', code);
            if (access.decoy && decoyCode === null) setProgress({ step: 'decoy-code', access, code });
            else await gate.openReal(access);
          }}
        />
      );
    }
    case 'decoy-code': {
      const { access, code } = progress;
      return (
        <NewCodeStep
          key="decoy-code"
          title="Decoy code"
          intro="Your decoy’s data is kept too. Set its code again, or go back to leave that for later."
          otherCode={code}
          onBack={() => void gate.openReal(access).catch(() => gate.start())}
          onCode={async (decoyCode) => {
            await access.setCode('decoy', decoyCode);
            await gate.openReal(access);
          }}
        />
      );
    }
  }
}
