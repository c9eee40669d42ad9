import { type Reader, wholeHistory } from '@/database/reader';
import { sumPostings } from '@/database/sums';
import { daysFrom, shiftDay } from '@/ledger/calendar';

/** Books are fresh while their recent days hold at least this share of the usual number of entries. */
export const FRESH_SHARE = 0.6;
const RECENT_DAYS = 30;
const COMPARED_DAYS = 180;
/** Fewer entries than this in the compared days are no history at all. */
const FEWEST_ENTRIES = 10;

export type Freshness = 'empty' | 'thin' | 'stale' | 'fresh';

/** Whether the last 30 days are about as full as the months before. Younger books compare their two halves. */
export async function freshnessOf(reader: Reader): Promise<Freshness> {
  const { today } = reader;
  const countOf = (sums: readonly { count: number }[]) => sums.reduce((total, { count }) => total + count, 0);
  const ever = countOf(await sumPostings(wholeHistory(reader), {}, { by: 'net' }));
  if (ever < FEWEST_ENTRIES) return ever === 0 ? 'empty' : 'thin';

  const range = { from: shiftDay(today, 1 - COMPARED_DAYS), to: today };
  const sums = await sumPostings(wholeHistory(reader), { range }, { by: 'net', per: 'day' });
  const days = sums.map(({ when, count }) => ({ age: daysFrom(when, today), count }));
  if (countOf(days) < FEWEST_ENTRIES) return 'stale';
  const span = 1 + Math.max(...days.map(({ age }) => age));
  const recentDays = Math.min(RECENT_DAYS, Math.ceil(span / 2));
  const recent = countOf(days.filter(({ age }) => age < recentDays));
  const earlier = countOf(days) - recent;
  return recent * (span - recentDays) >= FRESH_SHARE * earlier * recentDays ? 'fresh' : 'stale';
}
