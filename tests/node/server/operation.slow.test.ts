import { copyFileSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import Sqlite from 'better-sqlite3';

import { PULL_PATH, PUSH_PATH, type WireRecord } from '@/ledger/wire';

import {
  emptyDatabase,
  type Engine,
  ENGINES,
  onPostgres,
  opaqueRecord,
  opaqueRecords,
  startServer,
  wireClient,
} from '../../support/sync-server';

const cleanups: (() => Promise<unknown>)[] = [];
afterEach(async () => {
  for (const cleanup of cleanups.splice(0).reverse()) await cleanup();
});

async function deployment(engine: Engine) {
  const { env, drop } = await emptyDatabase(engine);
  cleanups.push(drop);
  async function start(settings: Record<string, string> = {}) {
    const server = await startServer({ ...env, ...settings });
    cleanups.push(() => server.stop('SIGKILL'));
    return server;
  }
  async function sql(statement: string) {
    if (engine === 'postgres') return onPostgres(statement, env.DATABASE_URL);
    const db = new Sqlite(join(env.DATA_DIR, 'sync.sqlite'));
    const prepared = db.prepare(statement);
    const rows = prepared.reader ? prepared.all() : [prepared.run()];
    db.close();
    return rows;
  }
  return { env, start, sql };
}

const byId = (records: WireRecord[]) => new Map(records.map((record) => [record.id, record]));

describe.each(ENGINES)('the server on %s', (engine) => {
  test('loses no acknowledged push, and keeps no half of one, when killed or stopped mid-write', async () => {
    const { start } = await deployment(engine);
    const { token } = wireClient('');
    const sent: WireRecord[][] = [];
    const acknowledged = new Set<WireRecord[]>();

    for (const [round, signal] of (['SIGKILL', 'SIGKILL', 'SIGKILL', 'SIGTERM'] as const).entries()) {
      const server = await start();
      const vault = wireClient(server.url, token);
      const stopAt = acknowledged.size + 5 + round;
      let stopped: Promise<number | null> | undefined;
      const writer = async () => {
        for (;;) {
          const batch = opaqueRecords(100);
          sent.push(batch);
          await vault.push(batch);
          acknowledged.add(batch);
          if (acknowledged.size === stopAt) stopped = server.stop(signal);
        }
      };
      await Promise.allSettled([writer(), writer(), writer(), writer()]);
      expect(await stopped).toBe(signal === 'SIGTERM' ? 0 : null);
    }

    const kept = byId(await wireClient((await start()).url, token).pullAll());
    for (const batch of sent) {
      const whole = acknowledged.has(batch) || kept.has(batch[0]!.id);
      expect(batch.flatMap(({ id }) => kept.get(id) ?? [])).toEqual(whole ? batch : []);
    }
  });

  test('lets no puller miss a record while several instances take pushes at once', async () => {
    const { start } = await deployment(engine);
    // On PostgreSQL the two also race to create the schema.
    const servers =
      engine === 'postgres' ? await Promise.all([start(), start()]) : [await start(), await start()];
    const { token } = wireClient('');
    const through = (turn: number) => wireClient(servers[turn % 2]!.url, token);
    const contested = opaqueRecord().id;
    const pushed: WireRecord[] = [];
    let writing = true;

    const writers = Array.from({ length: 6 }, async (_, writer) => {
      for (let round = 0; round < 20; round++) {
        // Slow and quick pushes overlap, so that commits would overtake each other if they could.
        const batch = opaqueRecords(writer < 2 ? 150 : 1);
        batch.push(opaqueRecord({ id: contested, updatedAt: round * 6 + writer }));
        pushed.push(...batch);
        await through(writer).push(batch);
      }
    });
    const pullers = [0, 1].map(async (turn) => {
      const seen: WireRecord[] = [];
      for (let since = 0, done = false; !done;) {
        const last = !writing;
        const page = await through(turn++).pull(since);
        seen.push(...page.records);
        since = page.version;
        done = last && !page.more;
      }
      return byId(seen);
    });
    await Promise.all(writers).finally(() => (writing = false));

    const newest = byId(pushed.sort((a, b) => a.updatedAt - b.updatedAt));
    for (const seen of await Promise.all(pullers)) {
      expect(seen.size).toBe(newest.size);
      expect([...newest.keys()].map((id) => seen.get(id))).toEqual([...newest.values()]);
    }
  });

  test('refuses a push past the quota whole, and frees the room of what is deleted', async () => {
    const { start } = await deployment(engine);
    const { url } = await start({ VAULT_QUOTA_MB: '1', MAX_VAULTS: '2' });
    const vault = wireClient(url);
    const photos = opaqueRecords(3, 225_000);
    const extra = [opaqueRecord(), opaqueRecord({}, 225_000)];
    await vault.push(photos);
    await expect(vault.push(extra)).rejects.toThrow('422 over-quota');
    expect((await vault.push(photos)).version).toBe(3);

    await vault.push([
      opaqueRecord({ id: photos[0]!.id, updatedAt: photos[0]!.updatedAt + 1, deleted: true }),
    ]);
    expect((await vault.push(extra)).version).toBe(6);

    expect((await wireClient(url).push(photos)).version).toBe(3);
    await expect(wireClient(url).push(extra)).rejects.toThrow('422 over-quota');
    expect((await vault.push([opaqueRecord()])).version).toBe(7);
  });

  test('keeps the token out of its database and logs, and rolls back a push that storage fails', async () => {
    const { start, sql, env } = await deployment(engine);
    const server = await start();
    const vault = wireClient(server.url);
    const record = opaqueRecord();
    await vault.push([record]);

    await sql('CREATE UNIQUE INDEX obstacle ON records (size)');
    await expect(vault.push([opaqueRecord({}, 3), opaqueRecord()])).rejects.toThrow('503 unavailable');
    expect(await vault.pull(0)).toMatchObject({ records: [record], version: 1 });

    const stored =
      engine === 'sqlite'
        ? readdirSync(env.DATA_DIR).map((name) => readFileSync(join(env.DATA_DIR, name), 'latin1'))
        : await sql('SELECT * FROM vaults, records');
    expect(JSON.stringify(stored)).toContain(record.blob);
    expect(JSON.stringify(stored)).not.toContain(vault.token);

    await server.stop();
    expect(server.output().trim().split('\n').slice(2)).toEqual([
      expect.stringMatching(/^\S+ A request failed: \w+$/),
    ]);
  });

  test('counts no tombstone against the quota, and bounds tombstones too', async () => {
    const vault = wireClient((await (await deployment(engine)).start({ VAULT_QUOTA_MB: '1' })).url);
    const tombstonesOf = (records) =>
      records.map(({ id, updatedAt }) =>
        opaqueRecord({ id, updatedAt: updatedAt + 1, deleted: true }, 225_000),
      );
    for (const round of [opaqueRecords(3, 225_000), opaqueRecords(3, 225_000)]) {
      await vault.push(round);
      await vault.push(tombstonesOf(round));
    }
    await expect(vault.push(tombstonesOf(opaqueRecords(1)))).rejects.toThrow('422 over-quota');
  });

  test('keeps nothing of an erased vault’s records, and gives its place to another', async () => {
    const { start, sql, env } = await deployment(engine);
    const { url } = await start({ MAX_VAULTS: '1' });
    const [vault, record] = [wireClient(url), opaqueRecord()];
    await vault.push([record]);
    await vault.erase();
    expect([await sql('SELECT * FROM records'), await sql('SELECT * FROM past_pushes')]).toEqual([[], []]);
    for (const name of engine === 'sqlite' ? readdirSync(env.DATA_DIR) : [])
      expect(readFileSync(join(env.DATA_DIR, name)).includes(record.blob)).toBe(false);
    expect((await wireClient(url).push([record])).version).toBe(1);
  });

  test('will not open a database from a newer release', async () => {
    const { start, sql } = await deployment(engine);
    await (await start()).stop();
    await sql('INSERT INTO migrations SELECT MAX(version) + 1 FROM migrations');
    await expect(start()).rejects.toThrow('A newer release wrote this database');
  });
});

(ENGINES.includes('postgres') ? test : test.skip)(
  'carries on after PostgreSQL cuts its connections',
  async () => {
    const { start, sql } = await deployment('postgres');
    const vault = wireClient((await start()).url);
    await vault.push(opaqueRecords(1));
    const cut = await sql(`SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity
    WHERE application_name = current_setting('application_name') AND pid <> pg_backend_pid()`);
    expect(cut).not.toEqual([]);
    expect((await vault.push(opaqueRecords(1))).version).toBe(2);
  },
);

test('limits the calls of one address, whatever their tokens, but not health checks', async () => {
  const { url } = await (await deployment('sqlite')).start({ REQUESTS_PER_MINUTE: '2' });
  await wireClient(url).push(opaqueRecords(1));
  await wireClient(url).pull(0);
  const refused = await wireClient(url).send(`${PULL_PATH}?since=0`);
  expect([refused.status, (await refused.json()).code]).toEqual([429, 'rate-limited']);
  expect(Number(refused.headers.get('retry-after'))).toBeGreaterThan(0);
  expect(await (await fetch(`${url}/health`)).json()).toEqual({ ok: true });
});

test('holds one address to 40 new vaults a day by default, and an IPv6 network likewise', async () => {
  const { url } = await (await deployment('sqlite')).start({ TRUSTED_PROXIES: '127.0.0.1' });
  const pushFrom = (address, { token } = wireClient(url)) =>
    fetch(url + PUSH_PATH, {
      method: 'POST',
      headers: {
        authorization: `Bearer ${token}`,
        'content-type': 'application/json',
        'x-forwarded-for': address,
      },
      body: JSON.stringify({ records: opaqueRecords(1) }),
    });
  for (const addressOf of [() => '192.0.2.1', (at) => `2001:db8::${at}:1`]) {
    const vaults = Array.from({ length: 40 }, () => wireClient(url));
    for (const [at, vault] of vaults.entries())
      expect((await pushFrom(addressOf(at), vault)).status).toBe(200);
    const refused = await pushFrom(addressOf(40));
    expect([refused.status, Number(refused.headers.get('retry-after')) > 3600]).toEqual([429, true]);
    expect((await pushFrom(addressOf(41), vaults[0])).status).toBe(200);
  }
  for (const other of ['192.0.2.2', '2001:db8:0:1::1']) expect((await pushFrom(other)).status).toBe(200);
});

test('names the setting or the port that keeps it from starting', async () => {
  const { start } = await deployment('sqlite');
  await expect(start({ PORT: 'eighty' })).rejects.toThrow('PORT: must be a number');
  await expect(start({ PORT: new URL((await start()).url).port })).rejects.toThrow('the port is in use');
});

test.each(['1.0', '1.1'])('opens the database of release %s', async (release) => {
  const { start, env } = await deployment('sqlite');
  const fixture = join(__dirname, `../../fixtures/server-${release}`);
  copyFileSync(`${fixture}.sqlite`, join(env.DATA_DIR, 'sync.sqlite'));
  const { token, reply, histories = [''] } = JSON.parse(readFileSync(`${fixture}.json`, 'utf8'));

  const vault = wireClient((await start()).url, token);
  expect(await vault.pull(0)).toEqual(reply);
  const seen = [...histories, (await vault.pull(0, { history: '' })).history];
  expect(await vault.push([...reply.records, opaqueRecord()])).toEqual({
    stored: 1,
    version: reply.version + 1,
    epoch: reply.epoch,
  });
  for (const history of seen) expect((await vault.pull(reply.version, { history })).records).toHaveLength(1);
});
