import { useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react';

import type { ViewfinderProps } from './camera-shared';

// expo-camera's browser build films at 640 by 480, too coarse for a receipt's print.
const REAR_CAMERA = { video: { facingMode: 'environment', width: { ideal: 2560 }, height: { ideal: 1920 } } };

const stop = (stream: MediaStream) => stream.getTracks().forEach((track) => track.stop());

export async function askForCamera(): Promise<boolean> {
  try {
    stop(await navigator.mediaDevices.getUserMedia(REAR_CAMERA));
    return true;
  } catch (error) {
    if (error instanceof DOMException && error.name === 'NotAllowedError') return false;
    throw error;
  }
}

export const cameraAllowed = async (): Promise<boolean> =>
  (await navigator.permissions.query({ name: 'camera' })).state === 'granted';

export const openCameraSettings = async (): Promise<string | null> =>
  'A page cannot open the browser’s settings. Select the icon beside the address, and allow the camera.';

export function Viewfinder({ ref, onReady, onFail }: ViewfinderProps) {
  const video = useRef<HTMLVideoElement>(null);
  const fail = useEffectEvent(onFail);

  useEffect(() => {
    const opening = navigator.mediaDevices.getUserMedia(REAR_CAMERA);
    opening.then(
      (stream) => {
        if (video.current) video.current.srcObject = stream;
      },
      () => fail(),
    );
    // Also stops a camera that finishes opening after a lock.
    return () => void opening.then(stop, () => {});
  }, []);

  useImperativeHandle(ref, () => ({
    async takePicture() {
      if (!video.current) throw new Error('The camera has closed.');
      const canvas = new OffscreenCanvas(video.current.videoWidth, video.current.videoHeight);
      canvas.getContext('2d')?.drawImage(video.current, 0, 0);
      return URL.createObjectURL(await canvas.convertToBlob({ type: 'image/jpeg', quality: 0.95 }));
    },
  }));

  return <video ref={video} autoPlay muted playsInline aria-hidden onPlaying={onReady} style={fill} />;
}

const fill = { position: 'absolute', width: '100%', height: '100%', objectFit: 'contain' } as const;
