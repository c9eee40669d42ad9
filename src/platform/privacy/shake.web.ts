const STANDARD_GRAVITY = 9.80665;

export function watchAcceleration(onSample: (g: number, atMs: number) => void): () => void {
  const listen = ({ accelerationIncludingGravity: force, timeStamp }: DeviceMotionEvent) => {
    if (force) onSample(Math.hypot(force.x ?? 0, force.y ?? 0, force.z ?? 0) / STANDARD_GRAVITY, timeStamp);
  };
  window.addEventListener('devicemotion', listen);
  return () => window.removeEventListener('devicemotion', listen);
}
