import { useState } from 'react';

import { AccessByWords } from '@/features/codes/components/access-by-words';
import { NewCodeStep } from '@/features/codes/components/new-code-step';
import type { Proof } from '@/features/onboarding/components/restore-flow';
import { restoreKeysOf } from '@/features/onboarding/onboarding.service';
import { useGate } from '@/hooks/use-gate';
import type { OwnerAccess } from '@/vault/owner-access';

import { KeychainStep } from './keychain-step';
import { ReinstallFlow, type Repair, RepairFlow } from './repair-flow';

type Progress =
  | { step: 'words' }
  | { step: 'reinstall'; proof: Proof }
  | { step: 'repair'; repair: Repair }
  | { step: 'keychain'; access: OwnerAccess }
  | { step: 'code'; access: OwnerAccess; decoyCode: string | null }
  | { step: 'decoy-code'; access: OwnerAccess; code: string };

/** The 24 words, a repair of each vault that needs one, and then a new code. */
export function RecoveryFlow({ onBack }: { onBack: () => void }) {
  const gate = useGate();
  const { crypto } = gate.device;
  const [progress, setProgress] = useState<Progress>({ step: 'words' });

  async function reinstall(entropy: Uint8Array) {
    setProgress({ step: 'reinstall', proof: { entropy, keys: await restoreKeysOf(crypto, entropy) } });
  }

  async function askForCode(access: OwnerAccess) {
    if (await access.canReadCodes())
      setProgress({ step: 'code', access, decoyCode: await access.codeOf('decoy') });
    else setProgress({ step: 'keychain', access });
  }

  async function examine(access: OwnerAccess) {
    for (const role of ['real', 'decoy'] as const) {
      const damage = await access.damageTo(role);
      if (!damage) continue;
      const keys = await (role === 'real' ? restoreKeysOf(crypto, access.entropy) : access.restoreKeys(role));
      return setProgress({ step: 'repair', repair: { access, role, damage, keys } });
    }
    await askForCode(access);
  }

  switch (progress.step) {
    case 'words':
      return <AccessByWords title="Recovery" onBack={onBack} onAccess={examine} onUncheckable={reinstall} />;
    case 'reinstall':
      return <ReinstallFlow proof={progress.proof} onBack={onBack} />;
    case 'repair': {
      const { access, role } = progress.repair;
      return (
        <RepairFlow
          key={role}
          {...progress.repair}
          onBack={role === 'real' ? onBack : () => void askForCode(access).catch(onBack)}
          onRepaired={() => examine(access)}
        />
      );
    }
    case 'keychain': {
      const { access } = progress;
      return (
        <KeychainStep
          onBack={onBack}
          onOpen={() => gate.openReal(access)}
          onReplace={() => {
            access.giveUpUnreadableCodes();
            return askForCode(access);
          }}
        />
      );
    }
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
