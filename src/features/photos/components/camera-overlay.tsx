import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/controls/button';
import { Notice } from '@/components/feedback/notice';
import { Text } from '@/components/text/text';
import { radius } from '@/constants/theme';
import { useAction } from '@/hooks/use-action';
import { usePalette } from '@/hooks/use-palette';
import { Refusal } from '@/ledger/refusal';
import { Viewfinder } from '@/platform/camera/camera';
import type { Shutter } from '@/platform/camera/camera-shared';
import { discardPicture } from '@/platform/camera/pictures';

import { useCameraAccess } from '../use-camera-access';
import { CameraError } from './camera-error';
import { FullOverlay } from './full-overlay';

type Props<Result> = {
  title: string;
  advice: string;
  /** Takes what it needs from the picture, which is deleted as soon as it ends. */
  develop: (uri: string, closed: AbortSignal) => Promise<Result>;
  /** Never called once the camera has been closed or the vault locked. */
  onTaken: (result: Result) => void;
  onClose: () => void;
};

/** The in-app camera. Mount it while it is wanted. */
export function CameraOverlay<Result>({ title, advice, develop, onTaken, onClose }: Props<Result>) {
  const { raised } = usePalette();
  const { access, retry, fail } = useCameraAccess();
  const [ready, setReady] = useState(false);
  const shutter = useRef<Shutter>(null);
  const underWay = useRef<AbortController>(null);
  useEffect(() => () => underWay.current?.abort(), []);

  const shot = useAction(async () => {
    if (!shutter.current) return;
    underWay.current = new AbortController();
    const { signal } = underWay.current;
    const result = await shutter.current
      .takePicture()
      .then((uri) => develop(uri, signal).finally(() => discardPicture(uri)))
      .catch(() => Promise.reject(new Refusal('That picture could not be used. Take it again.')));
    if (signal.aborted) return;
    onTaken(result);
    onClose();
  });

  if (access === 'denied' || access === 'broken') {
    return (
      <FullOverlay title={title} onLeave={onClose}>
        <CameraError denied={access === 'denied'} onRetry={retry} />
      </FullOverlay>
    );
  }
  return (
    <FullOverlay
      title={title}
      onLeave={onClose}
      footer={
        <>
          {shot.failure ? <Notice kind="error" message={shot.failure} /> : null}
          <Button
            pill
            icon="camera"
            label={shot.busy ? 'One moment…' : 'Take photo'}
            busy={shot.busy}
            disabled={!ready}
            onPress={shot.run}
          />
        </>
      }
    >
      <View style={[styles.frame, { backgroundColor: raised }]}>
        {access === 'allowed' && <Viewfinder ref={shutter} onReady={() => setReady(true)} onFail={fail} />}
      </View>
      <Text variant="caption" tone="soft" centered>
        {advice}
      </Text>
    </FullOverlay>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, minHeight: 200, borderRadius: radius.hero, overflow: 'hidden' },
});
