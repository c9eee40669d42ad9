import { type ReactNode, useState } from 'react';

import { Section } from '@/components/cards/card';
import { Button } from '@/components/controls/button';
import { Notice } from '@/components/feedback/notice';
import { EmptyState } from '@/components/feedback/states';
import { Step } from '@/components/layout/step';
import { DECOY_CODE_STEP } from '@/features/codes/components/add-decoy-flow';
import { GuardChoice } from '@/features/codes/components/guard-choice';
import { NewCodeStep } from '@/features/codes/components/new-code-step';
import { PromptNotice } from '@/features/decoy/components/prompt-notice';
import { useAction } from '@/hooks/use-action';

import type { Choices } from '../onboarding.service';

type ChoicesFlowProps = {
  /** Shown on the last step, above the choice of what guards the Codes page. */
  lastQuestion?: ReactNode;
  restored?: boolean;
  onBack: () => void;
  onChosen: (choices: Choices) => Promise<void>;
};

/** The end of every setup: the code, a decoy code if wanted, and what the Codes page asks for. */
export function ChoicesFlow({ lastQuestion, restored, onBack, onChosen }: ChoicesFlowProps) {
  const [step, setStep] = useState<'code' | 'offer' | 'decoy' | 'last'>('code');
  const [code, setCode] = useState('');
  const [decoyCode, setDecoyCode] = useState<string | null>(null);
  const [keepWords, setKeepWords] = useState<boolean | null>(null);
  const finish = useAction((keep: boolean) => onChosen({ code, decoyCode, keepWords: keep }));

  function takeDecoy(chosen: string | null) {
    setDecoyCode(chosen);
    setStep('last');
  }

  switch (step) {
    case 'code':
      return (
        <NewCodeStep
          key={step}
          title="Your code"
          intro="Choose the six digits that will open your vault."
          otherCode={null}
          onBack={onBack}
          onCode={(chosen) => {
            setCode(chosen);
            setStep(restored ? 'last' : 'offer');
          }}
        />
      );
    case 'offer':
      return (
        <Step
          title="A decoy"
          onBack={() => setStep('code')}
          footer={
            <>
              <Button label="Set a decoy code" onPress={() => setStep('decoy')} />
              <Button variant="quiet" label="Not now" onPress={() => takeDecoy(null)} />
            </>
          }
        >
          <EmptyState
            icon="decoy"
            title="In case you are made to open the app"
            message="A second code opens a second vault, with no sign of the first. It starts empty, and the app helps you to fill it with believable finances. You can also set it later, in Settings."
          />
        </Step>
      );
    case 'decoy':
      return (
        <NewCodeStep
          key={step}
          {...DECOY_CODE_STEP}
          otherCode={code}
          onBack={() => setStep('offer')}
          onCode={takeDecoy}
        />
      );
    case 'last':
      return (
        <Step
          title="Last step"
          onBack={() => finish.busy || setStep(restored ? 'code' : 'offer')}
          footer={
            <>
              {finish.failure ? <Notice kind="error" message={finish.failure} /> : null}
              <Button
                label="Open my vault"
                busy={finish.busy}
                disabled={keepWords === null}
                onPress={() => keepWords === null || void finish.run(keepWords)}
              />
            </>
          }
        >
          {decoyCode !== null && <PromptNotice />}
          {lastQuestion}
          <Section
            title="Before a code is changed, ask for"
            caption="This guards the page where codes are changed and the words are shown."
          >
            <GuardChoice hasDecoy={decoyCode !== null} keepWords={keepWords} onChange={setKeepWords} />
          </Section>
          {restored && (
            <Notice
              icon="decoy"
              message="A decoy does not come with this vault. If you had one, set it again under Codes and recovery in Settings."
            />
          )}
        </Step>
      );
  }
}
