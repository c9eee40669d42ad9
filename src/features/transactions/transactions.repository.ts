import { listPostings } from '@/database/postings';
import type { Reader } from '@/database/reader';
import { sumPostings } from '@/database/sums';
import { last30Days } from '@/ledger/calendar';
import { EARNED_AND_SPENT } from '@/ledger/flows';
import { walletsInUse } from '@/ledger/wallet-rules';

/** How often each category was used in the last 30 days. */
export async function categoryUses(reader: Reader): Promise<Map<string | null, number>> {
  const filter = { flows: EARNED_AND_SPENT, range: last30Days(reader.today) };
  const uses = new Map<string | null, number>();
  for (const { key, count } of await sumPostings(reader, filter, { by: 'category' })) {
    uses.set(key, (uses.get(key) ?? 0) + count);
  }
  return uses;
}

/** The wallet last spent from, which is the likeliest for the next expense; else the oldest. */
export async function usualWalletId(reader: Reader): Promise<string | null> {
  const walletIds = walletsInUse(reader.catalog).map(({ id }) => id);
  const [latest] = await listPostings(
    reader,
    { walletIds, flows: ['expense'], range: last30Days(reader.today) },
    { limit: 1 },
  );
  return latest?.walletId ?? walletIds[0] ?? null;
}
