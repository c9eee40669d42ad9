import dayjs from 'dayjs';

import type { Day } from '@/ledger/calendar';

import type { Rng } from './rng';

const SECOND = 1000;
const HOUR = 3600 * SECOND;

/** When a person would have typed in entries of these dates, in order: some on the spot, most in the evening. */
export function entryTimes(dates: readonly Day[], now: number, rng: Rng): number[] {
  const typing = () => 24 * SECOND * rng.factor(0.45);
  const evening = rng.between(18.5, 21.5);
  const promptness = rng.between(0.15, 0.7);

  let clock = 0;
  const times = dates.map((date, index) => {
    const isLate = date !== dates[index - 1] && index > 0 && rng.happens(0.15);
    const hour = rng.happens(promptness) ? rng.between(9, 19) : evening + rng.between(-1.5, 1.5);
    const staysSeated = date === dates[index - 1] && rng.happens(0.6);
    if (!staysSeated) clock = Math.max(clock, dayjs(date).valueOf() + (isLate ? hour + 24 : hour) * HOUR);
    clock += typing();
    return clock;
  });

  // What would fall after now was typed in one sitting a little while ago.
  let limit = now - rng.between(0, 0.3 * HOUR);
  for (let index = times.length - 1; index >= 0; index -= 1)
    limit = times[index] = Math.min(times[index] as number, limit - typing() / 2);
  return times.map(Math.round);
}
