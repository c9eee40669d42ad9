import { phone } from '../phone';

export const WHEN_UNLOCKED_THIS_DEVICE_ONLY = 6;

/** Items that Android's Keystore fails to decrypt. As in SecureStoreModule.kt, they stay until replaced or deleted. */
export const undecryptable = new Set();

export async function getItemAsync(key) {
  const value = await phone.disk.keychain.get(key);
  if (value !== null && undecryptable.has(key))
    throw Object.assign(new Error(`Could not decrypt the value for key '${key}'`), { code: 'ERR_DECRYPT' });
  return value;
}

export async function deleteItemAsync(key) {
  await phone.disk.keychain.remove(key);
  undecryptable.delete(key);
}

export async function setItemAsync(key, value, options) {
  if (value.length > 2048) throw new Error('Some keychains refuse a value over 2 KB.');
  if (options?.keychainAccessible !== WHEN_UNLOCKED_THIS_DEVICE_ONLY)
    throw new Error('This item could leave the device.');
  await phone.disk.keychain.set(key, value);
  undecryptable.delete(key);
}
