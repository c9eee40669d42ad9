import { hash, randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';

import { createServer } from '../../server/app';
import { readSettings } from '../../server/settings';
import type { RecordStore } from '../../server/storage/store';
import { MAX_PAGE_BYTES, MAX_PAGE_RECORDS, type WireRecord } from '../../src/ledger/wire';

interface MemoryVault {
  epoch: string;
  version: number;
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

function memoryStore(vaults: Map<string, MemoryVault>): RecordStore {
  return {
    async push(key, records) {
      if (records.length === 0 && !vaults.has(key)) return { version: 0, epoch: null, stored: 0 };
      const vault: MemoryVault = vaults.get(key) ?? { epoch: randomUUID(), version: 0, rows: new Map() };
      vaults.set(key, vault);
      const before = vault.version;
      for (const record of records) {
        const held = vault.rows.get(record.id);
        if (held && rank(held.record) >= rank(record)) continue;
        vault.rows.delete(record.id);
        vault.rows.set(record.id, { version: ++vault.version, record });
      }
      return { version: vault.version, epoch: vault.epoch, stored: vault.version - before };
    },
    async pull(key, since) {
      const vault = vaults.get(key);
      if (!vault) return JSON.stringify({ records: [], version: 0, epoch: null, more: false });
      let bytes = 0;
      const page = [...vault.rows.values()]
        .filter((row) => row.version > since)
        .slice(0, MAX_PAGE_RECORDS)
        .filter((row) => (bytes += row.record.blob.length) <= MAX_PAGE_BYTES);
      const version = page.at(-1)?.version ?? vault.version;
      return JSON.stringify({
        records: page.map((row) => row.record),
        version,
        epoch: vault.epoch,
        more: version < vault.version,
      });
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

  const app = createServer(memoryStore(vaults), readSettings({}));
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
    async stop() {
      app.server.closeAllConnections();
      await app.close();
    },
  };
}
