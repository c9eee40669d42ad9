import { type ReactNode, useLayoutEffect } from 'react';

import { Button } from '@/components/controls/button';
import { Screen } from '@/components/layout/screen';
import { Overlay } from '@/components/overlays/overlay';
import { CalculatorFront } from '@/features/disguise/components/calculator-front';
import { GuardedPad } from '@/features/lock/components/guarded-pad';
import { useGate, useGateState } from '@/hooks/use-gate';
import { releaseFocus, useModalKeys } from '@/hooks/use-modal-keys';

/** What a locked app shows: the pad with no title, or the calculator in front of it. */
export function UnlockScreen({ notice, onForgot }: { notice?: ReactNode; onForgot: () => void }) {
  const gate = useGate();
  const check = (code: string) => gate.unlock(code);
  return (
    <CalculatorFront
      check={check}
      renderPad={(onBack) => (
        <Screen leading={onBack && 'back'} onLeave={onBack}>
          {notice}
          <GuardedPad check={check} corner={<Button variant="quiet" label="Forgot" onPress={onForgot} />} />
        </Screen>
      )}
    />
  );
}

function UnlockOverlay() {
  const gate = useGate();
  const lock = () => gate.lock();
  useModalKeys(lock);
  useLayoutEffect(() => releaseFocus(), []);
  return (
    <Overlay>
      <UnlockScreen onForgot={lock} />
    </Overlay>
  );
}

/** Lays that screen over a suspended vault. Mount it outside the vault, so that it covers the vault's overlays too. */
export function SuspendedVaultGuard() {
  const state = useGateState();
  return state.phase === 'open' && state.suspended ? <UnlockOverlay /> : null;
}
