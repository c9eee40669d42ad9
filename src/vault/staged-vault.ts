import pLimit from 'p-limit';

import { Books } from '@/database/books';
import type { Change } from '@/database/entity-index';
import type { LedgerRecord } from '@/ledger/records';
import { starterRecords } from '@/ledger/starter-records';
import { type Device, KEY_BYTES } from '@/platform/device.types';

import { VaultLocked } from './errors';
import type { Slot } from './format';
import { keyringOf } from './keys/keys';
import { type Preferences, preferencesSchema } from './preferences';
import { keepNewer } from './records/incoming';
import { newId, stamp } from './records/stamping';
import type { CellWriter } from './storage/cell-file';
import type { Header } from './storage/manifest';
import { type IncomingRecord, PhotoPool } from './storage/photo-pool';
import { PhotoSpool } from './storage/photo-spool';
import { SealedSlot } from './storage/sealed-slot';
import type { VaultFiles } from './storage/vault-files';

/** A vault put together beside the files, so that a restore can verify everything before it changes them. Close it after use. */
export class StagedVault {
  preferences: Preferences = preferencesSchema.parse({});
  /** What it keeps of its header, wherever it is installed. */
  header: Partial<Header> = {};
  readonly dataKey: Uint8Array;
  readonly pictures: PhotoSpool;
  private readonly ids = new Set<string>();
  private readonly exclusive = pLimit(1);
  private closing?: Promise<void>;

  constructor(
    private readonly device: Device,
    readonly books: Books,
    dataKey: Uint8Array,
  ) {
    this.dataKey = new Uint8Array(dataKey);
    this.pictures = new PhotoSpool(device);
  }

  /** Holds what `fill` adds. A restored vault passes its own key. */
  static async filled(
    device: Device,
    fill: (staged: StagedVault) => Promise<void>,
    dataKey = device.crypto.random(KEY_BYTES),
  ) {
    const staged = new StagedVault(device, await Books.open(device.sql), dataKey);
    return staged.preparedBy(() => staged.books.loadInBulk(() => fill(staged)));
  }

  static withStarters(device: Device, baseCurrency: string) {
    // A random moment long ago: the true one would date a decoy, and tie two vaults together on the sync server.
    const longAgo = new DataView(device.crypto.random(4).buffer).getUint32(0);
    const drafts = starterRecords(baseCurrency, () => newId(device.crypto));
    return StagedVault.filled(device, async (staged) =>
      staged.add(await stamp(staged.books, drafts, longAgo), { local: true }),
    );
  }

  /** Closes it if `job` fails. */
  async preparedBy(job: () => Promise<void>) {
    try {
      await job();
      return this;
    } catch (error) {
      await this.close();
      throw error;
    }
  }

  /** For `fill`. Takes validated records; the newest of each wins. `local` ones are pushed once sync is on. */
  async add(incoming: readonly IncomingRecord[], { local }: { local: boolean }) {
    const known = this.ids.size;
    for (const { record } of incoming) this.ids.add(record.id);
    const allNew = this.ids.size === known + incoming.length;
    const newer = allNew ? incoming : (await keepNewer(this.books, incoming)).newer;
    for (const { record, image } of newer) if (image) await this.pictures.put(record.id, image);
    const records = newer.map(({ record }) => record);
    await this.books.apply(this.books.number(records, local), { allNew });
  }

  /** Stores where these photos now lie, which is no change to sync. */
  relocate = (photos: readonly LedgerRecord[]) =>
    this.books.apply(
      photos.map((record) => ({ ...(this.books.index.changes.get(record.id) as Change), record })),
    );

  /** The photos first, in any cells but the `spared`; then the blocks and `also` in the transaction that makes the vault exist. */
  install = (
    files: VaultFiles,
    slot: Slot,
    header: Header,
    also: (writer: CellWriter, blocksUsed: number) => Promise<void>,
    spared?: Iterable<number>,
  ) =>
    this.exclusive(async () => {
      if (this.closing) throw new VaultLocked();
      const keys = await keyringOf(this.device.crypto, this.dataKey);
      try {
        await files.photos.touch();
        await this.placePictures(
          new PhotoPool(files.photos, slot, keys.photos),
          new Set(spared),
          files.photos.batch,
        );
        const image = await this.books.snapshot();
        await new SealedSlot(this.device.crypto, files.blocks, slot, keys.blocks)
          .create({ header: { ...header, ...this.header }, preferences: this.preferences }, image, also)
          .finally(() => image.fill(0));
      } finally {
        keys.destroy();
      }
    });

  /** An install under way ends first. */
  close = () =>
    (this.closing ??= this.exclusive(async () => {
      for (const secret of [this.dataKey, this.header.entropy, this.header.otherKey]) secret?.fill(0);
      await this.books.close();
      await this.pictures.discard();
    }));

  private async placePictures(pool: PhotoPool, taken: Set<number>, batch: number) {
    const photos = [...this.books.catalog.photos.values()];
    const placed: LedgerRecord[] = [];
    for (let at = 0; at < photos.length; at += batch) {
      const incoming: IncomingRecord[] = [];
      for (const record of photos.slice(at, at + batch)) {
        const image = await this.pictures.get(record.id);
        if (image) incoming.push({ record, image });
      }
      placed.push(...(await pool.admit(taken, incoming)));
    }
    await this.relocate(placed);
  }
}
