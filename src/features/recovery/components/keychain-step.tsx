import { Button } from '@/components/controls/button';
import { Explainer } from '@/components/feedback/explainer';
import { Notice } from '@/components/feedback/notice';
import { Step } from '@/components/layout/step';
import { useAction } from '@/hooks/use-action';

type KeychainStepProps = { onOpen: () => Promise<void>; onReplace: () => Promise<void>; onBack: () => void };

/** The keychain fails, perhaps only for now, so the owner decides whether its codes are replaced. */
export function KeychainStep({ onOpen, onReplace, onBack }: KeychainStepProps) {
  const open = useAction(onOpen);
  const replace = useAction(onReplace);
  const failure = open.failure ?? replace.failure;
  return (
    <Step
      title="Recovery"
      onBack={onBack}
      footer={
        <>
          <Button label="Set a new code" busy={replace.busy} onPress={replace.run} />
          <Button variant="quiet" label="Open without a code this time" busy={open.busy} onPress={open.run} />
        </>
      }
    >
      <Explainer
        icon="key"
        tone="warning"
        title="This device cannot read your code"
        message="The words are right, and nothing is lost. Restarting the device may help. If it has not, set a new code in place of what is stored."
      />
      {failure ? <Notice kind="error" message={failure} /> : null}
    </Step>
  );
}
