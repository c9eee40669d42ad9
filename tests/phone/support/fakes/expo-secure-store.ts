import { phone } from '../phone';

export const WHEN_UNLOCKED_THIS_DEVICE_ONLY = 6;

export const getItemAsync = (key) => phone.disk.keychain.get(key);
export const deleteItemAsync = (key) => phone.disk.keychain.remove(key);

export async function setItemAsync(key, value, options) {
  if (value.length > 2048) throw new Error('Some keychains refuse a value over 2 KB.');
  if (options?.keychainAccessible !== WHEN_UNLOCKED_THIS_DEVICE_ONLY)
    throw new Error('This item could leave the device.');
  await phone.disk.keychain.set(key, value);
}
