// The Expo CLI, offline and without telemetry, on any shell.
import { join } from 'node:path';

import { writeFonts } from '../web/fonts.mjs';
import { expo, root } from './shell.mjs';

// The development server has no build step, and serves this folder as it is.
if (process.argv[2] === 'start') await writeFonts(join(root, 'public'));
expo(process.argv.slice(2));
