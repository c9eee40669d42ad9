import type { OnProgress } from '@/ledger/progress';
import type { Device } from '@/platform/device.types';
import type { ReadableFile } from '@/platform/files/file.types';
import type { RestoreKeys } from '@/vault/keys/keys';
import { StagedVault } from '@/vault/staged-vault';

import { recordsIn, withArchive } from './archive-reader';

/** About the share of the time that checking takes. */
const CHECKING = 0.1;

/** Builds the vault in memory; nothing is written. The caller closes it. */
export function stageArchive(
  device: Device,
  keys: RestoreKeys,
  file: ReadableFile,
  report: OnProgress = () => {},
) {
  return withArchive(device.crypto, keys.backupKey, file, async (archive) => {
    // Opening every frame is quick, so damage near the end is told before the slow part begins.
    await archive.eachFrame((_, fraction) =>
      report({ label: 'Checking the file', fraction: fraction * CHECKING }),
    );
    const fill = (staged: StagedVault) =>
      archive.eachFrame(async (frame, fraction) => {
        await staged.add(recordsIn(frame), { local: true });
        await report({ label: 'Restoring', fraction: CHECKING + fraction * (1 - CHECKING) });
      });
    return StagedVault.filled(device, fill, archive.dataKey);
  });
}
