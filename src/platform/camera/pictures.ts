import { File } from 'expo-file-system';
import { ImageManipulator, type ImageRef, type ImageResult, SaveFormat } from 'expo-image-manipulator';

import { removeFile } from '../files/file-pieces';
import { encodeWithin, type Size } from './pictures-fit';

export const discardPicture = (uri: string) => removeFile(new File(uri));

/** Lends decoded pixels, and frees them at once instead of leaving them to the garbage collector. */
async function withPixels<Result>(
  source: string | ImageRef,
  size: Size | null,
  work: (image: ImageRef) => Promise<Result>,
): Promise<Result> {
  const context = ImageManipulator.manipulate(source);
  const image = await (size ? context.resize(size) : context).renderAsync().finally(() => context.release());
  return work(image).finally(() => image.release());
}

async function jpegOf(image: ImageRef, quality: number): Promise<Uint8Array> {
  const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: quality });
  return new File(uri).bytes().finally(() => discardPicture(uri));
}

/** An upright JPEG of at most `byteLimit` bytes, without the camera's metadata. */
export const shrinkPicture = (uri: string, byteLimit: number): Promise<Uint8Array> =>
  withPixels(uri, null, (original) =>
    encodeWithin(byteLimit, original, (size, quality) =>
      withPixels(original, size, (smaller) => jpegOf(smaller, quality)),
    ),
  );

/** Lends a copy whose pixels are upright. An iPhone stores them sideways, with a note of how to turn them. */
export async function withUprightCopy<Result>(
  uri: string,
  work: (copy: ImageResult) => Promise<Result>,
): Promise<Result> {
  const copy = await withPixels(uri, null, (image) =>
    image.saveAsync({ format: SaveFormat.JPEG, compress: 0.9 }),
  );
  return work(copy).finally(() => discardPicture(copy.uri));
}
