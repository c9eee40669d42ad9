import pLimit from 'p-limit';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ApplyOptions } from '@/database/books';
import type { Change } from '@/database/entity-index';
import { type Reader, readerOf } from '@/database/reader';
import { type Day, dayAt } from '@/ledger/calendar';
import type { Catalog } from '@/ledger/catalog';
import type { LedgerRecord, Photo } from '@/ledger/records';
import type { Device } from '@/platform/device.types';

import { DamagedStore, VaultLocked } from './errors';
import type { Slot } from './format';
import { type Keyring, keyringOf } from './keys/keys';
import type { VaultKey } from './keys/recovery-wraps';
import type { Preferences } from './preferences';
import { asHistory } from './records/history';
import { keepNewer, type Weigh } from './records/incoming';
import { newId, stamp, type WriteDraft } from './records/stamping';
import { type Inverse, inverseOf } from './records/undo';
import type { Header } from './storage/manifest';
import { cellsOf, erasePictures, type IncomingRecord, isPhoto, PhotoPool } from './storage/photo-pool';
import { SealedSlot } from './storage/sealed-slot';
import { StoredBooks } from './storage/stored-books';
import type { VaultFiles } from './storage/vault-files';

type VaultState = {
  catalog: Catalog;
  preferences: Preferences;
  lastChange: number;
  today: Day;
  undoable: { label: string; inverse: Inverse } | null;
  /** The ids of photos whose pictures would not open. */
  damagedPhotos: readonly string[];
};

type WriteOptions = Pick<ApplyOptions, 'onProgress'> & {
  /** Offers to take the write back, under a label such as "Saved" that holds no name or amount. */
  undo?: string;
  /** Stands in for the clock. With 0, each change is stamped just past the version that it replaces. */
  now?: number;
};

/** Everything that belongs to one unlocked vault. Made at unlock, destroyed at lock. */
export class OpenVault {
  readonly state: StoreApi<VaultState>;
  private readonly locking = new AbortController();
  /** Aborted at lock. */
  readonly signal = this.locking.signal;
  // Writes queue on `disk`. Reads queue on `memory` only, so rewriting the image does not hold up a screen.
  private readonly disk = pLimit(1);
  private readonly memory = pLimit(1);
  private readonly pool: PhotoPool;
  private readonly unwatchPremium: () => void;
  private closing?: Promise<void>;

  private constructor(
    readonly device: Device,
    readonly files: VaultFiles,
    readonly slot: Slot,
    readonly keys: Keyring,
    private readonly sealed: SealedSlot,
    private readonly stored: StoredBooks,
  ) {
    const { books } = stored;
    const { preferences } = sealed.manifest;
    this.pool = new PhotoPool(files.photos, slot, keys.photos);
    this.state = createStore<VaultState>(() => ({
      undoable: null,
      damagedPhotos: [],
      catalog: books.catalog,
      lastChange: books.lastChange,
      today: this.today(),
      preferences: { ...preferences, hideNumbers: preferences.hideNumbers || preferences.startHidden },
    }));
    this.unwatchPremium = device.entitlement.known.subscribe((now, before) => {
      if (now.premium !== before.premium) void this.compact();
    });
  }

  static async open(device: Device, files: VaultFiles, { slot, dataKey }: VaultKey) {
    const keys = await keyringOf(device.crypto, dataKey);
    try {
      const sealed = new SealedSlot(device.crypto, files.blocks, slot, keys.blocks);
      return new OpenVault(device, files, slot, keys, sealed, await StoredBooks.load(device.sql, sealed));
    } catch (error) {
      keys.destroy();
      throw error;
    }
  }

  get header(): Header {
    return this.sealed.manifest.header;
  }

  today = () => dayAt(this.device.clock.now());

  newId = () => newId(this.device.crypto);

  /** The same parts give the same id on every device of this vault, so the same act on two of them counts once. */
  derivedId = (...parts: (string | number)[]) => this.keys.idFor(JSON.stringify(parts));

  isPremium = () => this.device.entitlement.known.getState().premium;

  /** No change lands while `job` runs. It must not call `read` or `write` itself. */
  read = <T>(job: (reader: Reader) => T | Promise<T>): Promise<T> =>
    this.memory(() => {
      this.assertOpen();
      return job(readerOf(this.stored.books, this.today(), this.isPremium()));
    });

  /**
   * The one write path. `plan` checks the rules against the current books, throws a `Refusal` or returns the changes,
   * and they are saved together or not at all.
   */
  async write(
    plan: (reader: Reader) => WriteDraft[] | Promise<WriteDraft[]>,
    { undo, now, onProgress }: WriteOptions = {},
  ) {
    await this.disk(async () => {
      const { stamped, backDated, undoable } = await this.read(async (reader) => {
        const drafts = await plan(reader);
        const valid = await stamp(reader.books, drafts, now ?? this.device.clock.now());
        const records = valid.map(({ record }) => record);
        return {
          stamped: valid,
          backDated: drafts.some(({ madeAt }) => madeAt !== undefined),
          undoable: undo
            ? { label: undo, inverse: await inverseOf(reader.books, records, this.imageOf) }
            : null,
        };
      });
      await this.commit(stamped, async (records) => {
        const allNew = !stamped.some(({ record, replaces }) => replaces && record.record === 'transaction');
        if (!backDated) return this.stored.save(records, true, { allNew, onProgress });
        const synced = this.sealed.manifest.preferences.syncLink !== null;
        return this.stored.rebuild(await asHistory(this.stored.books, records, { synced }));
      });
      if (stamped.length > 0 && !this.signal.aborted) this.state.setState({ undoable });
    });
    void this.compact();
  }

