import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { Gate } from '@/vault/gate';

import { install } from '../../scripts/support/install-ledger';
import { recordsOf } from '../../scripts/support/ledger-file';
import { nodeDevice } from '../../scripts/support/node-device';
import { aLedger } from './ledgers';

export { CODE, DECOY_CODE, install, vaultOf } from '../../scripts/support/install-ledger';

const folders = [];

afterAll(() => folders.forEach((folder) => rmSync(folder, { recursive: true, force: true })));

/** A blank device in a temporary folder. Its clock moves only when `time.wall` and `time.uptime` are set. */
export function blankDevice(wall = Date.now()) {
  const folder = mkdtempSync(join(tmpdir(), 'alcove-test-'));
  folders.push(folder);
  const time = { wall, uptime: 1_000_000 };
  return {
    folder,
    time,
    device: nodeDevice(folder, { now: () => time.wall, uptime: async () => time.uptime }),
  };
}

/** A device with an open vault. The seed is `install`'s, with `premium` and the time `now`. */
export async function installed({ premium = false, now = Date.now(), ...seed } = {}) {
  const blank = blankDevice(now);
  await blank.device.entitlement.simulate({ owned: premium });
  return { ...blank, ...(await install(blank.device, seed)) };
}

/** Launches the app again on the same files. */
export async function relaunch(gate) {
  await gate.stop();
  const fresh = new Gate(gate.device);
  await fresh.start();
  return fresh;
}

/** Saves ledger rows, such as `{ transactions: [anEntry(…)] }`, through the write path. */
export const save = (vault, rows, options?) =>
  vault.write(() => recordsOf(aLedger(rows)).filter(({ record }) => record !== 'profile'), options);
