import { copyFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { importTypeScript, root } from '../tasks/shell.mjs';

/** One manifest for each disguise, of which public/boot.js links the chosen one. None says what the app is for. */
export function writeManifests(webRoot) {
  const { APP_ICON_NAMES } = importTypeScript('src/platform/privacy/app-icon-names.ts');
  const folder = join(webRoot, 'icons');
  for (const [icon, name] of Object.entries(APP_ICON_NAMES)) {
    const icons = [
      { src: `${icon}.png`, purpose: 'any' },
      { src: `${icon}-adaptive.png`, purpose: 'maskable' },
    ].map((picture) => ({ ...picture, sizes: '1024x1024', type: 'image/png' }));
    for (const { src } of icons) copyFileSync(join(root, 'assets/icons', src), join(folder, src));
    const manifest = { name, short_name: name, start_url: '../', scope: '../', display: 'standalone', icons };
    writeFileSync(join(folder, `${icon}.webmanifest`), JSON.stringify(manifest));
  }
}
