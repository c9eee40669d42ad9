import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';

import './build-server.mjs';
import { applyPatches, filesUnder, root } from './shell.mjs';

process.chdir(root);

const WEB = 'dist/web';
const STAMP = 'dist/web.json';
const SOURCES = [
  'src',
  'assets',
  'public',
  'patches',
  'scripts/web',
  'server/web.routes.ts',
  'app.config.ts',
  'babel.config.js',
  'metro.config.js',
  'tsconfig.json',
  'package-lock.json',
];

function digest(paths, text = '') {
  const hash = createHash('sha256').update(text);
  for (const file of paths.filter(existsSync).flatMap(filesUnder).sort()) {
    hash.update(`\0${file}\0`).update(readFileSync(file));
  }
  return hash.digest('hex');
}

async function buildWeb() {
  const variables = Object.entries(process.env).filter(([name]) => name.startsWith('EXPO_PUBLIC_'));
  const envFiles = readdirSync('.').filter((name) => name.startsWith('.env'));
  const now = { source: digest(SOURCES), settings: digest(envFiles, JSON.stringify(variables.sort())) };
  const last = existsSync(STAMP) ? JSON.parse(readFileSync(STAMP, 'utf8')) : { settings: digest([], '[]') };
  if (existsSync(WEB) && last.source === now.source && last.settings === now.settings) return;

  rmSync(STAMP, { force: true });
  // An install with --ignore-scripts skips them, and unpatched, the browser's SQLite corrupts data.
  applyPatches();
  // Metro inlines settings into files that it then caches by their source alone.
  const clear = last.settings === now.settings ? [] : ['--clear'];
  const { exportWeb } = await import('../web/export.mjs');
  await exportWeb(WEB, clear);
  writeFileSync(STAMP, JSON.stringify(now));
}

await buildWeb();
