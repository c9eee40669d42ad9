import { magnitude, type Money, ONE } from '@/ledger/money';

const MOST_STEPS = 4n;

const powerBelow = (value: Money) => 10n ** BigInt(value.toString().length - 1);

const floorTo = (value: Money, step: Money) => value - (((value % step) + step) % step);

/** Round values that enclose the given ones, lowest first. There are always at least two. */
export function axisTicks(values: readonly Money[]): Money[] {
  const least = values.reduce((low, value) => (value < low ? value : low), values[0] ?? 0n);
  const most = values.reduce((high, value) => (value > high ? value : high), least);
  const reach = (-least > most ? magnitude(least) : most) || ONE;
  // Labels have three significant digits, and a finer step would repeat them.
  const finest = powerBelow(reach) / 100n;
  const needed = (most - least || reach) / MOST_STEPS;
  const power = powerBelow(needed > finest ? needed : finest || 1n);
  const step = [1n, 2n, 5n].map((times) => times * power).find((size) => size >= needed) ?? power * 10n;
  const ticks = [floorTo(least, step)];
  for (let tick = floorTo(least, step); tick < most || ticks.length < 2;) ticks.push((tick += step));
  return ticks;
}

/** The columns that get a label, evenly apart. A few are counted back from the last; many get both ends. */
export function labelledColumns(count: number, room: number): number[] {
  const most = Math.max(2, room);
  if (count > 3 * most)
    return Array.from({ length: most }, (_, at) => Math.round((at * (count - 1)) / (most - 1)));
  const every = Math.ceil(count / most);
  return Array.from({ length: count }, (_, at) => at).filter((at) => (count - 1 - at) % every === 0);
}
