import { Screen } from '@/components/screen';
import { useGate, useGateState } from '@/hooks/use-gate';

import { GuardedPad } from './guarded-pad';

export function GateScreen() {
  const gate = useGate();
  const { phase } = useGateState();
  return phase === 'locked' ? (
    <Screen>
      <GuardedPad check={(code) => gate.unlock(code)} />
    </Screen>
  ) : null;
}
