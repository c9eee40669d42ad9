import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';

import subsetFont from 'subset-font';

import { importTypeScript } from '../tasks/shell.mjs';

const { resolve } = createRequire(import.meta.url);
const inter = (weight) => `@expo-google-fonts/inter/${weight}/Inter_${weight}.ttf`;
const INTER = { regular: inter('400Regular'), semibold: inter('600SemiBold'), bold: inter('700Bold') };
const SYMBOLS = '@expo-google-fonts/material-symbols/400Regular/MaterialSymbols_400Regular.ttf';
// The features that a browser applies unasked, and the even digits of amounts.
const OPTIONS = {
  targetFormat: 'woff2',
  keepFeatures: ['calt', 'ccmp', 'kern', 'locl', 'mark', 'mkmk', 'tnum'],
};

const span = ([from, to]) => Array.from({ length: to - from + 1 }, (_, at) => from + at);

/** Writes what use-app-fonts.web.ts loads: the icons in use, and each weight of Inter in part and whole. */
export async function writeFonts(webRoot) {
  const { ICONS } = importTypeScript('src/constants/icons.ts');
  const { typeface } = importTypeScript('src/constants/theme.ts');
  const { COMMON_RANGES, ICON_FAMILY } = importTypeScript('src/constants/web-fonts.ts');
  const folder = join(webRoot, 'fonts');
  mkdirSync(folder, { recursive: true });

  async function write(name, source, codePoints) {
    const text = codePoints.map((point) => String.fromCodePoint(point)).join('');
    const font = await subsetFont(readFileSync(resolve(source)), text, OPTIONS);
    writeFileSync(join(folder, `${name}.woff2`), font);
  }

  const icons = Object.values(ICONS).map(([, codePoint]) => codePoint);
  await write(ICON_FAMILY, SYMBOLS, icons);
  for (const [weight, family] of Object.entries(typeface)) {
    await write(family, INTER[weight], COMMON_RANGES.flatMap(span));
    await write(`${family}-whole`, INTER[weight], span([0x20, 0xd7ff]));
  }
}
