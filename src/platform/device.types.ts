import type { EntitlementService } from './purchases/entitlement';

export type ScryptCost = { n: number; r: number; p: number };

/** AES-256-GCM. A sealed message is nonce, ciphertext and tag; `purpose` is its authenticated data. */
export type Cipher = {
  seal(plain: Uint8Array, purpose: string): Promise<Uint8Array>;
  /** Null when the key, the purpose or any byte is wrong. */
  open(sealed: Uint8Array, purpose: string): Promise<Uint8Array | null>;
  /** Forgets the key. Any later use throws. */
  destroy(): void;
};

export const KEY_BYTES = 32;
export const NONCE_BYTES = 12;
export const TAG_BYTES = 16;
export const SEAL_OVERHEAD = NONCE_BYTES + TAG_BYTES;

export type Cryptography = {
  random(length: number): Uint8Array;
  sha256(bytes: Uint8Array): Promise<Uint8Array>;
  /** HKDF-SHA-256, giving a 32-byte key. */
  hkdf(key: Uint8Array, info: string, salt?: Uint8Array): Promise<Uint8Array>;
  /** HMAC-SHA-256. It does not wait, since an import signs each row. */
  hmac(key: Uint8Array): { sign(text: string): Uint8Array; destroy(): void };
  /** Runs off the thread that draws the screen. */
  scrypt(secret: Uint8Array, salt: Uint8Array, cost: ScryptCost, length: number): Promise<Uint8Array>;
  cipher(key: Uint8Array): Promise<Cipher>;
};

export type SqlValue = string | number | Uint8Array | null;

export type SqlConnection = {
  /** Runs any number of statements that take no parameters. */
  exec(script: string): Promise<void>;
  rows<Row extends SqlValue[]>(statement: string, parameters?: SqlValue[]): Promise<Row[]>;
  serialize(): Promise<Uint8Array>;
  close(): Promise<void>;
};

export type SqlEngine = {
  openMemory(image?: Uint8Array): Promise<SqlConnection>;
  /** Creates the file if it is missing. */
  openFile(name: string): Promise<SqlConnection>;
  /** The names of the files, with those that were set aside. */
  list(): Promise<string[]>;
  /** Replaces all of a closed file with a serialized database, or after a crash none of it. */
  overwrite(name: string, image: Uint8Array): Promise<void>;
  /** Deletes a closed file and its write-ahead log, or with `keepAs` moves them to that name. */
  discard(name: string, keepAs?: string): Promise<void>;
};

/** Another browser tab holds the files. */
export class StorageInUse extends Error {}

export type KeyValueStore = {
  get(key: string): Promise<string | null>;
  set(key: string, value: string): Promise<void>;
  remove(key: string): Promise<void>;
};

export type Clock = {
  now(): number;
  /** Milliseconds on a clock that the owner cannot set. It restarts with the device. */
  uptime(): Promise<number>;
};

/** What the vault needs of the machine it runs on: a phone, a browser, or Node in tests and scripts. */
export type Device = {
  crypto: Cryptography;
  sql: SqlEngine;
  keychain: KeyValueStore;
  /** For what is neither secret nor particular to one vault. */
  storage: KeyValueStore;
  clock: Clock;
  entitlement: EntitlementService;
};
