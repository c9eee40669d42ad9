import { File } from 'expo-file-system';

import { PICTURE, SIDEWAYS, writeToCache } from './expo-camera';

type Size = { width: number; height: number };
type Pixels = Size & { scene: string };

export const SaveFormat = { JPEG: 'jpeg' };

/** A scene that the decoder refuses. */
export const UNREADABLE = 'unreadable';

// A busy picture: the first sizes tried do not fit a cell.
const BYTES_PER_PIXEL = 0.3;

async function decode(source: string | Pixels): Promise<Pixels> {
  if (typeof source !== 'string') return source;
  const scene = (await new File(source).text()).replace(SIDEWAYS, '');
  if (scene === UNREADABLE) throw new Error('Could not decode the image');
  return { scene, ...PICTURE };
}

const context = (source: string | Pixels, size?: Size) => ({
  resize: (wanted: Size) => context(source, wanted),
  release() {},
  async renderAsync() {
    const { scene, width, height } = { ...(await decode(source)), ...size };
    const saveAsync = async ({ compress }: { compress: number }) =>
      writeToCache('ImageManipulator', scene.padEnd(width * height * compress * BYTES_PER_PIXEL));
    return { scene, width, height, saveAsync, release() {} };
  },
});

export const ImageManipulator = { manipulate: context };
