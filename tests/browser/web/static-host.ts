import { once } from 'node:events';
import { existsSync, readFileSync } from 'node:fs';
import { createServer } from 'node:http';
import { extname, join } from 'node:path';

import { test as base } from '@playwright/test';

const BUILD = join(__dirname, '../../../dist/web');
const FOLDER = '/some/folder/';
const TYPES = { '.html': 'text/html', '.js': 'text/javascript', '.svg': 'image/svg+xml' };

/** With `host`: the build under a sub-path, with no header but a type. `host.edits` changes files by name. */
export const test = base.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads what a fixture needs from this pattern.
  async host({}, run) {
    const edits = {};
    const server = createServer(({ url }, response) => {
      const name = url.slice(FOLDER.length).split('?')[0] || 'index.html';
      const file = join(BUILD, decodeURI(name));
      if (!url.startsWith(FOLDER) || !existsSync(file)) return response.writeHead(404).end();
      response.writeHead(200, { 'content-type': TYPES[extname(name)] ?? 'application/octet-stream' });
      response.end(edits[name]?.(readFileSync(file, 'utf8')) ?? readFileSync(file));
    });
    await once(server.listen(0, '127.0.0.1'), 'listening');
    const stop = () => server.close().closeAllConnections();
    await run({ url: `http://127.0.0.1:${server.address().port}${FOLDER}`, edits, stop });
    stop();
  },
  baseURL: ({ host }, run) => run(host.url),
});
