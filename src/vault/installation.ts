import { Refusal } from '@/ledger/refusal';
import { type Device, KEY_BYTES } from '@/platform/device.types';

import { DamagedStore, isDiskFull } from './errors';
import { BLOCK_FILE, type Slot, SLOTS } from './format';
import type { CodeSlots } from './keys/code-slots';
import { deriveRestoreKeys, masterKeyOf } from './keys/keys';
import { putUnusedWrap, putWrap, type VaultKey, wrapsReadable } from './keys/recovery-wraps';
import type { StagedVault } from './staged-vault';
import { isSpool } from './storage/photo-spool';
import { megabytesNeeded } from './storage/space';
import { closeFiles, discardFiles, openFiles, type VaultFiles } from './storage/vault-files';

/** Release 1.0 kept this in the clear, where it would contradict a decoy's history. */
const SETUP_TIME = 'installedAt';

export type NewVault = {
  entropy: Uint8Array;
  code: string;
  /** True if the Codes page is to ask for the unlock code; false erases the words, and it asks for them. */
  keepWords: boolean;
  staged: StagedVault;
};

/** This device's files and slots as a whole: finding them at launch, and making them at setup. */
export class Installation {
  private opening: Promise<VaultFiles> | null = null;

  constructor(
    private readonly device: Device,
    private readonly slots: CodeSlots,
  ) {}

  /** Tells `found` as soon as it can, so that the pad does not wait for SQLite to start. It may still throw afterwards. */
  async open(found: (phase: 'first-run' | 'needs-words' | 'locked') => void) {
    await this.close();
    const names = await this.device.sql.list();
    for (const name of names.filter(isSpool)) await this.device.sql.discard(name);
    if (!names.includes(BLOCK_FILE.name)) return found('first-run');

    const lookForSlots = async () => {
      const exist = await this.slots.exist();
      if (exist) found('locked');
      return exist;
    };
    const [opening, looking] = [(this.opening = openFiles(this.device)), lookForSlots()];
    await Promise.allSettled([opening, looking]);
    const [{ blocks, photos }, hasSlots] = await Promise.all([opening, looking]);
    if (!hasSlots) return found(blocks.count === 0 ? 'first-run' : 'needs-words');
    // Setup erases the slots first and writes them last, so with slots an empty file has been emptied since.
    if (blocks.count === 0) throw new DamagedStore();
    // A full disk must not keep the owner from reading.
    await Promise.allSettled([blocks.touch(), photos.touch(), this.device.storage.remove(SETUP_TIME)]);
  }

  files = () => this.opening ?? Promise.reject<VaultFiles>(new DamagedStore());

  hasWraps = () =>
    this.files().then(
      ({ blocks }) => wrapsReadable(blocks),
      () => false,
    );

  /** Makes new files that hold the real vault, and runs `finish`. If either fails, they are removed again. */
  async create<T>(fresh: NewVault, { keepOld }: { keepOld: boolean }, finish: (key: VaultKey) => Promise<T>) {
    await this.clear({ keep: keepOld });
    try {
      return await finish(await this.fill(await (this.opening = openFiles(this.device)), fresh));
    } catch (error) {
      await this.clear({ keep: false });
      if (!isDiskFull(error)) throw error;
      const needed = await megabytesNeeded(fresh.staged.books);
      throw new Refusal(
        `This needs about ${needed}\u00a0MB of free space, and the device has less. Nothing was kept. Free some and try again.`,
      );
    }
  }

  async close() {
    const files = await this.files().catch(() => null);
    this.opening = null;
    if (files) await closeFiles(files);
  }

  private async clear(options: { keep: boolean }) {
    // The iOS keychain outlives an uninstall.
    await this.slots.erase();
    await this.close();
    await discardFiles(this.device, options);
  }

  /** The slot is chosen by chance. The files come first and the code last. */
  private async fill(files: VaultFiles, { entropy, code, keepWords, staged }: NewVault) {
    const { crypto } = this.device;
    const key: VaultKey = { slot: ((crypto.random(1)[0] as number) % 2) as Slot, dataKey: staged.dataKey };
    const master = await masterKeyOf(crypto, entropy);
    try {
      const header = {
        entropy: keepWords ? entropy : null,
        otherKey: crypto.random(KEY_BYTES),
        ...(await deriveRestoreKeys(crypto, master, 'real')),
      };
      await staged.install(files, key.slot, header, async (writer) => {
        // Both rows exist before the real one is written, so their order in the file does not tell which it is.
        for (const slot of SLOTS) await putUnusedWrap(crypto, writer, slot);
        await putWrap(crypto, writer, master, 'real', key);
      });
    } finally {
      master.fill(0);
    }
    await this.slots.set(key, code);
    return key;
  }
}
