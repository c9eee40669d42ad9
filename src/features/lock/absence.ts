export const ABSENCE_LIMIT_MS = 30_000;

export type Moment = { wall: number; uptime: number };

/** Whichever clock moved more counts, since either can lag. A step back means that the time away is not known. */
export function timeAway(left: Moment, back: Moment): number {
  const gaps = [back.wall - left.wall, back.uptime - left.uptime];
  return gaps.some((gap) => gap < 0) ? Infinity : Math.max(...gaps);
}
