import { hash } from 'node:crypto';
import { once } from 'node:events';
import { request } from 'node:http';

import {
  MAX_BLOB_LENGTH,
  MAX_PAGE_BYTES,
  MAX_PAGE_RECORDS,
  MAX_PUSH_BYTES,
  MAX_PUSH_RECORDS,
  PULL_PATH,
  pullReplySchema,
  PUSH_PATH,
} from '@/ledger/wire';

import {
  emptyDatabase,
  type Engine,
  ENGINES,
  opaqueRecord,
  opaqueRecords,
  startServer,
  wireClient,
} from '../../support/sync-server';
import { startStandIn } from '../../support/sync-stand-in';

async function start(kind: Engine | 'stand-in') {
  if (kind === 'stand-in') return startStandIn();
  const database = await emptyDatabase(kind);
  const server = await startServer(database.env);
  return { url: server.url, stop: () => server.stop().then(database.drop) };
}

describe.each([...ENGINES, 'stand-in'] as const)('the sync protocol on %s', (kind) => {
  let server: Awaited<ReturnType<typeof start>>;
  let vault: ReturnType<typeof wireClient>;
  beforeAll(async () => {
    server = await start(kind);
  });
  beforeEach(() => {
    vault = wireClient(server.url);
  });
  afterAll(() => server.stop());

  test('returns what was pushed after a version, to that vault alone', async () => {
    const first = [opaqueRecord({ updatedAt: 0 }), opaqueRecord({ updatedAt: Number.MAX_SAFE_INTEGER })];
    const tombstone = opaqueRecord({ deleted: true });
    const { version, epoch } = await vault.push(first);
    expect(version).toBe(2);
    expect(await vault.push([tombstone])).toEqual({ version: 3, epoch, stored: 1 });

    expect(pullReplySchema.parse(await vault.pull(0)).records).toEqual([...first, tombstone]);
    expect(await vault.pull(2)).toEqual({ records: [tombstone], version: 3, epoch, more: false });
    expect(await vault.pull(3)).toEqual({ records: [], version: 3, epoch, more: false });

    const other = wireClient(server.url);
    expect(await other.push([])).toEqual({ version: 0, epoch: null, stored: 0 });
    expect(await other.pull(0)).toEqual({ records: [], version: 0, epoch: null, more: false });
    const sameId = await other.push([opaqueRecord({ id: first[0]!.id })]);
    expect(sameId.version).toBe(1);
    expect(sameId.epoch).not.toBe(epoch);
    expect(await vault.pullAll()).toEqual([...first, tombstone]);
  });

  test('keeps the newest; a repeated or losing push moves no version', async () => {
    const { id } = opaqueRecord();
    const at = (updatedAt: number, deleted = false) => opaqueRecord({ id, updatedAt, deleted });
    const newest = at(9);
    const { version } = await vault.push([at(5), newest, at(7)]);
    expect(await vault.push([newest, at(8), at(8, true)])).toMatchObject({ version, stored: 0 });
    expect(await vault.pullAll()).toEqual([newest]);

    const removal = at(10, true);
    await vault.push([removal]);
    expect((await vault.pull(version)).records).toEqual([removal]);
    expect(await vault.pullAll()).toEqual([removal]);
  });

  test('gives a tie to the greater blob hash, in any order', async () => {
    const { id } = opaqueRecord();
    // By hash these two sort the other way round than by text.
    const [greater, lesser] = [opaqueRecord({ id, blob: 'AAAA' }), opaqueRecord({ id, blob: 'BBBB' })];
    expect(hash('sha256', greater.blob) > hash('sha256', lesser.blob)).toBe(true);

    for (const batches of [
      [[greater], [lesser]],
      [[lesser], [greater]],
      [[greater, lesser]],
      [[lesser, greater]],
    ]) {
      const fresh = wireClient(server.url);
      for (const batch of batches) await fresh.push(batch);
      expect(await fresh.pullAll()).toEqual([greater]);
    }
  });

  test('pages by count, and loses no record that is edited between pages', async () => {
    const records = opaqueRecords(MAX_PAGE_RECORDS + 2);
    for (let at = 0; at < records.length; at += MAX_PUSH_RECORDS) {
      await vault.push(records.slice(at, at + MAX_PUSH_RECORDS));
    }
    const page = await vault.pull(0);
    expect(page).toMatchObject({ records: records.slice(0, -2), more: true });

    const edits = [records[0]!, records.at(-2)!].map(({ id, updatedAt }) =>
      opaqueRecord({ id, updatedAt: updatedAt + 1 }),
    );
    await vault.push(edits);
    expect(await vault.pull(page.version)).toMatchObject({
      records: [records.at(-1), ...edits],
      more: false,
    });
  });

  test('pages photos by size', async () => {
    const photos = opaqueRecords(10, (MAX_BLOB_LENGTH / 4) * 3);
    await vault.push(photos);
    const page = await vault.pull(0);
    expect([page.records.length, page.more]).toEqual([MAX_PAGE_BYTES / MAX_BLOB_LENGTH, true]);
    expect(await vault.pullAll()).toEqual(photos);
  });

  test('answers a version it never reached with its own, lower one', async () => {
    expect(await vault.pull(40)).toMatchObject({ version: 0, epoch: null });
    await vault.push(opaqueRecords(2));
    expect(await vault.pull(40)).toMatchObject({ records: [], version: 2, more: false });
  });

  test('names each push, and refuses a caller who saw one that it lacks', async () => {
    expect((await vault.pull(0, { history: '' })).history).toBe('');
    const first = await vault.push(opaqueRecords(1), { history: '' });
    const second = await vault.push(opaqueRecords(1), { history: first.history });
    expect(second.history).not.toBe(first.history);
    for (const { history } of [first, second])
      expect(await vault.pull(2, { history })).toMatchObject({ history: second.history, version: 2 });

    const { history } = await wireClient(server.url).push(opaqueRecords(1), { history: '' });
    await expect(vault.pull(0, { history })).rejects.toThrow('409 history-changed');
    await expect(vault.push(opaqueRecords(1), { history })).rejects.toThrow('409 history-changed');
    await expect(wireClient(server.url).pull(0, { history })).rejects.toThrow('409 history-changed');
    await expect(vault.pull(0, { history: 'x' })).rejects.toThrow('400 malformed');
    expect((await vault.pull(0)).version).toBe(2);
  });

  test('lets a record replace the one stamp that it names, and returns one record by its id', async () => {
    const junk = opaqueRecord({ updatedAt: Number.MAX_SAFE_INTEGER });
    const own = opaqueRecord({ id: junk.id });
    await vault.push([junk, opaqueRecord()]);
    expect((await vault.push([{ ...own, replaces: junk.updatedAt - 1 }])).stored).toBe(0);
    expect((await vault.push([{ ...own, replaces: junk.updatedAt }, opaqueRecord()])).stored).toBe(2);
    expect((await vault.pull(0, { id: own.id })).records).toEqual([own]);
    expect(await vault.pull(0, { id: opaqueRecord().id })).toMatchObject({
      records: [],
      version: 4,
      more: false,
    });
  });

  test('leaves out what would take more room, when asked to', async () => {
    const records = opaqueRecords(3);
    await vault.push(records);
    const [edited, deleted, grown] = records.map(({ id, updatedAt }, at) =>
      opaqueRecord({ id, updatedAt: updatedAt + 1, deleted: at === 1 }, at === 2 ? 99 : 48),
    );
    await vault.push([opaqueRecord(), edited, deleted, grown], { skipGrowth: true });
    expect(await vault.pullAll()).toEqual([records[2], edited, deleted]);
  });

  test('erases one vault, which then takes nothing until it is reopened, empty', async () => {
    const other = wireClient(server.url);
    await other.erase();
    await other.push(opaqueRecords(1));
    await other.reopen();
    const { history } = await vault.push(opaqueRecords(2), { history: '' });
    await vault.erase();
    await vault.erase();
    await expect(vault.pull(0)).rejects.toThrow('410 erased');
    await expect(vault.push(opaqueRecords(1))).rejects.toThrow('410 erased');
    expect(await other.pullAll()).toHaveLength(1);

    await vault.reopen();
    expect(await vault.pullAll()).toEqual([]);
    expect((await vault.push(opaqueRecords(1))).version).toBe(1);
    await expect(vault.pull(0, { history })).rejects.toThrow('409 history-changed');
  });

  test('refuses a malformed or oversized request and stores none of it', async () => {
    const beside = (fields: object) =>
      JSON.stringify({ records: [opaqueRecord(), { ...opaqueRecord(), ...fields }] });
    const malformed = [
      ...['', '{"records":[', 'null', '[]', '{}', '{"records":[null]}'],
      ...['1', 'AAAAAAAA-AAAA-AAAA-AAAA-AAAAAAAAAAAA'].map((id) => beside({ id })),
      ...[-1, 1.5, '5', 2 ** 53, null].map((updatedAt) => beside({ updatedAt })),
      ...['', 'AAAAA', 'AA=A', 'AA_A', 'AAA\0', 'ééé=', 7].map((blob) => beside({ blob })),
      beside({ deleted: 0 }),
    ];
    for (const body of malformed) await expect(vault.call(PUSH_PATH, body)).rejects.toThrow('400 malformed');
    for (const query of [
      '',
      '?since=',
      '?since=-1',
      '?since=1.5',
      '?since=1&since=2',
      `?since=${'9'.repeat(20)}`,
    ]) {
      await expect(vault.call(PULL_PATH + query)).rejects.toThrow('400 malformed');
    }

    await expect(vault.push(opaqueRecords(MAX_PUSH_RECORDS + 1))).rejects.toThrow('413 too-large');
    await expect(vault.call(PUSH_PATH, beside({ blob: 'A'.repeat(MAX_BLOB_LENGTH + 4) }))).rejects.toThrow(
      '413 too-large',
    );
    const headers = {
      authorization: `Bearer ${vault.token}`,
      'content-type': 'application/json',
      'content-length': MAX_PUSH_BYTES + 1,
    };
    const announced = request(server.url + PUSH_PATH, { method: 'POST', headers });
    announced.flushHeaders();
    expect((await once(announced, 'response'))[0].statusCode).toBe(413);
    announced.destroy();

    expect(await vault.pull(0)).toMatchObject({ records: [], version: 0 });
  });

  test('refuses a call without a well-formed token', async () => {
    for (const token of ['', 'abc', 'A'.repeat(64), `${vault.token}0`]) {
      const stranger = wireClient(server.url, token);
      await expect(stranger.push(opaqueRecords(1))).rejects.toThrow('401 unauthenticated');
      await expect(stranger.erase()).rejects.toThrow('401 unauthenticated');
      await expect(stranger.pull(0)).rejects.toThrow('401 unauthenticated');
    }
    expect((await fetch(`${server.url}${PULL_PATH}?since=0`)).status).toBe(401);
  });

  test('lets a page on another origin read replies and refusals, and no cache keep them', async () => {
    const origin = 'http://localhost:1234';
    const preflight = await fetch(server.url + PUSH_PATH, {
      method: 'OPTIONS',
      headers: { origin, 'access-control-request-method': 'POST' },
    });
    expect(preflight.status).toBe(204);
    expect(preflight.headers.get('access-control-allow-headers')).toBe('authorization, content-type');

    for (const response of [
      await vault.send(`${PULL_PATH}?since=0`),
      await vault.send(PUSH_PATH, '{'),
      await fetch(server.url + PULL_PATH, { headers: { origin } }),
      await fetch(`${server.url}/health`),
    ]) {
      expect(response.headers.get('access-control-allow-origin')).toBe('*');
      expect(response.headers.get('cache-control')).toBe('no-store');
    }
  });
});

test('the stand-in delays, fails, refuses, drops and forgets on demand', async () => {
  const standIn = await startStandIn();
  const vault = wireClient(standIn.url);
  const [lost, kept] = [opaqueRecord(), opaqueRecord()];
  try {
    for (const status of [401, 403, 503]) {
      standIn.behave({ status });
      await expect(vault.push([lost])).rejects.toThrow(String(status));
    }
    standIn.behave({ drop: 'request' });
    await expect(vault.push([lost])).rejects.toThrow('fetch failed');
    standIn.behave({ drop: 'reply', delayMs: 10 });
    await expect(vault.push([kept])).rejects.toThrow('fetch failed');
    standIn.behave();
    expect(await vault.pullAll()).toEqual([kept]);
    standIn.wipe();
    expect(await vault.pullAll()).toEqual([]);
  } finally {
    await standIn.stop();
  }
});
