import { useState } from 'react';

import { Button } from '@/components/controls/button';
import { Explainer } from '@/components/feedback/explainer';
import { Notice } from '@/components/feedback/notice';
import { ProgressCard } from '@/components/feedback/progress-card';
import { Screen } from '@/components/layout/screen';
import { useLongJob } from '@/hooks/use-long-job';
import { useVault } from '@/hooks/use-vault';

import { ARCHIVE_LIMIT_TEXT } from '../archive-format';
import { shareArchive } from '../share-archive';
import { useLastExportText } from './backup-row';

export function BackupScreen() {
  const vault = useVault();
  const [made, setMade] = useState<Awaited<ReturnType<typeof shareArchive>> | null>(null);
  const job = useLongJob(async (report) => {
    setMade(null);
    setMade(await shareArchive(vault, report));
  });

  return (
    <Screen
      title="Backup"
      leading="back"
      footer={<Button pill icon="backup" label="Export a backup" busy={job.busy} onPress={job.run} />}
    >
      <Explainer
        icon="shield"
        title={useLastExportText()}
        message={`A backup is one encrypted file of up to ${ARCHIVE_LIMIT_TEXT}, with all your records, photos and settings. Only your 24 words open it; your unlock code does not.`}
      />
      {job.progress && <ProgressCard {...job.progress} />}
      {job.failure ? <Notice kind="error" title="No backup was made" message={job.failure} /> : null}
      {made && (
        <Notice
          kind="success"
          title="Backup made and checked"
          message={`Make sure that ${made.name} is saved somewhere other than this device.`}
        />
      )}
      {made && made.damagedPhotos > 0 && (
        <Notice
          kind="warning"
          message={`Photos left out because they are damaged on this device: ${made.damagedPhotos}.`}
        />
      )}
      <Notice
        title="To restore it"
        message="On a new install, choose “Restore from a backup” and enter your 24 words. Restoring is free. Keep the file and the words in different places."
      />
    </Screen>
  );
}
