import pLimit from 'p-limit';
import { type ReactNode, useEffect, useState } from 'react';

import { Screen } from '@/components/layout/screen';

import { useCalculatorFront } from '../use-calculator-front';
import { Calculator } from './calculator';

type CalculatorFrontProps = {
  /** Counts the attempt, and resolves to whether the code was right. */
  check: (code: string) => Promise<boolean>;
  /** The ordinary pad. It is given a way back if it was reached from the calculator. */
  renderPad: (onBack?: () => void) => ReactNode;
};

/** Shows a calculator in place of the pad, if the owner chose that. */
export function CalculatorFront({ check, renderPad }: CalculatorFrontProps) {
  const { on } = useCalculatorFront();
  const [padShown, setPadShown] = useState(false);
  // The keys must go on working while a code is checked, so the next code waits its turn.
  const [inTurn] = useState(() => pLimit(1));
  useEffect(() => inTurn.clearQueue, [inTurn]);

  async function attempt(code: string) {
    if (await check(code)) inTurn.clearQueue();
  }

  if (on === null) return <Screen />;
  if (!on) return renderPad();
  if (padShown) return renderPad(() => setPadShown(false));
  return (
    <Screen key="calculator">
      <Calculator onCode={(code) => void inTurn(attempt, code)} onHoldEquals={() => setPadShown(true)} />
    </Screen>
  );
}
