import { deleteDatabaseAsync } from 'expo-sqlite';

import { StorageInUse } from '../device.types';

// expo-sqlite keeps each database in a randomly named file of this folder, behind a header that starts with its path.
const POOL_FOLDER = 'expo-sqlite';
const HEADER_BYTES = 4096;
const RELOAD_GRACE_MS = 1500;

let claimed = false;

/** Held until the page closes: two tabs writing one file would each lose the other's saves. */
const claimStorage = () =>
  new Promise<void>((resolve, reject) => {
    navigator.locks
      .request('storage', { signal: AbortSignal.timeout(RELOAD_GRACE_MS) }, () => {
        claimed = true;
        void navigator.storage.persist();
        resolve();
        return new Promise(() => {});
      })
      .catch(() => reject(new StorageInUse()));
  });

async function find(name: string) {
  if (!claimed) await claimStorage();
  const root = await navigator.storage.getDirectory();
  for await (const handle of (await root.getDirectoryHandle(POOL_FOLDER, { create: true })).values()) {
    if (handle.kind !== 'file') continue;
    const file = await handle.getFile();
    if ((await file.slice(0, HEADER_BYTES).text()).startsWith(`/${name}\0`)) return file.slice(HEADER_BYTES);
  }
  return null;
}

export const databaseExists = async (name: string) => (await find(name)) !== null;

export async function discardDatabase(name: string, keepAs?: string) {
  for (const suffix of ['-wal', '']) {
    const content = await find(name + suffix);
    if (!content) continue;
    if (keepAs) {
      const root = await navigator.storage.getDirectory();
      const copy = await root.getFileHandle(keepAs + suffix, { create: true });
      await content.stream().pipeTo(await copy.createWritable());
    }
    await deleteDatabaseAsync(name + suffix);
  }
}
