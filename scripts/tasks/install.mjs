import { existsSync } from 'node:fs';
import { join } from 'node:path';

import { npm, root } from './shell.mjs';

// npm writes this file once every package is in place, so an interrupted install is tried again.
if (!existsSync(join(root, 'node_modules/.package-lock.json'))) npm(['ci', '--include=dev']);
