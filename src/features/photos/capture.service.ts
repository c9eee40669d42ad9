import type { Day } from '@/ledger/calendar';
import { readReceipt, type ReceiptReading } from '@/ledger/receipt/receipt-reader';
import { shrinkPicture } from '@/platform/camera/pictures';
import { readText } from '@/platform/camera/text-reader';
import { deviceLocale } from '@/platform/system/locale';
import { PHOTO_BYTE_LIMIT } from '@/vault/storage/photo-pool';

import { pictureOf, type Picture } from './photos.service';

/** A copy of what the camera took, small enough for the vault. */
export const keepableCopy = async (uri: string): Promise<Picture> =>
  pictureOf(await shrinkPicture(uri, PHOTO_BYTE_LIMIT));

/** Null if the text reader fails, which is no reason to lose the photo too. */
export function scanReceipt(uri: string, today: Day, signal: AbortSignal): Promise<ReceiptReading | null> {
  const { tag, region } = deviceLocale();
  return readText(uri, signal)
    .then((boxes) => readReceipt(boxes, region ? `und-${region}` : tag, today))
    .catch(() => null);
}
