import pLimit from 'p-limit';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Books } from '@/database/books';
import type { Change } from '@/database/entity-index';
import { type Reader, readerOf } from '@/database/reader';
import { type Day, dayAt } from '@/ledger/calendar';
import type { Catalog } from '@/ledger/catalog';
import type { Photo } from '@/ledger/records';
import type { Device } from '@/platform/device.types';

import { VaultLocked } from './errors';
import type { Slot } from './format';
import { type Keyring, keyringOf } from './keys/keys';
import type { VaultKey } from './keys/recovery-wraps';
import type { Preferences } from './preferences';
import { keepNewer } from './records/incoming';
import { newId, stamp, type WriteDraft } from './records/stamping';
import { type Inverse, inverseOf } from './records/undo';
import { loadBooks, logEntryFor } from './storage/change-log';
import type { Header } from './storage/manifest';
import { type IncomingRecord, PhotoPool } from './storage/photo-pool';
import { SealedSlot } from './storage/sealed-slot';
import type { VaultFiles } from './storage/vault-files';

/** About 600 saves. Past it the image is rewritten, so that unlocking has little to replay. */
const LOG_LIMIT_BYTES = 256 * 1024;

export type VaultState = {
  catalog: Catalog;
  preferences: Preferences;
  lastChange: number;
  today: Day;
  undoable: { label: string; inverse: Inverse } | null;
};

/** `undo` offers to take the write back, under a label such as "Saved" that holds no name or amount. */
type WriteOptions = { scrub?: boolean; undo?: string };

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
    private books: Books,
  ) {
    const { preferences } = sealed.manifest;
    this.pool = new PhotoPool(files.photos, slot, keys.photos);
    this.state = createStore<VaultState>(() => ({
      undoable: null,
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
      return new OpenVault(device, files, slot, keys, sealed, await loadBooks(device.sql, sealed));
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

  isPremium = () => this.device.entitlement.known.getState().premium;

  /** No change lands while `job` runs. It must not call `read` or `write` itself. */
  read = <T>(job: (reader: Reader) => T | Promise<T>): Promise<T> =>
    this.memory(() => {
      this.assertOpen();
      return job(readerOf(this.books, this.today(), this.isPremium()));
    });

  /**
   * The one write path. `plan` checks the rules against the current books, throws a `Refusal` or returns the changes,
   * and they are saved together or not at all. `scrub` rewrites the image, so that nothing they replace stays on disk.
   */
  async write(
    plan: (reader: Reader) => WriteDraft[] | Promise<WriteDraft[]>,
    { scrub = false, undo }: WriteOptions = {},
  ) {
    await this.disk(async () => {
      const { incoming, undoable } = await this.read(async (reader) => {
        const stamped = await stamp(reader.books, await plan(reader), this.device.clock.now());
        if (!undo) return { incoming: stamped, undoable: null };
        // A damaged picture must not keep its entry from being deleted.
        const imageOf = (photo: Photo) => this.pool.get(photo).catch(() => null);
        const inverse = await inverseOf(
          reader.books,
          stamped.map(({ record }) => record),
          imageOf,
        );
        return { incoming: stamped, undoable: { label: undo, inverse } };
      });
      await this.commit(incoming, { local: true, scrub });
      if (incoming.length > 0 && !this.signal.aborted) this.state.setState({ undoable });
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
  merge = (incoming: readonly IncomingRecord[]): Promise<Change[]> =>
    this.disk(async () => {
      const { newer, outranking } = await this.read(({ books }) => keepNewer(books, incoming));
      await this.commit(newer, { local: false, scrub: false });
      return outranking;
    });

  /** Null if there is no such photo, as when sync has not brought it yet. */
  readPhoto = (id: string): Promise<Uint8Array | null> =>
    this.read(({ catalog }) => {
      const photo = catalog.photos.get(id);
      return photo ? this.pool.get(photo) : null;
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

  /** Upkeep that loses nothing if it fails, and is tried again after the next save. */
  compact = () =>
    this.disk(async () => {
      this.assertOpen();
      if (this.sealed.manifest.logLength > LOG_LIMIT_BYTES)
        await this.saveImage(await this.read(({ books }) => books.serialize()));
    })
      .then(() => (this.isPremium() ? this.pool.growForPremium() : undefined))
      .catch(() => {});

  /** Takes effect at once. The keys are zeroed as soon as a save under way has finished with them. */
  lock = (): Promise<void> => {
    if (this.closing) return this.closing;
    this.closing = this.disk(() =>
      this.memory(async () => {
        this.keys.destroy();
        for (const secret of Object.values(this.header)) secret?.fill(0);
        await this.books.close();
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

  private async commit(
    incoming: readonly IncomingRecord[],
    { local, scrub }: { local: boolean; scrub: boolean },
  ) {
    if (incoming.length === 0) return;
    const before = this.books.catalog;
    const records = await this.pool.admit(before, incoming);
    await this.read(async ({ books }) => {
      const changes = books.number(records, local);
      const entry = scrub ? null : logEntryFor(changes);
      if (entry && this.sealed.hasRoomFor(entry.length))
        await books.apply(changes, () => this.sealed.append(entry));
      else await this.applyAndRewrite(changes);
    });
    this.announce({ catalog: this.books.catalog, lastChange: this.books.lastChange });
    // The records are saved by now; a cell that stays behind is still sealed, and is reused later.
    await this.pool.erase(records.flatMap(({ id }) => before.photos.get(id) ?? [])).catch(() => {});
  }

  /** An image can be taken only after the commit in memory, so a failed write is undone by loading the last saved one. */
  private async applyAndRewrite(changes: readonly Change[]) {
    await this.books.apply(changes);
    try {
      await this.saveImage(await this.books.serialize());
    } catch (error) {
      const unsaved = this.books;
      try {
        this.books = await loadBooks(this.device.sql, this.sealed);
        await unsaved.close();
      } catch {
        void this.lock();
      }
      throw error;
    }
  }

  private saveImage = (image: Uint8Array) => this.sealed.rewrite(image).finally(() => image.fill(0));

  /** Only a finished save passes the books' state: during one, the catalog may yet be rolled back. */
  private announce(saved?: Pick<VaultState, 'catalog' | 'lastChange'>) {
    if (this.signal.aborted) return;
    this.state.setState({ ...saved, today: this.today() });
  }
}
