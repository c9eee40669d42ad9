import { mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { nodeDevice } from '../../../scripts/support/node-device';

const folder = mkdtempSync(join(tmpdir(), 'alcove-phone-'));

/** What the faked native modules store lies in one folder, laid out as a Node device's is. */
export const phone = {
  folder,
  /** Milliseconds added to the time spent awake. */
  uptimeAhead: 0,
  /** Milliseconds spent asleep, which no timer and no `performance.now` sees. */
  slept: 0,
  /** Starts the boot clock from zero. Unmount the app before, and launch it after. */
  reboot() {
    Object.assign(phone, { uptimeAhead: -performance.now(), slept: 0 });
  },
  disk: nodeDevice(folder),
  wipe() {
    rmSync(folder, { recursive: true, force: true });
    mkdirSync(join(folder, 'cache'), { recursive: true });
    phone.disk = nodeDevice(folder);
    Object.assign(phone, { uptimeAhead: 0, slept: 0 });
  },
};
