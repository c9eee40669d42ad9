import { buildSync } from 'esbuild';

import { root } from './shell.mjs';

buildSync({
  absWorkingDir: root,
  entryPoints: ['server/main.ts'],
  outfile: 'dist/server.cjs',
  bundle: true,
  platform: 'node',
  packages: 'external',
});