  /** Takes back the last write, if that offered it. */
  async undo() {
    const { undoable } = this.state.getState();
    if (undoable) await this.write(({ books }) => undoable.inverse(books));
  }

  forgetUndo = () => this.state.setState({ undoable: null });

  /** Takes validated records from the sync server. Returns the held changes that were newer. Call `compact` after the last page. */
  merge = (incoming: readonly IncomingRecord[], weigh: Weigh = keepNewer): Promise<Change[]> =>
    this.disk(async () => {
      const weighed = await this.read(({ books }) => weigh(books, incoming, this.imageOf));
      await this.commit(weighed.overruling ?? [], (records) => this.stored.save(records, true));
      await this.commit(weighed.newer, (records) => this.stored.save(records, false));
      return weighed.outranking;
    });

  /** Null if there is no such photo, as when sync has not brought it yet. */
  readPhoto = (id: string): Promise<Uint8Array | null> =>
    this.read(({ catalog }) => {
      const photo = catalog.photos.get(id);
      return photo ? this.pool.get(photo) : null;
    }).catch((error: unknown) => {
      const { damagedPhotos } = this.state.getState();
      if (error instanceof DamagedStore && !damagedPhotos.includes(id))
        this.announce({ damagedPhotos: [...damagedPhotos, id] });
      throw error;
    });

  /** Shows at once and saves afterwards, even if the vault locks meanwhile. It makes no database query. */
  async setPreferences(change: Partial<Preferences>) {
    this.assertOpen();
    this.state.setState(({ preferences }) => ({ preferences: { ...preferences, ...change } }));
    await this.disk(() => this.sealed.update({ preferences: this.state.getState().preferences }));
  }

  setHeader = (change: Partial<Header>) =>
    this.disk(async () => {
      this.assertOpen();
      await this.sealed.update({ header: { ...this.header, ...change } });
    });

  /** Once the date has changed, what is overdue, recent or at this month's rate is read again. */
  followCalendar = () => {
    if (this.today() !== this.state.getState().today) this.announce();
  };

  /**
   * Upkeep that loses nothing if it fails, and is tried again after the next save. With `always`, it leaves the files
   * as a lock does, for when the app may be killed before one.
   */
  compact = ({ always = false } = {}) =>
    this.disk(async () => {
      this.assertOpen();
      if (always ? this.stored.outdated : this.stored.rewriteDue)
        await this.stored.rewrite(await this.read(({ books }) => books.snapshot()));
    })
      .then(() => (this.isPremium() ? this.pool.growForPremium() : undefined))
      .catch(() => {});

  /**
   * Takes effect at once. Behind the code screen, a save under way ends and the image is rewritten, so that the files
   * keep nothing that was deleted or replaced. Then the keys are zeroed.
   */
  lock = (): Promise<void> => {
    if (this.closing) return this.closing;
    this.closing = this.disk(() =>
      this.memory(async () => {
        try {
          if (this.stored.outdated) await this.stored.rewrite(await this.stored.books.snapshot());
        } finally {
          this.keys.destroy();
          for (const secret of Object.values(this.header)) secret?.fill(0);
          await this.stored.books.close();
        }
      }),
    ).catch(() => {});
    this.unwatchPremium();
    this.locking.abort();
    this.forgetUndo();
    return this.closing;
  };

  private assertOpen() {
    if (this.signal.aborted) throw new VaultLocked();
  }

  /** Null if the picture is damaged, which must not keep its entry from being changed. */
  private imageOf = (photo: Photo) => this.pool.get(photo).catch(() => null);

  /** The pictures first, then the records that name their cells, and last the cells that are freed. */
  private async commit(
    incoming: readonly IncomingRecord[],
    save: (records: LedgerRecord[]) => Promise<void>,
  ) {
    if (incoming.length === 0) return;
    const before = this.stored.books.catalog.photos;
    const photoIds = incoming.flatMap(({ record }) => (record.record === 'photo' ? record.id : []));
    const records = await this.pool.admit(cellsOf(photoIds.length > 0 ? before.values() : []), incoming);
    try {
      await this.read(() => save(records));
      const { catalog, lastChange } = this.stored.books;
      const { damagedPhotos } = this.state.getState();
      const unmended =
        photoIds.length > 0 ? damagedPhotos.filter((id) => !photoIds.includes(id)) : damagedPhotos;
      this.announce({ catalog, lastChange, damagedPhotos: unmended });
    } finally {
      if (this.stored.closed) void this.lock();
      else if (photoIds.length > 0) {
        const touched = cellsOf([
          ...photoIds.flatMap((id) => before.get(id) ?? []),
          ...records.filter(isPhoto),
        ]);
        // A cell that stays behind is still sealed, and is reused later.
        await erasePictures(this.files.photos, this.slot, touched, this.stored.books.catalog).catch(() => {});
      }
    }
  }

  /** Only a finished save passes the books' state: during one, the catalog may yet be rolled back. */
  private announce(saved?: Partial<VaultState>) {
    if (this.signal.aborted) return;
    this.state.setState({ ...saved, today: this.today() });
  }
}
