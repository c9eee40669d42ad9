import { Directory, File, Paths } from 'expo-file-system';
import { type Ref, useEffect, useImperativeHandle } from 'react';
import { View } from 'react-native';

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

type Props = { ref: Ref<{ takePictureAsync(): Promise<Picture> }>; onCameraReady(): void };

export function CameraView({ ref, onCameraReady }: Props) {
  useImperativeHandle(ref, () => ({
    takePictureAsync: () => lens.exposure.then(() => writeToCache('Camera', lens.scene)),
  }));
  useEffect(() => onCameraReady(), [onCameraReady]);
  return <View />;
}
