import { cpSync, rmSync } from 'node:fs';

import { Gate } from '@/vault/gate';

import { blankDevice, relaunch, vaultOf } from '../../../support/devices';
import { dyingDevice, walletNames } from './cells';

/** The wallets that a code shows: null if it is wrong, and "failed" if its vault cannot be read. */
export async function openedBy(gate, code) {
  gate.lock();
  await gate.lockout.clear();
  if (!(await gate.unlock(code))) return null;
  return gate.state.getState().phase === 'failed' ? 'failed' : walletNames(vaultOf(gate)).join();
}

/** The device as it would be found if the app were killed now. */
export function copyOf({ folder }) {
  const copy = blankDevice();
  cpSync(folder, copy.folder, { recursive: true });
  return copy;
}

/** Runs `task` on copies of an install, dying before its first durable write, then its second, until it completes. */
export async function atEveryCrash(source, task, check) {
  for (let steps = 0; ; steps++) {
    const copy = copyOf(source);
    const { device, life } = dyingDevice(copy.device, Infinity);
    const gate = new Gate(device);
    await gate.start();
    await task(gate, () => (life.left = steps)).catch((error) => {
      if (!life.died) throw error;
    });
    await gate.stop();
    const after = await relaunch(new Gate(copy.device));
    await check(after, !life.died);
    await after.stop();
    rmSync(copy.folder, { recursive: true });
    if (!life.died) return expect(steps).toBeGreaterThan(0);
  }
}
