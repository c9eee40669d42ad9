import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';

import { createServer } from '../../../server/app';
import { readSettings } from '../../../server/settings';
import { openStore } from '../../../server/storage/store';
import { webRoutes } from '../../../server/web.routes';
import { emptyDatabase } from '../../support/sync-server';

test('serves the single-page app beside the sync API, and nothing outside its folder', async () => {
  const { env, drop } = await emptyDatabase('sqlite');
  const root = join(env.DATA_DIR, 'web');
  mkdirSync(join(root, 'assets'), { recursive: true });
  writeFileSync(join(root, 'index.html'), 'the page');
  writeFileSync(join(root, 'assets/font.0a1b.ttf'), 'the font');
  writeFileSync(join(root, 'app.js'), 'plain');
  writeFileSync(join(root, 'app.js.gz'), gzipSync('compressed'));
  const settings = readSettings(env);
  const app = createServer(await openStore(settings), settings).register(webRoutes, { root });
  const origin = await app.listen({ host: '127.0.0.1', port: 0 });
  async function get(path: string, accept = 'text/html') {
    const response = await fetch(origin + path, { headers: { accept } });
    return {
      url: response.url,
      status: response.status,
      headers: Object.fromEntries(response.headers),
      body: await response.text(),
    };
  }

  try {
    for (const route of ['/', '/wallet/12', '/sync']) {
      const { url, status, body, headers } = await get(route);
      expect([url, status, body]).toEqual([`${origin}/`, 200, 'the page']);
      expect(headers).toMatchObject({ 'cache-control': 'no-cache', 'referrer-policy': 'no-referrer' });
      expect(headers['content-security-policy']).toContain("script-src 'self' 'wasm-unsafe-eval';");
      expect(headers).not.toHaveProperty('access-control-allow-origin');
    }
    expect((await get('/assets/font.0a1b.ttf')).headers['cache-control']).toContain('immutable');
    expect(await get('/app.js')).toMatchObject({ body: 'compressed', headers: { vary: 'accept-encoding' } });

    for (const missing of ['/assets/gone.ttf', '/ocr/gone.js']) {
      const { status, headers } = await get(missing, '*/*');
      expect([status, headers['cache-control']]).toEqual([404, 'no-cache']);
    }
    expect((await get('/..%2fsync.sqlite', '*/*')).body).not.toContain('SQLite');
    expect((await get('/sync/pull?since=0')).status).toBe(401);
  } finally {
    await app.close();
    await drop();
  }
});
