import { encodeWithin } from './pictures-fit';

export const discardPicture = (uri: string): void => URL.revokeObjectURL(uri);

export async function shrinkPicture(uri: string, byteLimit: number): Promise<Uint8Array> {
  const original = new Image();
  original.src = uri;
  await original.decode();

  return encodeWithin(byteLimit, original, async ({ width, height }, quality) => {
    const canvas = new OffscreenCanvas(width, height);
    const pen = canvas.getContext('2d');
    if (!pen) throw new Error('The browser cannot draw.');
    pen.imageSmoothingQuality = 'high';
    pen.drawImage(original, 0, 0, width, height);
    const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality });
    return new Uint8Array(await jpeg.arrayBuffer());
  });
}
