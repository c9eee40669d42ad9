import { timeAway } from '@/features/lock/absence';
import { shakeDetector } from '@/features/lock/shake';
import { Lockout } from '@/vault/keys/lockout';

import { blankDevice, CODE, DECOY_CODE, installed, relaunch } from '../../../support/devices';

const MINUTE = 60_000;
const wrong = (lockout) => lockout.attempt(async () => null);
const right = (lockout) => lockout.attempt(async () => 'opened');

async function lockedOut(attempts = 5) {
  const { device, time } = blankDevice();
  const lockout = new Lockout(device);
  for (let count = 0; count < attempts; count++) await wrong(lockout);
  return { device, time, lockout };
}

test('the fifth wrong code waits 30 s, and each further one doubles it up to 15 min', async () => {
  const { lockout, time } = await lockedOut(0);
  const waits = [];
  for (let count = 0; count < 12; count++) {
    await wrong(lockout);
    waits.push((await lockout.remainingWait()) / 1000);
    time.uptime += waits.at(-1) * 1000;
  }
  // The first quarter of an hour of waiting forgives one attempt, so the 8 min wait comes twice.
  expect(waits).toEqual([0, 0, 0, 0, 30, 60, 120, 240, 480, 480, 900, 900]);
});

test('the right code is refused until the wait ends, also after a restart, whatever the wall clock does', async () => {
  const { device, time } = await lockedOut();
  for (const step of [60 * MINUTE, -120 * MINUTE]) {
    time.wall += step;
    expect(await new Lockout(device).remainingWait()).toBe(30_000);
  }
  time.uptime += 29_999;
  expect(await right(new Lockout(device))).toBeNull();
  time.uptime += 1;
  expect(await right(new Lockout(device))).toBe('opened');
});

test('a reboot credits only the time since it', async () => {
  const { lockout, time } = await lockedOut();
  time.uptime = 4000;
  expect(await lockout.remainingWait()).toBe(26_000);
});

test('an attempt that is cut short still counts', async () => {
  const { device, lockout } = await lockedOut(4);
  await expect(lockout.attempt(() => Promise.reject(new Error('killed')))).rejects.toThrow();
  expect(await new Lockout(device).remainingWait()).toBe(30_000);
});

test('one wrong attempt is forgiven every 15 min', async () => {
  const { lockout, time } = await lockedOut(4);
  time.uptime += 15 * MINUTE;
  await wrong(lockout);
  expect(await lockout.remainingWait()).toBe(0);
  await wrong(lockout);
  expect(await lockout.remainingWait()).toBe(30_000);
});

test('no unlock clears the count, every code prompt shares it, and the words clear it', async () => {
  const setup = await installed({ decoy: {} });
  for (const code of ['000001', DECOY_CODE])
    expect(await setup.gate.accessByCode(setup.vault, code)).toBeNull();
  const gate = await relaunch(setup.gate);
  for (const code of ['000003', '000004']) expect(await gate.unlock(code)).toBe(false);
  expect(await gate.unlock(DECOY_CODE)).toBe(true);
  gate.lock();
  await gate.unlock('000005');
  expect(await gate.lockout.remainingWait()).toBe(30_000);
  expect(await gate.unlock(CODE)).toBe(false);
  await gate.openReal(await gate.access(setup.entropy));
  expect(await gate.lockout.remainingWait()).toBe(0);
});

test.each([
  [
    'two peaks within half a second',
    [
      [3, 0],
      [1, 100],
      [3, 500],
    ],
    1,
  ],
  [
    'two peaks further apart',
    [
      [3, 0],
      [1, 100],
      [3, 501],
    ],
    0,
  ],
  [
    'one long push',
    [
      [3, 0],
      [3, 20],
      [3, 40],
    ],
    0,
  ],
  [
    'peaks of exactly 2.5 g',
    [
      [2.5, 0],
      [1, 100],
      [2.5, 200],
    ],
    0,
  ],
])('shaking: %s', (_name, samples, locks) => {
  const lock = jest.fn();
  const detect = shakeDetector(lock);
  for (const [g, at] of samples) detect(g, at);
  expect(lock).toHaveBeenCalledTimes(locks);
});

test.each([
  [30_001, 5, 30_001],
  [5, 30_001, 30_001],
  [-1, 5, Infinity],
])('%i ms by the wall clock and %i ms by uptime is %d ms away', (wall, uptime, away) => {
  expect(timeAway({ wall: 0, uptime: 0 }, { wall, uptime })).toBe(away);
});
