const THRESHOLD_G = 2.5;
const WINDOW_MS = 500;

/** Calls `onShake` when the acceleration rises above 2.5 g twice within half a second. One long push counts once. */
export function shakeDetector(onShake: () => void) {
  let above = false;
  let lastRise = -Infinity;
  return (g: number, atMs: number) => {
    const rose = g > THRESHOLD_G && !above;
    above = g > THRESHOLD_G;
    if (!rose) return;
    if (atMs - lastRise <= WINDOW_MS) onShake();
    lastRise = atMs;
  };
}
