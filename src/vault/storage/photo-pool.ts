import type { Catalog } from '@/ledger/catalog';
import type { LedgerRecord, Photo } from '@/ledger/records';
import { Refusal } from '@/ledger/refusal';
import { type Cipher, SEAL_OVERHEAD } from '@/platform/device.types';

import { DamagedStore } from '../errors';
import { PHOTO_FILE, PHOTO_GROWTH, purpose, type Slot } from '../format';
import type { CellFile } from './cell-file';

const PAYLOAD = PHOTO_FILE.cellBytes - SEAL_OVERHEAD;
const LENGTH_BYTES = 4;
const GROWTH_STEP = 4;
export const PHOTO_BYTE_LIMIT = PAYLOAD - LENGTH_BYTES;

/** A record on its way in. A live photo record brings its picture. */
export type IncomingRecord = { record: LedgerRecord; image?: Uint8Array };
type PlacedImage = { photo: Photo; image: Uint8Array };

export const isPhoto = (record: LedgerRecord): record is Photo =>
  record.record === 'photo' && !record.deleted;

/** -1 for a photo that was restored without its picture. */
const cellOf = (photo: Photo) => Number(photo.cipherFile.split('#')[1] ?? -1);

export const cellsOf = (photos: Iterable<Photo>) => new Set([...photos].map(cellOf));

/** The least of the standard sizes that has this many cells. */
export function poolSizeFor(cells: number) {
  const { initialCells } = PHOTO_FILE;
  return initialCells + PHOTO_GROWTH * Math.ceil((cells - initialCells) / PHOTO_GROWTH);
}

/** Randomises those of the cells that no live photo holds. After damage, two records can name one cell. */
export async function erasePictures(
  file: CellFile,
  slot: Slot,
  cells: Iterable<number>,
  { photos }: Catalog,
) {
  const held = cellsOf(photos.values());
  const freed: number[] = [];
  for (const cell of cells) if (!held.has(cell) && (await file.isSound(slot, cell))) freed.push(cell);
  for (let at = 0; at < freed.length; at += file.batch) {
    await file.write(async (writer) => {
      for (const cell of freed.slice(at, at + file.batch)) await writer.randomise(slot, cell, 1);
    });
  }
}

/** One vault's half of the photo file. */
export class PhotoPool {
  constructor(
    private readonly file: CellFile,
    private readonly slot: Slot,
    private readonly cipher: Cipher,
  ) {}

  /** Stores the arriving pictures in sound cells that are not `taken`, and takes those. Returns the records, placed. */
  async admit(taken: Set<number>, incoming: readonly IncomingRecord[]): Promise<LedgerRecord[]> {
    const records = incoming.map(({ record }) => record);
    const placed: PlacedImage[] = [];
    let cell = 0;
    for (const [at, { record, image }] of incoming.entries()) {
      if (!isPhoto(record)) continue;
      if (!image || image.length > PHOTO_BYTE_LIMIT) throw new Refusal('This picture is too large to keep.');
      while (taken.has(cell) || (cell < this.file.count && !(await this.file.isSound(this.slot, cell))))
        cell++;
      taken.add(cell);
      const photo = { ...record, cipherFile: `${PHOTO_FILE.name}#${cell}` };
      records[at] = photo;
      placed.push({ photo, image });
    }
    if (placed.length > 0) await this.growToHold(cell);
    await this.put(placed);
    return records;
  }

  async get(photo: Photo): Promise<Uint8Array> {
    // The file that replaces a ruined one has no tables until its first write.
    if (this.file.count === 0) throw new DamagedStore();
    const [plain] = await this.file.read(
      this.slot,
      cellOf(photo),
      1,
      async (sealed) => sealed && this.cipher.open(sealed, this.purposeOf(photo)),
    );
    if (!plain) throw new DamagedStore();
    const length = new DataView(plain.buffer, plain.byteOffset).getUint32(0);
    return plain.subarray(LENGTH_BYTES, LENGTH_BYTES + length);
  }

  /** Every Premium install grows once, photos or not, so the file's size is no sign of receipts. */
  growForPremium = () => this.growToHold(PHOTO_FILE.initialCells);

  private async put(images: readonly PlacedImage[]) {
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

  /** A little at a time, so that saves and screens get their turns. */
  private async growToHold(cell: number) {
    const short = () => this.file.count < poolSizeFor(cell + 1);
    while (short()) await this.file.write(async (writer) => (short() ? writer.grow(GROWTH_STEP) : undefined));
  }

  private purposeOf = (photo: Photo) => purpose('photo', this.slot, photo.id);
}
