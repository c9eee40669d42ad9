import { writeFileSync } from 'node:fs';

import { writeArchive } from '@/features/backup/export.service';
import { wordsOf } from '@/vault/keys/recovery-words';

import { withLedgerVault } from '../support/install-ledger';
import { readLedgerFile } from '../support/ledger-file';
import { memoryFile } from '../support/memory-file';

/** Writes the ledger as a backup that first run can restore, and prints its 24 words. */
export const backup = (ledger: string, out: string) =>
  withLedgerVault(readLedgerFile(ledger), async ({ vault, entropy }) => {
    const file = memoryFile();
    await writeArchive(vault, file);
    writeFileSync(out, file.bytes());
    console.log(wordsOf(entropy).join(' '));
  });
