export const ABSENCE_LIMIT_MS = 30_000;

export type Moment = { wall: number; uptime: number };

/** The wall clock can be set and uptime stops in sleep, so whichever moved more counts, and so does a step back. */
export function stayedAwayTooLong(left: Moment, back: Moment): boolean {
  const gaps = [back.wall - left.wall, back.uptime - left.uptime];
  return gaps.some((gap) => gap < 0 || gap > ABSENCE_LIMIT_MS);
}
