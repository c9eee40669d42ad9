import pLimit from 'p-limit';

import { Refusal } from '@/ledger/refusal';
import { type Device, KEY_BYTES } from '@/platform/device.types';

import { assessDamage, type Damage, loads } from './damage';
import { VaultLocked } from './errors';
import { otherSlot } from './format';
import { CodeSlots } from './keys/code-slots';
import { deriveRestoreKeys, masterKeyOf, type Role, sameKey } from './keys/keys';
import { openWraps, putUnusedWrap, putWrap, type VaultKey } from './keys/recovery-wraps';
import type { OpenVault } from './open-vault';
import type { StagedVault } from './staged-vault';
import type { CellWriter } from './storage/cell-file';
import { cellsOf, erasePictures } from './storage/photo-pool';
import type { VaultFiles } from './storage/vault-files';

/** What the Recovery Code allows: changing either code, making or removing the decoy, and repairs. Close it after use. */
export class OwnerAccess {
  private readonly slots: CodeSlots;
  private readonly exclusive = pLimit(1);
  private closed = false;

  private constructor(
    private readonly device: Device,
    private readonly files: VaultFiles,
    readonly entropy: Uint8Array,
    private readonly master: Uint8Array,
    readonly real: VaultKey,
    public decoy: VaultKey | undefined,
  ) {
    this.slots = new CodeSlots(device);
  }

  /** Null if the words belong to no vault here. */
  static async open(device: Device, files: VaultFiles, entropy: Uint8Array) {
    const master = await masterKeyOf(device.crypto, entropy);
    const { real, decoy } = await openWraps(device.crypto, files.blocks, master);
    if (real) return new OwnerAccess(device, files, new Uint8Array(entropy), master, real, decoy);
    master.fill(0);
    return null;
  }

  restoreKeys = (role: Role) => this.step(() => deriveRestoreKeys(this.device.crypto, this.master, role));

  /** Null if that vault does not exist or has no code on this device. */
  codeOf = (role: Role) => this.step(() => this.currentCode(role));

  setCode = (role: Role, code: string) =>
    this.step(async () => {
      const key = this[role];
      if (!key) throw new Error('There is no such vault.');
      await this.assertUnique(role, code);
      await this.slots.set(key, code);
    });

  /** Files first and the slot last. A crash in between leaves a decoy without a code, which the owner is asked for. */
  addDecoy = (vault: OpenVault, staged: StagedVault, code: string) =>
    this.step(async () => {
      if (this.decoy) throw new Error('There is a decoy already.');
      await this.assertUnique('decoy', code);
      const key = { slot: otherSlot(this.real.slot), dataKey: new Uint8Array(staged.dataKey) };
      await vault.setHeader({ otherKey: new Uint8Array(key.dataKey) });
      await this.install('decoy', key, staged);
      this.decoy = key;
      await this.slots.set(key, code);
    });

  /** False while the keychain throws, as Android's Keystore can after a system update. */
  canReadCodes = () =>
    this.slots.exist().then(
      () => true,
      () => false,
    );

  /** From here on, slots that the keychain will not give up are taken for lost, and setting a code replaces them. */
  giveUpUnreadableCodes() {
    this.slots.replaceUnreadable = true;
  }

  /** Null if that vault is sound, or does not exist. It writes nothing. */
  damageTo = (role: Role) =>
    this.step(async () => {
      const key = this[role];
      if (!key) return null;
      // A damaged page that neither vault uses yet would still fail a later save.
      const blocked = role === 'real' && (await this.files.blocks.hasDamagedPage());
      if (!blocked && (await loads(this.device, this.files, key))) return null;
      return assessDamage(this.device, this.files, key);
    });

  /**
   * Puts `staged` in a damaged vault's place, and leaves the other vault alone. Until the one transaction that does
   * so, all that could be read of it still can, its photos too.
   */
  repair = (role: Role, { remains }: Damage, staged: StagedVault) =>
    this.step(async () => {
      const held = this[role];
      if (!held) throw new Error('There is no such vault.');
      const key = { slot: held.slot, dataKey: new Uint8Array(staged.dataKey) };
      try {
        if (await this.files.blocks.hasDamagedPage()) await this.files.blocks.mend();
        await this.install(role, key, staged, cellsOf(remains?.books.catalog.photos.values() ?? []));
        held.dataKey.set(key.dataKey);
      } finally {
        key.dataKey.fill(0);
      }
      const { photos } = this.files;
      await erasePictures(photos, held.slot, Array(photos.count).keys(), staged.books.catalog);
    });

  /** The slot first and the wrap last, so that a removal cut short can be seen and repeated. */
  removeDecoy = (vault: OpenVault) =>
    this.step(async () => {
      const { crypto } = this.device;
      const { blocks, photos } = this.files;
      const slot = otherSlot(this.real.slot);
      await this.slots.clear(slot);
      await photos.write((writer) => writer.randomise(slot, 0, photos.count));
      await blocks.write(async (writer) => {
        await writer.randomise(slot, 0, blocks.count);
        await putUnusedWrap(crypto, writer, slot);
      });
      this.decoy?.dataKey.fill(0);
      this.decoy = undefined;
      await vault.setHeader({ otherKey: crypto.random(KEY_BYTES) });
    });

  /** Zeroes the keys once the step under way has finished with them. */
  close() {
    this.closed = true;
    return this.exclusive(() => {
      for (const secret of [this.entropy, this.master, this.real.dataKey, this.decoy?.dataKey])
        secret?.fill(0);
    });
  }

  private step<T>(job: () => Promise<T>): Promise<T> {
    return this.exclusive(() => {
      if (this.closed) throw new VaultLocked();
      return job();
    });
  }

  private async install(role: Role, key: VaultKey, staged: StagedVault, spared?: Iterable<number>) {
    const { crypto } = this.device;
    const other = role === 'real' ? this.decoy : this.real;
    // With one key for both, either code would open both.
    if (other && sameKey(other.dataKey, key.dataKey))
      throw new Refusal('That vault is on this device already, under your other code. Choose another.');
    const header = {
      entropy: null,
      otherKey: role === 'real' && other ? other.dataKey : crypto.random(KEY_BYTES),
      ...(await deriveRestoreKeys(crypto, this.master, role)),
    };
    const also = async (writer: CellWriter, used: number) => {
      if (this[role]) await writer.randomise(key.slot, used, this.files.blocks.count - used);
      await putWrap(crypto, writer, this.master, role, key);
    };
    await staged.install(this.files, key.slot, header, also, spared);
  }

  private async currentCode(role: Role) {
    const key = this[role];
    return key ? this.slots.codeOf(key) : null;
  }

  private async assertUnique(role: Role, code: string) {
    if ((await this.currentCode(role === 'real' ? 'decoy' : 'real')) === code) throw new Refusal(SAME_CODE);
  }
}

export const SAME_CODE = 'Your code and the decoy code must differ.';
