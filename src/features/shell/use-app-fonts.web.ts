import { useEffect, useState } from 'react';

import { typeface } from '@/constants/theme';
import { COMMON_RANGES, ICON_FAMILY } from '@/constants/web-fonts';

const COMMON = COMMON_RANGES.map((ends) => `U+${ends.map((end) => end.toString(16)).join('-')}`).join();

/** scripts/web/fonts.mjs makes the files. */
function declare(family: string, file: string, unicodeRange?: string) {
  const face = new FontFace(family, `url(fonts/${file}.woff2)`, { unicodeRange });
  document.fonts.add(face);
  return face;
}

// The face declared last is tried first, so the whole font is read only for a letter that the common part lacks.
const families = Object.values(typeface);
for (const family of families) declare(family, `${family}-whole`, 'U+180-10FFFF');
const needed = [
  ...families.map((family) => declare(family, family, COMMON)),
  declare(ICON_FAMILY, ICON_FAMILY),
];
const loading = Promise.allSettled(needed.map((face) => face.load()));

export function useAppFonts(): boolean {
  const [ready, setReady] = useState(false);
  useEffect(() => void loading.then(() => setReady(true)), []);
  return ready;
}
