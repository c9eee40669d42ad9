import { bytesToHex } from '@noble/hashes/utils.js';

import { type Cipher, type Device, KEY_BYTES, type SqlConnection } from '@/platform/device.types';

import { DamagedStore } from '../errors';

const ENDING = '.tmp';
const CREATE = `PRAGMA page_size = 65536; PRAGMA journal_mode = MEMORY; PRAGMA synchronous = OFF;
  PRAGMA cache_size = 16; CREATE TABLE pictures (id TEXT PRIMARY KEY, data BLOB NOT NULL);`;

/** One that is found at launch was left by a crash, and its key is gone. */
export const isSpool = (name: string) => name.endsWith(ENDING);

/** Where a staged vault's pictures wait, so that they do not fill the memory: a file under a key that is never stored. */
export class PhotoSpool {
  private file?: { name: string; connection: SqlConnection; cipher: Cipher };

  constructor(private readonly device: Device) {}

  async put(id: string, image: Uint8Array) {
    const { connection, cipher } = this.file ?? (await this.create());
    await connection.rows('REPLACE INTO pictures VALUES (?, ?)', [id, await cipher.seal(image, id)]);
  }

  /** Null if none was put. */
  async get(id: string) {
    const [row] =
      (await this.file?.connection.rows<[Uint8Array]>('SELECT data FROM pictures WHERE id = ?', [id])) ?? [];
    if (!row) return null;
    const image = await this.file?.cipher.open(row[0], id);
    if (!image) throw new DamagedStore();
    return image;
  }

  async discard() {
    if (!this.file) return;
    this.file.cipher.destroy();
    await this.file.connection.close();
    await this.device.sql.discard(this.file.name);
  }

  private async create() {
    const { crypto, sql } = this.device;
    const name = bytesToHex(crypto.random(4)) + ENDING;
    const cipher = await crypto.cipher(crypto.random(KEY_BYTES));
    this.file = { name, cipher, connection: await sql.openFile(name) };
    await this.file.connection.exec(CREATE);
    return this.file;
  }
}
