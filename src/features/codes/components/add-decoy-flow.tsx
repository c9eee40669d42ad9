import { useState } from 'react';

import { RowCard } from '@/components/cards/card';
import { SettingsRow } from '@/components/cards/list-row';
import { Step } from '@/components/layout/step';
import { PromptNotice } from '@/features/decoy/components/prompt-notice';
import { useVault } from '@/hooks/use-vault';
import type { RestoreKeys } from '@/vault/keys/keys';
import type { OwnerAccess } from '@/vault/owner-access';

import { createDecoy } from '../codes.service';
import { NewCodeStep } from './new-code-step';
import { type Source, SourceStep, useStagedVault } from './source-step';

export const DECOY_CODE_STEP = {
  title: 'Decoy code',
  intro: 'Choose six other digits. Typed at the code screen, they open the decoy.',
};

type AddDecoyFlowProps = {
  access: OwnerAccess;
  realCode: string | null;
  onBack: () => void;
  onAdded: (empty: boolean) => unknown;
};

export function AddDecoyFlow({ access, realCode, onBack, onAdded }: AddDecoyFlowProps) {
  const vault = useVault();
  const [step, setStep] = useState<'choose' | 'code' | { source: Source; keys: RestoreKeys }>('choose');
  const [restored, setRestored] = useStagedVault();
  const fetchFrom = (source: Source) => async () =>
    setStep({ source, keys: await access.restoreKeys('decoy') });

  function chooseAgain() {
    setRestored(undefined);
    setStep('choose');
  }

  if (step === 'choose') {
    return (
      <Step
        title="Set a decoy"
        intro="A second code opens a second vault, with no sign of this one."
        onBack={onBack}
      >
        <RowCard>
          <SettingsRow
            icon="add"
            title="Start a new decoy"
            subtitle="Then fill it with everyday transactions"
            onPress={() => setStep('code')}
          />
          <SettingsRow
            icon="restore"
            title="Restore a decoy"
            subtitle="From a backup made inside it"
            onPress={fetchFrom('backup')}
          />
          <SettingsRow
            icon="sync"
            title="Join a synced decoy"
            subtitle="The one on your other device"
            onPress={fetchFrom('sync')}
          />
        </RowCard>
        <PromptNotice />
      </Step>
    );
  }
  if (step === 'code') {
    return (
      <NewCodeStep
        {...DECOY_CODE_STEP}
        otherCode={realCode}
        onBack={chooseAgain}
        onCode={async (code) => {
          await createDecoy(vault, access, code, restored);
          await onAdded(!restored);
        }}
      />
    );
  }
  return (
    <SourceStep
      {...step}
      onBack={chooseAgain}
      onStaged={(staged) => {
        setRestored(staged);
        setStep('code');
      }}
    />
  );
}
