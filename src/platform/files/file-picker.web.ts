import { getDocumentAsync } from 'expo-document-picker';

import { readableBlob } from './blob-pieces';
import type { PickedFile } from './file.types';
import { handOver } from './hand-over';

export async function pickFile(): Promise<PickedFile | null> {
  const asset = await handOver(getDocumentAsync({ base64: false }).then(({ assets }) => assets?.[0]));
  if (!asset?.file) return null;
  return { ...readableBlob(asset.file), name: asset.name, release: () => URL.revokeObjectURL(asset.uri) };
}
