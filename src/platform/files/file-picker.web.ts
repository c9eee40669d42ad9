import { getDocumentAsync } from 'expo-document-picker';

import { readableBlob } from './blob-pieces';
import type { PickedFile } from './file.types';

export async function pickFile(): Promise<PickedFile | null> {
  const asset = (await getDocumentAsync({ base64: false })).assets?.[0];
  return asset?.file ? { ...readableBlob(asset.file), release: () => URL.revokeObjectURL(asset.uri) } : null;
}
