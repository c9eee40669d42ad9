export type Size = { width: number; height: number };

// Small print survives a lower quality better than fewer pixels, so quality gives way first.
const ATTEMPTS = [
  { longSide: 1600, quality: 0.7 },
  { longSide: 1600, quality: 0.45 },
  { longSide: 1280, quality: 0.45 },
  { longSide: 960, quality: 0.4 },
  { longSide: 640, quality: 0.35 },
  { longSide: 400, quality: 0.3 },
];

/** Encodes ever smaller copies until one fits. Encoding from pixels leaves the camera's metadata behind. */
export async function encodeWithin(
  byteLimit: number,
  { width, height }: Size,
  encode: (size: Size, quality: number) => Promise<Uint8Array>,
): Promise<Uint8Array> {
  for (const { longSide, quality } of ATTEMPTS) {
    const scale = Math.min(1, longSide / Math.max(width, height));
    const scaled = (side: number) => Math.max(1, Math.round(side * scale));
    const jpeg = await encode({ width: scaled(width), height: scaled(height) }, quality);
    if (jpeg.length <= byteLimit) return jpeg;
  }
  throw new Error('The picture does not fit.');
}
