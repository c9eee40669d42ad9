import { Button } from '@/components/controls/button';
import { Explainer } from '@/components/feedback/explainer';
import { Notice } from '@/components/feedback/notice';
import { ProgressCard } from '@/components/feedback/progress-card';
import { Step } from '@/components/layout/step';
import { useGate } from '@/hooks/use-gate';
import { useLongJob } from '@/hooks/use-long-job';
import { pickFile } from '@/platform/files/file-picker';
import type { SourceKeys } from '@/vault/keys/keys';
import type { StagedVault } from '@/vault/staged-vault';

import { ARCHIVE_LIMIT_TEXT } from '../archive-format';
import { stageArchive } from '../restore.service';

/** Whoever is handed the staged vault closes it. */
export type SourceProps = { keys: SourceKeys; onStaged: (staged: StagedVault) => void; onBack: () => void };

/** Brings a vault from a backup file. It needs no open vault, and writes nothing. */
export function BackupSource({ keys, onStaged, onBack }: SourceProps) {
  const { device } = useGate();
  const restore = useLongJob(async (report, signal) => {
    const file = await pickFile();
    if (!file) return;
    const staged = await stageArchive(device, keys, file, report).finally(file.release);
    if (signal.aborted) await staged.close();
    else onStaged(staged);
  });

  return (
    <Step
      title="Restore from a backup"
      onBack={onBack}
      footer={
        <Button pill icon="file" label="Choose the backup file" busy={restore.busy} onPress={restore.run} />
      }
    >
      <Explainer
        icon="restore"
        title="Find your backup"
        message={`Its name starts with “archive-”, unless you renamed it, and it is at most ${ARCHIVE_LIMIT_TEXT}. The whole file is checked before anything is saved on this device.`}
      />
      {restore.progress && <ProgressCard {...restore.progress} />}
      {restore.failure ? (
        <Notice kind="error" title="Nothing was restored" message={restore.failure} />
      ) : null}
    </Step>
  );
}
