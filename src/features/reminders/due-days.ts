import dayjs from 'dayjs';

import type { Reader } from '@/database/reader';
import { debtStandings } from '@/features/people/debts.repository';
import type { Day } from '@/ledger/calendar';

/** The due day of each debt that is still owed, earliest first. */
export async function readDueDays(reader: Reader): Promise<Day[]> {
  const standings = await debtStandings(reader);
  return standings.flatMap(({ debt, remaining }) => (remaining > 0n && debt.dueDate) || []).sort();
}

/** 09:00 by this device's clock, once for each day on which that is still to come. */
export const reminderMoments = (dueDays: readonly Day[], now: number): number[] =>
  [...new Set(dueDays)].map((day) => dayjs(`${day}T09:00`).valueOf()).filter((moment) => moment > now);
