import { Books } from '@/database/books';
import { starterRecords } from '@/ledger/starter-records';
import { type Device, KEY_BYTES } from '@/platform/device.types';

import type { Slot } from './format';
import { keyringOf } from './keys/keys';
import { type Preferences, preferencesSchema } from './preferences';
import { keepNewer } from './records/incoming';
import { newId, stamp } from './records/stamping';
import type { CellWriter } from './storage/cell-file';
import type { Header } from './storage/manifest';
import { type IncomingRecord, PhotoPool, type PlacedImage, placePhotos } from './storage/photo-pool';
import { SealedSlot } from './storage/sealed-slot';
import type { VaultFiles } from './storage/vault-files';

/** A vault put together in memory, so that a restore can verify everything before it writes anything. Close it after use. */
export class StagedVault {
  preferences: Preferences = preferencesSchema.parse({});
  private readonly images = new Map<string, PlacedImage>();

  private constructor(
    private readonly device: Device,
    readonly books: Books,
    readonly dataKey: Uint8Array,
  ) {}

  /** Holds what `fill` adds. A restored vault passes its own key. */
  static async filled(
    device: Device,
    fill: (staged: StagedVault) => Promise<void>,
    dataKey = device.crypto.random(KEY_BYTES),
  ) {
    const staged = new StagedVault(device, await Books.open(device.sql), new Uint8Array(dataKey));
    try {
      await staged.books.loadInBulk(() => fill(staged));
      return staged;
    } catch (error) {
      await staged.close();
      throw error;
    }
  }

  static withStarters(device: Device, baseCurrency: string) {
    // A random moment long ago: the true one would date a decoy, and tie two vaults together on the sync server.
    const longAgo = new DataView(device.crypto.random(4).buffer).getUint32(0);
    const drafts = starterRecords(baseCurrency, () => newId(device.crypto));
    return StagedVault.filled(device, async (staged) =>
      staged.add(await stamp(staged.books, drafts, longAgo), { local: true }),
    );
  }

  /** Takes validated records; the newest of each wins. `local` ones are pushed once sync is on. */
  async add(incoming: readonly IncomingRecord[], { local }: { local: boolean }) {
    const { newer } = await keepNewer(this.books, incoming);
    const { records, placed } = placePhotos(
      [...this.images.values()].map(({ photo }) => photo),
      newer,
    );
    await this.books.apply(this.books.number(records, local));
    for (const { id } of records) this.images.delete(id);
    for (const image of placed) this.images.set(image.photo.id, image);
  }

  /** The photos first; then the blocks and `also` in one transaction, which is what makes the vault exist. */
  async install(files: VaultFiles, slot: Slot, header: Header, also: (writer: CellWriter) => Promise<void>) {
    const keys = await keyringOf(this.device.crypto, this.dataKey);
    try {
      await files.photos.touch();
      await new PhotoPool(files.photos, slot, keys.photos).put([...this.images.values()]);
      const image = await this.books.snapshot();
      await new SealedSlot(this.device.crypto, files.blocks, slot, keys.blocks)
        .create({ header, preferences: this.preferences }, image, also)
        .finally(() => image.fill(0));
    } finally {
      keys.destroy();
    }
  }

  close() {
    this.dataKey.fill(0);
    return this.books.close();
  }
}
