import { useState } from 'react';

import { CodePad } from '@/components/controls/code-pad';
import { Step, type StepProps } from '@/components/layout/step';
import { ConfirmDialog } from '@/components/overlays/sheet';
import { useAction } from '@/hooks/use-action';
import { SAME_CODE } from '@/vault/owner-access';

import { adviceOn } from '../code-advice';

type NewCodeStepProps = StepProps & {
  /** The other vault's code, which this one must differ from. */
  otherCode: string | null;
  /** The code that is being replaced. */
  currentCode?: string | null;
  onCode: (code: string) => unknown;
};

/** A new six-digit code, typed twice. */
export function NewCodeStep({ otherCode, currentCode, onCode, intro, onBack, title }: NewCodeStepProps) {
  const [first, setFirst] = useState<string | null>(null);
  const [advice, setAdvice] = useState<ReturnType<typeof adviceOn>>(null);
  const [problem, setProblem] = useState<string | null>(null);
  const save = useAction(onCode);

  function startOver(reason: string | null = null) {
    setFirst(null);
    setAdvice(null);
    setProblem(reason);
    return false;
  }

  async function take(code: string) {
    setProblem(null);
    if (code === otherCode) return startOver(SAME_CODE);
    if (code === currentCode) return startOver('That is the code already. Choose a different one.');
    if (first === null) {
      setFirst(code);
      setAdvice(adviceOn(code, otherCode));
      return true;
    }
    if (code !== first) return startOver('The two did not match. Start again.');
    return (await save.run(code)) || startOver();
  }

  return (
    <Step
      title={title}
      intro={first === null ? intro : 'Enter the same six digits again.'}
      onBack={first === null ? onBack : () => startOver()}
    >
      <CodePad onCode={take} disabled={advice !== null} message={problem ?? save.failure} alarming />
      {advice && (
        <ConfirmDialog
          {...advice}
          actions={[
            { label: 'Choose another', onPress: () => startOver() },
            { label: 'Use it anyway', variant: 'secondary', onPress: () => setAdvice(null) },
          ]}
          onCancel={() => startOver()}
        />
      )}
    </Step>
  );
}
