import { Accelerometer } from 'expo-sensors';

// The peak of a shake lasts a few tens of milliseconds; the default rate would step over it.
const SAMPLE_INTERVAL_MS = 20;

/** Reports the size of the acceleration in g, gravity included, until the returned function is called. */
export function watchAcceleration(onSample: (g: number, atMs: number) => void): () => void {
  Accelerometer.setUpdateInterval(SAMPLE_INTERVAL_MS);
  // The sensor's own time stays true when a busy thread delivers samples in a burst.
  const subscription = Accelerometer.addListener(({ x, y, z, timestamp }) =>
    onSample(Math.hypot(x, y, z), timestamp * 1000),
  );
  return () => subscription.remove();
}
