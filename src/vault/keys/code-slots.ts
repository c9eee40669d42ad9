import { base64 } from '@scure/base';
import { z } from 'zod';

import { type Device, KEY_BYTES, SEAL_OVERHEAD } from '@/platform/device.types';

import { CODE_COST, purpose, type Slot, SLOTS } from '../format';
import { subkeyCipher, withCipher } from './keys';
import type { VaultKey } from './recovery-wraps';

export const CODE_LENGTH = 6;
const KEYCHAIN_ITEM = 'slots';
const SALT_BYTES = 16;

const slotSchema = z.object({
  id: z.enum(['A', 'B']),
  salt: z.base64(),
  kdfParams: z.object({
    n: z
      .int()
      .min(2)
      .max(2 ** 20),
    r: z.int().min(1).max(16),
    p: z.int().min(1).max(16),
  }),
  wrappedKey: z.base64(),
  /** The code, sealed under the vault's own key, so that a new code can be compared with the other vault's. */
  codeCopy: z.base64(),
});
const itemSchema = z.tuple([slotSchema, slotSchema]);

type VaultSlot = z.infer<typeof slotSchema>;

const utf8 = new TextEncoder();

/** Both VaultSlots, in one keychain item so that they change together. They never leave the device. */
export class CodeSlots {
  /** Once the owner has agreed to it, an item that cannot be read counts as none, and is replaced. */
  replaceUnreadable = false;

  constructor(private readonly device: Device) {}

  /** An item that cannot be understood counts as none: the words open the vault all the same. */
  private async read() {
    const text = await this.device.keychain.get(KEYCHAIN_ITEM).catch((error: unknown) => {
      if (this.replaceUnreadable) return null;
      throw error;
    });
    try {
      return itemSchema.parse(JSON.parse(text ?? ''));
    } catch {
      return null;
    }
  }

  exist = async () => (await this.read()) !== null;

  erase = () => this.device.keychain.remove(KEYCHAIN_ITEM);

  /** Always derives and tries both slots, so the time taken says nothing of which one opened. */
  async open(code: string): Promise<VaultKey | null> {
    const slots = await this.read();
    if (!slots) throw new Error('The slots are missing.');
    const opened = await Promise.all(
      SLOTS.map(async (slot) => {
        const key = await this.stretch(code, slots[slot]);
        const sealed = base64.decode(slots[slot].wrappedKey);
        const dataKey = await withCipher(this.device.crypto, key, (cipher) =>
          cipher.open(sealed, purpose('slot', slot)),
        );
        key.fill(0);
        return dataKey && { slot, dataKey };
      }),
    );
    return opened[0] ?? opened[1] ?? null;
  }

  /** Null if no code leads to this vault. */
  async codeOf({ slot, dataKey }: VaultKey): Promise<string | null> {
    const slots = await this.read();
    if (!slots) return null;
    const cipher = await subkeyCipher(this.device.crypto, dataKey, 'code-copy');
    const code = await cipher.open(base64.decode(slots[slot].codeCopy), purpose('code-copy', slot));
    cipher.destroy();
    return code && new TextDecoder().decode(code);
  }

  async set({ slot, dataKey }: VaultKey, code: string) {
    const { crypto } = this.device;
    const fresh = this.unused(slot);
    const key = await this.stretch(code, fresh);
    const wrappedKey = await withCipher(crypto, key, (cipher) => cipher.seal(dataKey, purpose('slot', slot)));
    key.fill(0);
    const cipher = await subkeyCipher(crypto, dataKey, 'code-copy');
    const codeCopy = await cipher.seal(utf8.encode(code), purpose('code-copy', slot));
    cipher.destroy();
    await this.put(slot, {
      ...fresh,
      wrappedKey: base64.encode(wrappedKey),
      codeCopy: base64.encode(codeCopy),
    });
  }

  clear = (slot: Slot) => this.put(slot, this.unused(slot));

  private async put(slot: Slot, value: VaultSlot) {
    const slots = (await this.read()) ?? [this.unused(0), this.unused(1)];
    slots[slot] = value;
    await this.device.keychain.set(KEYCHAIN_ITEM, JSON.stringify(slots));
  }

  private stretch = (code: string, { salt, kdfParams }: VaultSlot) =>
    this.device.crypto.scrypt(utf8.encode(code), base64.decode(salt), kdfParams, KEY_BYTES);

  private unused(slot: Slot): VaultSlot {
    const noise = (length: number) => base64.encode(this.device.crypto.random(length));
    return {
      id: slot === 0 ? 'A' : 'B',
      salt: noise(SALT_BYTES),
      kdfParams: CODE_COST,
      wrappedKey: noise(KEY_BYTES + SEAL_OVERHEAD),
      codeCopy: noise(CODE_LENGTH + SEAL_OVERHEAD),
    };
  }
}
