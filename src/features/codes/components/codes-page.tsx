import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';

import { RowCard, Section } from '@/components/cards/card';
import { SettingsRow } from '@/components/cards/list-row';
import { Notice } from '@/components/feedback/notice';
import { Loaded } from '@/components/feedback/states';
import { Screen } from '@/components/layout/screen';
import { Step } from '@/components/layout/step';
import { OldFilesNotice } from '@/features/backup/components/old-files-notice';
import { DecoyFillScreen } from '@/features/decoy/components/decoy-fill-screen';
import { useVault } from '@/hooks/use-vault';
import type { Role } from '@/vault/keys/keys';
import { wordsOf } from '@/vault/keys/recovery-words';
import type { OwnerAccess } from '@/vault/owner-access';

import { AddDecoyFlow, DECOY_CODE_STEP } from './add-decoy-flow';
import { DecoySection } from './decoy-section';
import { GuardAdvice, GuardSection, useGuard } from './guard-section';
import { NewCodeStep } from './new-code-step';
import { PaperAdvice } from './paper-advice';
import { StayingSafe } from './staying-safe';
import { WordGrid } from './word-grid';

export const CODES_TITLE = 'Codes and recovery';

const CODE_STEPS = {
  real: { title: 'New code', intro: 'Choose the six digits that will open this vault.' },
  decoy: DECOY_CODE_STEP,
};

/** What the owner can do once the Codes page has let them in. */
export function CodesPage({ access }: { access: OwnerAccess }) {
  const vault = useVault();
  const queries = useQueryClient();
  const [task, setTask] = useState<Role | 'words' | 'safety' | 'add-decoy' | 'fill' | null>(null);
  const [done, setDone] = useState<string | null>(null);
  const guard = useGuard(access);
  const codes = useQuery({
    queryKey: ['codes'],
    gcTime: 0,
    queryFn: async () => ({
      real: await access.codeOf('real'),
      decoy: await access.codeOf('decoy'),
      hasDecoy: access.decoy !== undefined,
    }),
  });

  const start = (next: typeof task) => () => {
    setDone(null);
    setTask(next);
  };
  async function finish(message: string | null, next: typeof task = null) {
    // Whatever was known about the decoy is out of date now.
    await queries.invalidateQueries();
    setDone(message);
    setTask(next);
  }
  const back = () => void finish(null);

  if (task === 'real' || task === 'decoy') {
    return (
      <NewCodeStep
        {...CODE_STEPS[task]}
        otherCode={codes.data?.[task === 'real' ? 'decoy' : 'real'] ?? null}
        currentCode={codes.data?.[task]}
        onBack={back}
        onCode={async (code) => {
          await access.setCode(task, code);
          await finish(task === 'real' ? 'Your code is changed.' : 'The decoy code is set.');
        }}
      />
    );
  }
  if (task === 'words') {
    return (
      <Step
        title="Recovery Code"
        intro="Anyone with these 24 words can open everything. Keep them on paper only."
        onBack={back}
      >
        <WordGrid words={wordsOf(access.entropy)} />
        <PaperAdvice />
      </Step>
    );
  }
  if (task === 'safety') return <StayingSafe onBack={back} />;
  if (task === 'add-decoy') {
    const added = (empty: boolean) => finish('The decoy code is set.', empty ? 'fill' : null);
    return <AddDecoyFlow access={access} realCode={codes.data?.real ?? null} onBack={back} onAdded={added} />;
  }
  if (task === 'fill') return <DecoyFillScreen onClose={back} />;

  return (
    <Screen title={CODES_TITLE} leading="back">
      {done ? <Notice kind="success" message={done} /> : null}
      <OldFilesNotice />
      <Loaded query={codes}>
        {({ decoy, hasDecoy }) => (
          <>
            {hasDecoy && <GuardAdvice guard={guard} />}
            <Section title="This vault">
              <RowCard>
                <SettingsRow
                  icon="code"
                  title="Change the code"
                  subtitle="The six digits that open it"
                  onPress={start('real')}
                />
                <SettingsRow
                  icon="key"
                  title="View the Recovery Code"
                  subtitle="Make sure that nobody is watching"
                  onPress={start('words')}
                />
                <SettingsRow
                  icon="shield"
                  title="Staying safe"
                  subtitle="What to do, and what can show"
                  onPress={start('safety')}
                />
              </RowCard>
            </Section>
            <DecoySection
              decoy={!hasDecoy ? 'none' : decoy ? 'ready' : 'without-code'}
              onAdd={start('add-decoy')}
              onSetCode={start('decoy')}
              onFill={start('fill')}
              onRemove={async () => {
                await access.removeDecoy(vault);
                await finish('The decoy is removed.');
              }}
            />
            <GuardSection guard={guard} hasDecoy={hasDecoy} />
          </>
        )}
      </Loaded>
    </Screen>
  );
}
