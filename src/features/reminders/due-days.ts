import dayjs from 'dayjs';

import { debtBalances } from '@/database/debts';
import type { Reader } from '@/database/reader';
import type { Day } from '@/ledger/calendar';

/** The due day of each debt that is still owed, earliest first. */
export async function readDueDays(reader: Reader): Promise<Day[]> {
  const balances = await debtBalances(reader);
  return balances.flatMap(({ debt, remaining }) => (remaining > 0n && debt.dueDate) || []).sort();
}

/** 09:00 by this device's clock, once for each day on which that is still to come. */
export const reminderMoments = (dueDays: readonly Day[], now: number): number[] =>
  [...new Set(dueDays)].map((day) => dayjs(`${day}T09:00`).valueOf()).filter((moment) => moment > now);
