// Installs the package outside the checkout, from a tarball and from a git URL (so the last commit),
// and checks that `npx private-finance-tracker` serves the app and syncs.
import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { randomBytes, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { existsSync, mkdirSync, mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { createInterface } from 'node:readline';
import { pathToFileURL } from 'node:url';

import { npm, root } from './shell.mjs';

const NAME = 'private-finance-tracker';

async function read(url, init) {
  const response = await fetch(url, init);
  assert.equal(response.status, 200, url);
  return response.text();
}

async function checkApp(origin) {
  assert.match(await read(origin), /<script src="[^"]*entry/);
  const files = [...(await read(`${origin}/sw.js`)).matchAll(/\burl:"([^"]+)"/g)].map(([, path]) => path);
  // SQLite lies under a folder named node_modules, which packing could drop.
  assert.match(files.join(), /node_modules[^,]+\.wasm/);
  for (const path of files) await read(`${origin}/${path}`);
}

async function checkSync(origin) {
  const headers = {
    authorization: `Bearer ${randomBytes(32).toString('hex')}`,
    'content-type': 'application/json',
  };
  const records = [
    { id: randomUUID(), updatedAt: 1, deleted: false, blob: randomBytes(32).toString('base64') },
  ];
  await read(`${origin}/sync/push`, { method: 'POST', headers, body: JSON.stringify({ records }) });
  assert.deepEqual(JSON.parse(await read(`${origin}/sync/pull?since=0`, { headers })).records, records);
}

async function check(source, cwd) {
  mkdirSync(cwd);
  writeFileSync(join(cwd, 'package.json'), '{}');
  npm(['install', source], { cwd });
  assert.ok(
    !existsSync(join(cwd, 'node_modules/react-native')),
    "The app's libraries belong in devDependencies.",
  );

  const server = spawn(
    process.execPath,
    [join(dirname(process.env.npm_execpath), 'npx-cli.js'), '--no', NAME],
    {
      cwd,
      env: { ...process.env, HOST: '127.0.0.1', PORT: '0', DATA_DIR: join(cwd, 'data'), DATABASE_URL: '' },
      stdio: ['ignore', 'pipe', 'inherit'],
      detached: true,
    },
  );
  const ended = once(server, 'close');
  const [line] = await Promise.race([once(createInterface(server.stdout), 'line'), ended]);
  assert.match(String(line), /is at http/);
  try {
    const origin = line.split(' ').at(-1);
    await checkApp(origin);
    await checkSync(origin);
  } finally {
    // npx leaves a shell between itself and the server, so the whole tree is stopped.
    if (process.platform === 'win32') spawn('taskkill', ['/pid', String(server.pid), '/t', '/f']);
    else process.kill(-server.pid);
    await ended;
  }
  console.log(`Installed from ${source}, it serves the app and syncs.`);
}

const scratch = mkdtempSync(join(tmpdir(), 'alcove-package-'));
try {
  npm(['pack', '--loglevel', 'warn', '--pack-destination', scratch]);
  await check(join(scratch, readdirSync(scratch)[0]), join(scratch, 'from-tarball'));
  await check(`git+${pathToFileURL(root).href.replace(/\/$/, '')}`, join(scratch, 'from-git'));
} finally {
  rmSync(scratch, { recursive: true, force: true });
}
