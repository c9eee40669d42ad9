import pLimit from 'p-limit';

import { Refusal } from '@/ledger/refusal';
import { type Device, KEY_BYTES } from '@/platform/device.types';

import { VaultLocked } from './errors';
import { otherSlot } from './format';
import { CodeSlots } from './keys/code-slots';
import { masterKeyOf, type Role, deriveRestoreKeys } from './keys/keys';
import { openWraps, putUnusedWrap, putWrap, type VaultKey } from './keys/recovery-wraps';
import type { OpenVault } from './open-vault';
import type { StagedVault } from './staged-vault';
import type { VaultFiles } from './storage/vault-files';

/** What the Recovery Code allows: changing either code, and making or removing the decoy. Close it after use. */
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
      const { crypto } = this.device;
      const key = { slot: otherSlot(this.real.slot), dataKey: new Uint8Array(staged.dataKey) };
      const header = {
        entropy: null,
        otherKey: crypto.random(KEY_BYTES),
        ...(await deriveRestoreKeys(crypto, this.master, 'decoy')),
      };
      await vault.setHeader({ otherKey: new Uint8Array(key.dataKey) });
      await staged.install(this.files, key.slot, header, (writer) =>
        putWrap(crypto, writer, this.master, 'decoy', key),
      );
      this.decoy = key;
      await this.slots.set(key, code);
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

  private async currentCode(role: Role) {
    const key = this[role];
    return key ? this.slots.codeOf(key) : null;
  }

  private async assertUnique(role: Role, code: string) {
    if ((await this.currentCode(role === 'real' ? 'decoy' : 'real')) === code) throw new Refusal(SAME_CODE);
  }
}

export const SAME_CODE = 'Your code and the decoy code must differ.';
