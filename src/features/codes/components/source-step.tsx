import { useEffect, useState } from 'react';

import { BackupSource } from '@/features/backup/components/backup-source';
import { SyncSource } from '@/features/sync/components/sync-source';
import type { RestoreKeys } from '@/vault/keys/keys';
import type { StagedVault } from '@/vault/staged-vault';

export type Source = 'backup' | 'sync';

type SourceStepProps = {
  source: Source;
  keys: RestoreKeys;
  onStaged: (staged: StagedVault) => void;
  onBack: () => void;
};

/** Fetches a vault that exists elsewhere into memory. */
export function SourceStep({ source, ...props }: SourceStepProps) {
  return source === 'backup' ? <BackupSource {...props} /> : <SyncSource {...props} />;
}

/** Holds a fetched vault until it is replaced or its flow ends, and then closes it. */
export function useStagedVault() {
  const [staged, setStaged] = useState<StagedVault>();
  useEffect(() => () => void staged?.close(), [staged]);
  return [staged, setStaged] as const;
}
