import { readdirSync, statSync } from 'node:fs';
import { join } from 'node:path';

import { npm, root } from './shell.mjs';

const changedAt = (path) => statSync(join(root, path), { throwIfNoEntry: false })?.mtimeMs ?? 0;

// npm writes this file once every package is in place, so an interrupted or outdated install is made again.
const installedAt = changedAt('node_modules/.package-lock.json');
const inputs = ['package-lock.json', ...readdirSync(join(root, 'patches')).map((name) => `patches/${name}`)];
if (inputs.some((path) => changedAt(path) > installedAt)) npm(['ci', '--include=dev']);
