import { mkdirSync, readFileSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';

import { expo, importTypeScript } from '../tasks/shell.mjs';
import { precompress } from './compress.mjs';
import { writeFonts } from './fonts.mjs';
import { writeManifests } from './manifests.mjs';
import { copyOcrAssets } from './ocr-assets.mjs';
import { writeServiceWorker } from './service-worker.mjs';

/** A worker reads a relative address from its own folder, not the page's. */
function moveSqliteToItsWorker(webRoot) {
  const assets = 'assets/node_modules/expo-sqlite';
  const target = join(webRoot, '_expo/static/js/web', assets);
  mkdirSync(dirname(target), { recursive: true });
  renameSync(join(webRoot, assets), target);
}

/** For hosts that send no such header. The page of `npm run dev` could not run under it. */
function embedPolicy(webRoot) {
  const { PAGE_POLICY } = importTypeScript('server/web.routes.ts');
  const page = join(webRoot, 'index.html');
  const tag = `<meta http-equiv="Content-Security-Policy" content="${PAGE_POLICY}" />`;
  writeFileSync(page, readFileSync(page, 'utf8').replace('<title>', `${tag}<title>`));
}

/** Builds the browser app with relative addresses, so that the folder runs from any path of any host. */
export async function exportWeb(webRoot, flags) {
  expo(['export', '--platform', 'web', '--output-dir', webRoot, ...flags], { WEB_BASE_URL: '.' });
  rmSync(join(webRoot, 'metadata.json'));
  moveSqliteToItsWorker(webRoot);
  embedPolicy(webRoot);
  copyOcrAssets(webRoot);
  writeManifests(webRoot);
  await writeFonts(webRoot);
  await writeServiceWorker(webRoot);
  await precompress(webRoot);
}
