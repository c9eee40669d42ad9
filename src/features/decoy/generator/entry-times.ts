import dayjs from 'dayjs';

import type { Day } from '@/ledger/calendar';

import type { Rng } from './rng';

const SECOND = 1000;
const HOUR = 3600 * SECOND;
const WAKING_HOUR = 8;

/**
 * When a person would have typed in entries of these dates, in order: some on the spot, most in the evening,
 * a backlog in several sittings. They rise from `earliest` to `now`, squeezed only if there is no other way.
 */
export function entryTimes(dates: readonly Day[], earliest: number, now: number, rng: Rng): number[] {
  const typing = () => 24 * SECOND * rng.factor(0.45);
  const evening = rng.between(18.5, 21.5);
  const promptness = rng.between(0.15, 0.7);

  let clock = earliest;
  const times = dates.map((date, index) => {
    const midnight = dayjs(date).valueOf();
    const isLate = date !== dates[index - 1] && rng.happens(0.15);
    const hour = rng.happens(promptness) ? rng.between(9, 19) : evening + rng.between(-1.5, 1.5);
    const staysSeated = date === dates[index - 1] && rng.happens(0.6);
    if (!staysSeated) clock = Math.max(clock, midnight + (isLate ? hour + 24 : hour) * HOUR);
    if (clock - midnight > 72 * HOUR && rng.happens(0.04)) clock += rng.between(0.2, 5) * HOUR;
    const early = WAKING_HOUR - dayjs(clock).hour();
    if (index > 0 && early > 0) clock += (early + rng.between(0, 3)) * HOUR;
    clock += typing();
    return clock;
  });

  // What would fall after now was typed in one sitting a little while ago.
  let limit = now - rng.between(0, Math.min(0.7 * HOUR, (now - earliest) / 50));
  for (let index = times.length - 1; index >= 0; index -= 1) {
    limit = times[index] = Math.min(times[index] as number, limit - typing() / 2);
  }
  const first = Math.min(earliest, times[0] ?? earliest);
  const squeeze = first < earliest ? (now - earliest) / (now - first) : 1;
  return times.map((time) => Math.max(earliest, Math.round(now - (now - time) * squeeze)));
}
