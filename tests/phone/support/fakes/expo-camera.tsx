import { Directory, File, Paths } from 'expo-file-system';
import { type Ref, useEffect, useImperativeHandle } from 'react';
import { Platform, View } from 'react-native';

type Picture = { uri: string };

/** What the owner answers, and what stands before the lens. A picture's file holds its scene as text. */
export const lens = { allowed: true, scene: 'a shelf', exposure: Promise.resolve() };

const permission = async () => ({ granted: lens.allowed });
export const Camera = { requestCameraPermissionsAsync: permission, getCameraPermissionsAsync: permission };

let taken = 0;

/** Like the real modules, writes in the clear into a cache folder of its own. */
export function writeToCache(folder: string, content: string): Picture {
  const directory = new Directory(Paths.cache, folder);
  directory.create({ idempotent: true });
  const file = new File(directory, `${++taken}.jpg`);
  file.write(content);
  return { uri: file.uri };
}

export const PICTURE = { width: 6000, height: 8000 };

/** Opens a file whose pixels lie as the sensor does, which is how an iPhone stores them. */
export const SIDEWAYS = '<sideways>';

export const photograph = (scene: string): Picture =>
  writeToCache('Camera', Platform.OS === 'ios' ? SIDEWAYS + scene : scene);

/** Where a picture's text lies among its pixels: a row for each line, a box for each part between tabs. */
export async function printIn(uri: string) {
  const stored = (await new File(uri).text()).trimEnd();
  const rows = stored.replace(SIDEWAYS, '').split('\n');
  return rows.flatMap((row, down) =>
    row
      .split('\t')
      .map((text, across) =>
        stored.startsWith(SIDEWAYS)
          ? { text, x: down * 40, y: PICTURE.width - 300 - across * 400, width: 30, height: 300 }
          : { text, x: across * 400, y: down * 40, width: 300, height: 30 },
      ),
  );
}

type Props = { ref: Ref<{ takePictureAsync(): Promise<Picture> }>; onCameraReady(): void };

export function CameraView({ ref, onCameraReady }: Props) {
  useImperativeHandle(ref, () => ({
    takePictureAsync: () => lens.exposure.then(() => photograph(lens.scene)),
  }));
  useEffect(() => onCameraReady(), [onCameraReady]);
  return <View />;
}
