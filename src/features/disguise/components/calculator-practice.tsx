import { useState } from 'react';

import { Notice } from '@/components/feedback/notice';
import { Step } from '@/components/layout/step';
import { useAction } from '@/hooks/use-action';
import { useGate } from '@/hooks/use-gate';
import { useVault } from '@/hooks/use-vault';
import { Refusal } from '@/ledger/refusal';

import { Calculator } from './calculator';

const TYPE_THE_CODE = {
  title: '1 of 2: type your code, then =',
  message: 'That opens the app. The digits show, so shield them. A wrong code just stays there.',
};
const HOLD_EQUALS = {
  title: '2 of 2: now hold = down',
  message: 'That shows the usual pad, with Forgot and any wait.',
};

type CalculatorPracticeProps = { onPassed: () => Promise<void>; onBack: () => void };

/** Both ways past the calculator, tried once, since nothing on it will ever hint at them. */
export function CalculatorPractice({ onPassed, onBack }: CalculatorPracticeProps) {
  const gate = useGate();
  const vault = useVault();
  const [codeTyped, setCodeTyped] = useState(false);
  const finish = useAction(onPassed);
  const attempt = useAction(
    async (code: string) => {
      if (await gate.confirmCode(vault, code)) return setCodeTyped(true);
      const waiting = (await gate.lockout.remainingWait()) > 0;
      throw new Refusal(
        waiting ? 'Too many wrong codes. Wait a while, then try again.' : 'That is not your code. Try again.',
      );
    },
    { everyTap: true },
  );
  const failure = codeTyped ? finish.failure : attempt.failure;
  const lesson = codeTyped ? HOLD_EQUALS : TYPE_THE_CODE;

  return (
    <Step title="Practice" onBack={onBack}>
      <Notice
        kind={failure ? 'error' : codeTyped ? 'success' : 'info'}
        title={lesson.title}
        message={failure ?? lesson.message}
      />
      <Calculator
        onCode={(code) => void (codeTyped || attempt.run(code))}
        onHoldEquals={() => void (codeTyped && finish.run())}
      />
    </Step>
  );
}
