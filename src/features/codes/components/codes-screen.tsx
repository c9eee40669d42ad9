import { useEffect, useState } from 'react';

import { Step } from '@/components/layout/step';
import { GuardedPad } from '@/features/lock/components/guarded-pad';
import { goBack } from '@/hooks/go-back';
import { useGate } from '@/hooks/use-gate';
import { useVault } from '@/hooks/use-vault';
import type { OwnerAccess } from '@/vault/owner-access';

import { AccessByWords } from './access-by-words';
import { CODES_TITLE, CodesPage } from './codes-page';

/** Asks for the unlock code in a vault that keeps its words, and for the words in any other. */
export function CodesScreen() {
  const gate = useGate();
  const vault = useVault();
  const [access, setAccess] = useState<OwnerAccess | null>(null);
  useEffect(() => () => void access?.close(), [access]);

  if (access) return <CodesPage access={access} />;

  async function enter(granted: OwnerAccess) {
    if (granted.real.slot === vault.slot) return setAccess(granted);
    await gate.openReal(granted);
  }
  if (!vault.header.entropy) return <AccessByWords title={CODES_TITLE} onBack={goBack} onAccess={enter} />;

  async function check(code: string) {
    const granted = await gate.accessByCode(vault, code);
    setAccess(granted);
    return granted !== null;
  }
  return (
    <Step title={CODES_TITLE} intro="Enter your code again." onBack={goBack}>
      <GuardedPad check={check} />
    </Step>
  );
}
