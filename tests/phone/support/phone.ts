import { mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { nodeDevice } from '../../../scripts/support/node-device';

const folder = mkdtempSync(join(tmpdir(), 'alcove-phone-'));

/** What the faked native modules store lies in one folder, laid out as a Node device's is. */
export const phone = {
  folder,
  /** Added to the uptime clock. */
  uptimeAhead: 0,
  disk: nodeDevice(folder),
  wipe() {
    rmSync(folder, { recursive: true, force: true });
    mkdirSync(join(folder, 'cache'), { recursive: true });
    phone.disk = nodeDevice(folder);
    phone.uptimeAhead = 0;
  },
};
