import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

import { readable, removeFile } from './file-pieces';
import type { PickedFile } from './file.types';

/** Null if the owner cancels. What is read, and released, is the picker's copy in the cache. */
export async function pickFile(): Promise<PickedFile | null> {
  const asset = (await getDocumentAsync({ copyToCacheDirectory: true })).assets?.[0];
  if (!asset) return null;
  const copy = new File(asset.uri);
  return { ...readable(copy), release: () => removeFile(copy) };
}
