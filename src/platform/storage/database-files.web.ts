import { deleteDatabaseAsync } from 'expo-sqlite';

import { StorageInUse } from '../device.types';
import { requestPersistentStorage } from '../system/storage-eviction';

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
        void requestPersistentStorage();
        resolve();
        return new Promise(() => {});
      })
      .catch(() => reject(new StorageInUse()));
  });

async function pooledFiles(root: FileSystemDirectoryHandle) {
  if (!claimed) await claimStorage();
  const found = new Map<string, Blob>();
  async function identify(file: File) {
    const name = /^\/([^\0]+)/.exec(await file.slice(0, HEADER_BYTES).text())?.[1];
    if (name) found.set(name, file.slice(HEADER_BYTES));
  }
  const reads: Promise<void>[] = [];
  for await (const handle of (await root.getDirectoryHandle(POOL_FOLDER, { create: true })).values())
    if (handle.kind === 'file') reads.push(handle.getFile().then(identify));
  await Promise.all(reads);
  return found;
}

/** What is set aside lies outside the pool, which has room for only six files. */
async function filesAside(root: FileSystemDirectoryHandle) {
  const names: string[] = [];
  for await (const { kind, name } of root.values()) if (kind === 'file') names.push(name);
  return names;
}

export async function listDatabases() {
  const root = await navigator.storage.getDirectory();
  const [pooled, aside] = await Promise.all([pooledFiles(root), filesAside(root)]);
  return [...pooled.keys(), ...aside];
}

export async function discardDatabase(name: string, keepAs?: string) {
  const root = await navigator.storage.getDirectory();
  const [pooled, aside] = await Promise.all([pooledFiles(root), filesAside(root)]);
  for (const suffix of ['-wal', '']) {
    if (aside.includes(name + suffix)) await root.removeEntry(name + suffix);
    const content = pooled.get(name + suffix);
    if (!content) continue;
    if (keepAs) {
      const copy = await root.getFileHandle(keepAs + suffix, { create: true });
      await content.stream().pipeTo(await copy.createWritable());
    }
    await deleteDatabaseAsync(name + suffix);
  }
}
