import type { Day } from '@/ledger/calendar';
import { readReceipt } from '@/ledger/receipt/receipt-reader';
import { shrinkPicture } from '@/platform/camera/pictures';
import { readText } from '@/platform/camera/text-reader';
import { deviceLocale } from '@/platform/system/locale';
import type { OpenVault } from '@/vault/open-vault';
import { PHOTO_BYTE_LIMIT } from '@/vault/storage/photo-pool';

import { pictureOf, type Picture } from './photos.service';

/** What a scan has for the form. A field that it leaves out is to stay as it is. */
export type Scan = {
  outcome: 'both' | 'amountOnly' | 'nothing' | 'failed';
  amount?: string;
  direction?: 'in' | 'out';
  date?: Day;
  photo?: Picture;
};

/** A copy of what the camera took, small enough for the vault. */
export const keepableCopy = async (uri: string): Promise<Picture> =>
  pictureOf(await shrinkPicture(uri, PHOTO_BYTE_LIMIT));

export async function scanReceipt(
  vault: OpenVault,
  uri: string,
  currency: string,
  signal: AbortSignal,
): Promise<Scan> {
  const photo = vault.isPremium() ? await keepableCopy(uri) : undefined;
  // A reader that fails is no reason to lose the photo too.
  const boxes = await readText(uri, currency, signal).catch(() => null);
  if (!boxes) return { outcome: 'failed', photo };

  const { tag, region } = deviceLocale();
  const { amount, direction, date } = readReceipt(
    boxes,
    region ? `und-${region}` : tag,
    vault.today(),
    currency,
  );
  if (!amount) return { outcome: 'nothing', photo };
  return { outcome: date ? 'both' : 'amountOnly', amount, direction, date: date ?? undefined, photo };
}
