import { useState } from 'react';

import { Button } from '@/components/controls/button';
import { Explainer } from '@/components/feedback/explainer';
import { Notice } from '@/components/feedback/notice';
import { openCameraSettings } from '@/platform/camera/camera';

/** Why there is no picture, and the way out. */
export function CameraError({ denied, onRetry }: { denied: boolean; onRetry: () => void }) {
  const [directions, setDirections] = useState<string | null>(null);
  return denied ? (
    <Explainer
      icon="camera"
      title="The camera is not allowed"
      message="Allow it in the settings to take photos and scan receipts. Pictures stay inside this app and never reach your gallery."
    >
      <Button label="Open settings" onPress={() => void openCameraSettings().then(setDirections)} />
      {directions && <Notice message={directions} action={{ label: 'Try again', onPress: onRetry }} />}
    </Explainer>
  ) : (
    <Explainer
      icon="warning"
      tone="warning"
      title="The camera did not start"
      message="This device may have none, or another app may be using it."
    >
      <Button icon="retry" label="Try again" onPress={onRetry} />
    </Explainer>
  );
}
