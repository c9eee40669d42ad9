import { spawn } from 'node:child_process';
import { randomBytes, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { Client } from 'pg';

import {
  ERASE_PATH,
  PULL_PATH,
  PUSH_PATH,
  type PullReply,
  type PushReply,
  type PushRequest,
  REOPEN_PATH,
  type WireRecord,
} from '../../src/ledger/wire';

export type Engine = 'sqlite' | 'postgres';
export const ENGINES: Engine[] = process.env.TEST_DATABASE_URL ? ['sqlite', 'postgres'] : ['sqlite'];

export async function onPostgres(sql: string, url = process.env.TEST_DATABASE_URL) {
  const client = new Client(url);
  await client.connect();
  try {
    return (await client.query(sql)).rows;
  } finally {
    await client.end();
  }
}

/** An empty database: a temporary folder, or a schema of its own under TEST_DATABASE_URL. */
export async function emptyDatabase(engine: Engine) {
  if (engine === 'sqlite') {
    const folder = await mkdtemp(join(tmpdir(), 'alcove-sync-'));
    return { env: { DATA_DIR: folder, DATABASE_URL: '' }, drop: () => rm(folder, { recursive: true }) };
  }
  const schema = `test_${randomBytes(8).toString('hex')}`;
  await onPostgres(`CREATE SCHEMA ${schema}`);
  const url = new URL(process.env.TEST_DATABASE_URL!);
  url.searchParams.set('options', `-c search_path=${schema}`);
  url.searchParams.set('application_name', schema);
  return {
    env: { DATA_DIR: '', DATABASE_URL: url.href },
    drop: () => onPostgres(`DROP SCHEMA ${schema} CASCADE`),
  };
}

/** Runs the real sync server in a process of its own, on a free loopback port. */
export async function startServer(env: Record<string, string>) {
  const child = spawn(process.execPath, ['--import', 'tsx', 'server/main.ts', '--sync-only'], {
    cwd: join(__dirname, '../..'),
    env: { ...process.env, HOST: '127.0.0.1', PORT: '0', ...env },
  });
  const ended = once(child, 'close');
  let output = '';
  const url = await new Promise<string>((resolve, reject) => {
    child.stderr.on('data', (chunk) => (output += chunk));
    child.stdout.on('data', (chunk) => {
      output += chunk;
      const address = /is at (\S+)\n/.exec(output)?.[1];
      if (address) resolve(address);
    });
    void ended.then(() => reject(new Error(output)));
  });
  return {
    url,
    output: () => output,
    /** Resolves to the exit code. */
    async stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      return (await ended)[0] as number | null;
    },
  };
}

export const opaqueRecord = (fields: Partial<WireRecord> = {}, bytes = 48): WireRecord => ({
  id: randomUUID(),
  updatedAt: 1_800_000_000_000,
  deleted: false,
  blob: randomBytes(bytes).toString('base64'),
  ...fields,
});

export const opaqueRecords = (count: number, bytes?: number) =>
  Array.from({ length: count }, () => opaqueRecord({}, bytes));

/** Speaks the bare protocol for one vault. A refusal throws its status and code. */
export function wireClient(url: string, token = randomBytes(32).toString('hex')) {
  const send = (path: string, body?: string) =>
    fetch(url + path, {
      method: body === undefined ? 'GET' : 'POST',
      headers: { authorization: `Bearer ${token}`, 'content-type': 'application/json' },
      body,
    });

  async function call<Reply>(path: string, body?: string) {
    const response = await send(path, body);
    const reply = await response.json();
    if (!response.ok) throw new Error(`${response.status} ${reply.code}`);
    return reply as Reply;
  }

  const pull = (since: number, query: { history?: string; id?: string } = {}) =>
    call<PullReply>(`${PULL_PATH}?${new URLSearchParams({ since: String(since), ...query })}`);

  return {
    token,
    send,
    call,
    pull,
    push: (
      records: PushRequest['records'],
      { skipGrowth, ...query }: { history?: string; skipGrowth?: boolean } = {},
    ) =>
      call<PushReply>(`${PUSH_PATH}?${new URLSearchParams(query)}`, JSON.stringify({ records, skipGrowth })),
    erase: () => call(ERASE_PATH, '{}'),
    reopen: () => call(REOPEN_PATH, '{}'),
    async pullAll() {
      const pages = [await pull(0)];
      while (pages.at(-1)!.more) pages.push(await pull(pages.at(-1)!.version));
      return pages.flatMap((page) => page.records);
    },
  };
}
