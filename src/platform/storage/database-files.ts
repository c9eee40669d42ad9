import { Directory, File } from 'expo-file-system';
import { defaultDatabaseDirectory } from 'expo-sqlite';

// expo-sqlite gives a bare path, and expo-file-system takes a URI.
const folder = () => new Directory(`file://${encodeURI(defaultDatabaseDirectory)}`);
const fileNamed = (name: string) => new File(folder(), name);

export const listDatabases = async () => (folder().exists ? folder().list() : []).map(({ name }) => name);

export async function discardDatabase(name: string, keepAs?: string) {
  for (const suffix of ['-wal', '']) {
    const file = fileNamed(name + suffix);
    if (!file.exists) continue;
    if (keepAs) await file.move(fileNamed(keepAs + suffix));
    else file.delete();
  }
}
