import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

import { readable, removeFile } from './file-pieces';
import type { PickedFile } from './file.types';
import { handOver } from './hand-over';

/** Null if the owner cancels. What is read, and released, is the picker's copy in the cache. */
export async function pickFile(): Promise<PickedFile | null> {
  const asset = await handOver(
    getDocumentAsync({ copyToCacheDirectory: true }).then(({ assets }) => assets?.[0]),
  );
  if (!asset) return null;
  const copy = new File(asset.uri);
  return { ...readable(copy), name: asset.name, release: () => removeFile(copy) };
}
