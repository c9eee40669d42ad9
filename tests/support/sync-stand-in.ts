import { hash, randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';

import { createServer } from '../../server/app';
import { SyncFailure } from '../../server/failure';
import { readSettings } from '../../server/settings';
import type { RecordStore } from '../../server/storage/store';
import { MAX_PAGE_BYTES, MAX_PAGE_RECORDS, type WireRecord } from '../../src/ledger/wire';

interface MemoryVault {
  epoch: string | null;
  version: number;
  erased: boolean;
  /** The name of each push that stored something. */
  pushes: string[];
  /** In the order of their versions. */
  rows: Map<string, { version: number; record: WireRecord }>;
}

/** How the stand-in treats calls until it is told otherwise. */
export interface Behaviour {
  delayMs?: number;
  /** Answers with this status and stores nothing: 401 or 403 to refuse, 503 to fail. */
  status?: number;
  /** Cuts the connection before the call takes effect, or after it. */
  drop?: 'request' | 'reply';
}

const rank = ({ updatedAt, blob }: WireRecord) => String(updatedAt).padStart(16, '0') + hash('sha256', blob);

const room = (record?: WireRecord) => (record && !record.deleted ? record.blob.length : 0);

const emptyVault = (): MemoryVault => ({
  epoch: null,
  version: 0,
  erased: false,
  pushes: [],
  rows: new Map(),
});

const copyOf = (vaults: Map<string, MemoryVault>) =>
  new Map(
    [...vaults].map(([key, vault]) => [
      key,
      { ...vault, pushes: [...vault.pushes], rows: new Map(vault.rows) },
    ]),
  );

function memoryStore(vaults: Map<string, MemoryVault>): RecordStore {
  function open(key: string, history?: string) {
    const vault = vaults.get(key) ?? emptyVault();
    if (vault.erased) throw new SyncFailure('erased', 'Erased.');
    if (history && !vault.pushes.includes(history)) throw new SyncFailure('history-changed', 'Changed.');
    const names = () => ({
      epoch: vault.epoch,
      history: history === undefined ? undefined : (vault.pushes.at(-1) ?? ''),
    });
    return { vault, names };
  }

  return {
    async push(key, { records, history, skipGrowth }) {
      const { vault, names } = open(key, history);
      const before = vault.version;
      for (const { replaces, ...record } of records) {
        const held = vault.rows.get(record.id)?.record;
        if (held && rank(held) >= rank(record) && held.updatedAt !== replaces) continue;
        if (skipGrowth && room(record) > room(held)) continue;
        vault.rows.delete(record.id);
        vault.rows.set(record.id, { version: ++vault.version, record });
      }
      if (vault.version > before) {
        vault.epoch ??= randomUUID();
        vault.pushes.push(`${vault.pushes.length}.${randomUUID()}`);
        vaults.set(key, vault);
      }
      return { version: vault.version, ...names(), stored: vault.version - before };
    },
    async pull(key, { since, history, id }) {
      const { vault, names } = open(key, history);
      let bytes = 0;
      const page = [...vault.rows.values()]
        .filter((row) => row.version > since && (!id || row.record.id === id))
        .slice(0, MAX_PAGE_RECORDS)
        .filter((row) => (bytes += row.record.blob.length) <= MAX_PAGE_BYTES);
      const version = (!id && page.at(-1)?.version) || vault.version;
      return JSON.stringify({
        records: page.map((row) => row.record),
        version,
        ...names(),
        more: version < vault.version,
      });
    },
    async erase(key) {
      if (vaults.has(key)) vaults.set(key, { ...emptyVault(), erased: true });
    },
    async reopen(key) {
      if (vaults.get(key)?.erased) vaults.delete(key);
    },
    ping: async () => {},
    close: async () => {},
  };
}

/** A sync server on loopback that keeps records in memory and misbehaves on demand. */
export async function startStandIn() {
  const vaults = new Map<string, MemoryVault>();
  const requests: { method: string; url: string; headers: object; body: unknown }[] = [];
  let behaviour: Behaviour = {};

  const app = createServer(
    memoryStore(vaults),
    readSettings({ NEW_VAULTS_PER_DAY: '1e9', REQUESTS_PER_MINUTE: '1e9' }),
  );
  app.addHook('preHandler', async (request, reply) => {
    const { method, url, headers, body } = request;
    const { delayMs, status, drop } = behaviour;
    requests.push({ method, url, headers, body });
    if (delayMs) await sleep(delayMs);
    if (drop === 'request') reply.hijack().raw.destroy();
    else if (status) return reply.code(status).send({ message: 'Set by the test.' });
  });
  app.addHook('onSend', async (request) => {
    if (behaviour.drop === 'reply' && request.method !== 'OPTIONS') request.socket.destroy();
  });

  return {
    url: await app.listen({ host: '127.0.0.1', port: 0 }),
    /** Every authenticated call so far. */
    requests,
    /** With no argument, back to normal. */
    behave(next: Behaviour = {}) {
      behaviour = next;
    },
    /** Forgets every vault, like a server that has lost its disk. */
    wipe: () => vaults.clear(),
    /** Copies the database. The function returned puts that copy back. */
    backUp() {
      const copy = copyOf(vaults);
      return () => {
        vaults.clear();
        for (const [key, vault] of copyOf(copy)) vaults.set(key, vault);
      };
    },
    async stop() {
      app.server.closeAllConnections();
      await app.close();
    },
  };
}
