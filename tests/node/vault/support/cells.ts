import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import Database from 'better-sqlite3';

import { listPostings } from '@/database/postings';
import { wholeHistory } from '@/database/reader';

/** Reads and writes a stopped device's cells, as someone with a copy of the files could. */
export function withCells(folder, name, job) {
  const db = new Database(join(folder, name));
  try {
    return job({
      set: (slot, index, data) =>
        db.prepare(`UPDATE cells_${slot} SET data = ? WHERE id = ?`).run(data, index),
      all: (slot) => db.prepare(`SELECT data FROM cells_${slot} ORDER BY id`).pluck().all(),
      extra: (key) => db.prepare('SELECT data FROM extras WHERE name = ?').pluck().get(key),
    });
  } finally {
    db.close();
  }
}

/** Overwrites the whole SQLite page that holds a block, and so three of its neighbours. */
export function ruinPage(folder, slot, position) {
  const cell = withCells(folder, 'store.db', ({ all }) => all(slot)[position]);
  const file = readFileSync(join(folder, 'store.db'));
  const page = Math.floor(file.indexOf(cell) / 65_536) * 65_536;
  writeFileSync(join(folder, 'store.db'), file.fill(0x55, page, page + 65_536));
}

export const notesIn = async (vault) =>
  (await vault.read((reader) => listPostings(wholeHistory(reader), {})))
    .map(({ transaction }) => transaction.note)
    .sort();

export const walletNames = (vault) =>
  [...vault.state.getState().catalog.wallets.values()].map(({ name }) => name);

/** A device whose durable writes start failing, as if the app had died, after `steps` of them. */
export function dyingDevice(device, steps) {
  const life = { left: steps, died: false };
  const spend = () => {
    if (life.left-- > 0) return;
    life.died = true;
    throw new Error('The app died.');
  };
  const guarded =
    (write) =>
    async (...input) => (spend(), write(...input));
  const sql = {
    ...device.sql,
    discard: guarded(device.sql.discard),
    overwrite: guarded(device.sql.overwrite),
    async openFile(name) {
      const connection = await device.sql.openFile(name);
      return {
        ...connection,
        exec: (script) => (script === 'COMMIT' ? guarded(connection.exec) : connection.exec)(script),
      };
    },
  };
  const keychain = {
    ...device.keychain,
    set: guarded(device.keychain.set),
    remove: guarded(device.keychain.remove),
  };
  return { life, device: { ...device, sql, keychain } };
}
