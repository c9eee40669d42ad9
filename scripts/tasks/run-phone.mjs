import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { expo, root } from './shell.mjs';

const [platform, ...options] = process.argv.slice(2);

// Prebuild copies expo, react and react-native into `dependencies`, which holds only what the packed
// server needs. Autolinking reads `devDependencies` just as well, so its edit is undone.
const path = join(root, 'package.json');
const manifest = readFileSync(path);
try {
  expo(['prebuild', '--no-install', '--platform', platform]);
} finally {
  writeFileSync(path, manifest);
}

expo([`run:${platform}`, ...options]);
