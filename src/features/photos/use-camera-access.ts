import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { askForCamera, cameraAllowed } from '@/platform/camera/camera';

export type CameraAccess = 'asking' | 'allowed' | 'denied' | 'broken';

/** Asks for the camera, and notices when the owner comes back from allowing it in the settings. */
export function useCameraAccess() {
  const [access, setAccess] = useState<CameraAccess>('asking');

  useEffect(() => {
    if (access === 'asking')
      askForCamera().then(
        (allowed) => setAccess(allowed ? 'allowed' : 'denied'),
        () => setAccess('broken'),
      );
    if (access !== 'denied') return;
    // Android's question sends the app to the background, so asking again on each return would never end.
    const returns = AppState.addEventListener('change', (status) => {
      if (status === 'active')
        cameraAllowed().then(
          (allowed) => allowed && setAccess('allowed'),
          () => {},
        );
    });
    return () => returns.remove();
  }, [access]);

  return { access, retry: () => setAccess('asking'), fail: () => setAccess('broken') };
}
