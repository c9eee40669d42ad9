type Sample = { x: number; y: number; z: number; timestamp: number };

const listeners = new Set<(sample: Sample) => void>();

export const Accelerometer = {
  setUpdateInterval: jest.fn(),
  addListener(listener: (sample: Sample) => void) {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  },
};

/** Plays one reading of `g`, stamped in seconds as the real sensor does. */
export function accelerate(g: number, atMs: number): void {
  for (const listener of [...listeners]) listener({ x: 0.6 * g, y: 0.8 * g, z: 0, timestamp: atMs / 1000 });
}
