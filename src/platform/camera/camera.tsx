import { Camera, CameraView } from 'expo-camera';
import { useImperativeHandle, useRef } from 'react';
import { Linking, StyleSheet } from 'react-native';

import { handOver } from '../files/hand-over';
import type { ViewfinderProps } from './camera-shared';

/** Shows the system's question if it is still open. */
export const askForCamera = async (): Promise<boolean> =>
  (await handOver(Camera.requestCameraPermissionsAsync())).granted;

export const cameraAllowed = async (): Promise<boolean> => (await Camera.getCameraPermissionsAsync()).granted;

/** Resolves to directions for the owner where the settings cannot be opened for them. */
export const openCameraSettings = (): Promise<string | null> =>
  Linking.openSettings().then(
    () => null,
    () => 'Open the Settings app, find this app, and allow the camera.',
  );

export function Viewfinder({ ref, onReady, onFail }: ViewfinderProps) {
  const camera = useRef<CameraView>(null);

  useImperativeHandle(ref, () => ({
    async takePicture() {
      const picture = await camera.current?.takePictureAsync({
        exif: false,
        shutterSound: false,
        quality: 0.9,
      });
      if (!picture) throw new Error('The camera has closed.');
      return picture.uri;
    },
  }));

  return (
    <CameraView
      ref={camera}
      facing="back"
      mute
      onCameraReady={onReady}
      onMountError={onFail}
      style={StyleSheet.absoluteFill}
    />
  );
}
