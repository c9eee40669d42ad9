import type { OnProgress } from '@/ledger/progress';

import { type History, type Leg, legsOf } from '../history/history.types';
import { forEachPaced } from '../paced';

export const LOOKING = 'Looking for what is new';

/** Gives the same id for the same parts on every device of one vault, and no other. */
export type DeriveId = (...parts: string[]) => string;

/** `source` is kept, so it never holds the file's name. `walletName` is for a file that names no account. */
export type Identified = History & { source: string; walletName: string; deriveId: DeriveId };

/** It leaves out the time and the line, which change when a file is saved or exported again. */
const contentOf = ({ own, account, date, amount, category, person, note }: Leg) =>
  own?.id || [account.key, date, amount, category, [person, note].filter(Boolean).join(' · ')].join('\n');

/** A row's id follows from what it says and from how many rows before it say the same, so it counts once. */
export async function identify({ entries }: History, deriveId: DeriveId, report: OnProgress) {
  const counts = new Map<string, number>();
  await forEachPaced(entries, LOOKING, report, (entry) => {
    for (const leg of legsOf(entry)) {
      const first = deriveId('row', contentOf(leg));
      const before = counts.get(first) ?? 0;
      counts.set(first, before + 1);
      leg.id = before === 0 ? first : deriveId('twin', first, String(before));
    }
  });
}
