import pLimit from 'p-limit';
import { z } from 'zod';

import type { Device } from '@/platform/device.types';

const KEYCHAIN_ITEM = 'attempts';
const FREE_ATTEMPTS = 4;
const MAX_COUNT = 10;
const FIRST_WAIT_MS = 30_000;
const LONGEST_WAIT_MS = 15 * 60_000;
export const FORGIVE_EVERY_MINUTES = 15;
const FORGIVE_EVERY_MS = FORGIVE_EVERY_MINUTES * 60_000;

const tallySchema = z.object({
  count: z.int(),
  wait: z.number(),
  towardsForgiveness: z.number(),
  uptime: z.number(),
});

type Tally = z.infer<typeof tallySchema>;

const CLEAN: Tally = { count: 0, wait: 0, towardsForgiveness: 0, uptime: 0 };

const waitAfter = (count: number) =>
  count <= FREE_ATTEMPTS ? 0 : Math.min(FIRST_WAIT_MS * 2 ** (count - FREE_ATTEMPTS - 1), LONGEST_WAIT_MS);

function advance(tally: Tally, uptime: number): Tally {
  // A smaller reading means a restart, and then only the time since it is certain.
  const elapsed = uptime >= tally.uptime ? uptime - tally.uptime : uptime;
  const served = tally.towardsForgiveness + elapsed;
  const count = Math.max(0, tally.count - Math.floor(served / FORGIVE_EVERY_MS));
  return {
    count,
    wait: Math.max(0, tally.wait - elapsed),
    towardsForgiveness: count === 0 ? 0 : served % FORGIVE_EVERY_MS,
    uptime,
  };
}

/** The device-wide count of wrong codes. No unlock clears it, or the decoy code would buy endless guesses. */
export class Lockout {
  private readonly exclusive = pLimit(1);

  constructor(private readonly device: Device) {}

  /** Milliseconds until a code may be tried. Time served is stored, so a restart loses little of it. */
  remainingWait = () =>
    this.exclusive(async () => {
      const { stored, now } = await this.load();
      if (stored.count > 0) await this.save(now);
      return now.wait;
    });

  /** Runs `check` unless a wait is on. The attempt is counted first, so killing the app does not cancel it. */
  attempt = <T>(check: () => Promise<T | null>): Promise<T | null> =>
    this.exclusive(async () => {
      const { now } = await this.load();
      if (now.wait > 0) return null;
      const count = Math.min(now.count + 1, MAX_COUNT);
      await this.save({ ...now, count, wait: waitAfter(count) });
      const result = await check();
      if (result !== null) await this.save(now);
      return result;
    });

  clear = () => this.exclusive(() => this.device.keychain.remove(KEYCHAIN_ITEM));

  private async load() {
    const text = await this.device.keychain.get(KEYCHAIN_ITEM);
    const stored = text === null ? CLEAN : tallySchema.parse(JSON.parse(text));
    return { stored, now: advance(stored, await this.device.clock.uptime()) };
  }

  private save = (tally: Tally) => this.device.keychain.set(KEYCHAIN_ITEM, JSON.stringify(tally));
}
