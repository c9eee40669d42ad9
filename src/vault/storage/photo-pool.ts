import type { LedgerRecord, Photo } from '@/ledger/records';
import { Refusal } from '@/ledger/refusal';
import { type Cipher, SEAL_OVERHEAD } from '@/platform/device.types';

import { DamagedStore, isCorruption } from '../errors';
import { PHOTO_FILE, PHOTO_GROWTH, purpose, type Slot } from '../format';
import type { CellFile } from './cell-file';

const PAYLOAD = PHOTO_FILE.cellBytes - SEAL_OVERHEAD;
const LENGTH_BYTES = 4;
const GROWTH_STEP = 4;
export const PHOTO_BYTE_LIMIT = PAYLOAD - LENGTH_BYTES;

/** A record on its way in. A live photo record brings its picture. */
export type IncomingRecord = { record: LedgerRecord; image?: Uint8Array };
export type PlacedImage = { photo: Photo; image: Uint8Array };

const cellOf = (photo: Photo) => Number(photo.cipherFile.split('#')[1]);

/** Gives each arriving photo a cell that no live photo holds, and that is not `ruined`. */
export function placePhotos(
  held: readonly Photo[],
  incoming: readonly IncomingRecord[],
  ruined: readonly number[] = [],
) {
  const placed: PlacedImage[] = [];
  let taken: Set<number> | undefined;
  let cell = 0;
  const records = incoming.map(({ record, image }) => {
    if (record.record !== 'photo' || record.deleted) return record;
    if (!image || image.length > PHOTO_BYTE_LIMIT) throw new Refusal('This picture is too large to keep.');
    taken ??= new Set([...ruined, ...held.map(cellOf)]);
    while (taken.has(cell)) cell++;
    const photo = { ...record, cipherFile: `${PHOTO_FILE.name}#${cell++}` };
    placed.push({ photo, image });
    return photo;
  });
  return { records, placed };
}

/** One vault's half of the photo file. */
export class PhotoPool {
  constructor(
    private readonly file: CellFile,
    private readonly slot: Slot,
    private readonly cipher: Cipher,
  ) {}

  /** Stores the arriving pictures, passing over cells on a damaged page. Returns the records, placed. */
  async admit(
    photos: Iterable<Photo>,
    incoming: readonly IncomingRecord[],
    ruined: number[] = [],
  ): Promise<LedgerRecord[]> {
    const held = [...photos];
    const { records, placed } = placePhotos(held, incoming, ruined);
    for (const cell of placed.map(({ photo }) => cellOf(photo))) {
      if (cell < this.file.count && !(await this.sealedIn(cell)))
        return this.admit(held, incoming, [...ruined, cell]);
    }
    await this.put(placed);
    return records;
  }

  async put(images: readonly PlacedImage[]) {
    for (const { photo } of images)
      if (cellOf(photo) >= this.file.count) await this.growToHold(cellOf(photo));
    for (let at = 0; at < images.length; at += this.file.batch) {
      await this.file.write(async (writer) => {
        for (const { photo, image } of images.slice(at, at + this.file.batch)) {
          const plain = new Uint8Array(PAYLOAD);
          new DataView(plain.buffer).setUint32(0, image.length);
          plain.set(image, LENGTH_BYTES);
          await writer.put(this.slot, cellOf(photo), await this.cipher.seal(plain, this.purposeOf(photo)));
        }
      });
    }
  }

  async get(photo: Photo): Promise<Uint8Array> {
    // The file that replaces a ruined one has no tables until its first write.
    if (this.file.count === 0) throw new DamagedStore();
    const sealed = await this.sealedIn(cellOf(photo));
    const plain = sealed && (await this.cipher.open(sealed, this.purposeOf(photo)));
    if (!plain) throw new DamagedStore();
    const length = new DataView(plain.buffer, plain.byteOffset).getUint32(0);
    return plain.subarray(LENGTH_BYTES, LENGTH_BYTES + length);
  }

  async erase(photos: readonly Photo[]) {
    if (photos.length === 0) return;
    await this.file.write(async (writer) => {
      for (const photo of photos) await writer.randomise(this.slot, cellOf(photo), 1);
    });
  }

  /** Every Premium install grows once, photos or not, so the file's size is no sign of receipts. */
  growForPremium = () => this.growToHold(PHOTO_FILE.initialCells);

  /** Null if the cell lies on a damaged page. */
  private sealedIn = (cell: number) =>
    this.file
      .read(this.slot, cell, 1, async (sealed) => sealed)
      .then(
        ([sealed]) => sealed,
        (error: unknown) => {
          if (isCorruption(error) || error instanceof DamagedStore) return null;
          throw error;
        },
      );

  /** To the next of the standard sizes, a little at a time so that saves and screens get their turns. */
  private async growToHold(cell: number) {
    const { initialCells } = PHOTO_FILE;
    const size = initialCells + PHOTO_GROWTH * Math.ceil((cell + 1 - initialCells) / PHOTO_GROWTH);
    const short = () => this.file.count < size;
    while (short()) await this.file.write(async (writer) => (short() ? writer.grow(GROWTH_STEP) : undefined));
  }

  private purposeOf = (photo: Photo) => purpose('photo', this.slot, photo.id);
}
