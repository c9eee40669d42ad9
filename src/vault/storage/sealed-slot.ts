import { bytesToHex, concatBytes } from '@noble/hashes/utils.js';

import type { Cipher, Cryptography } from '@/platform/device.types';

import { DamagedStore, ManifestClosed } from '../errors';
import type { Slot } from '../format';
import type { CellFile, CellWriter } from './cell-file';
import { decodeManifest, encodeManifest, type Manifest } from './manifest';
import { Parity, PARITY_BLOCKS } from './parity';
import {
  blockAt,
  blockPurpose,
  blocksUsed,
  cellsToHold,
  imageBlocks,
  logStart,
  manifestPurpose,
  PAYLOAD,
  sparePurpose,
} from './slot-layout';

/** `settled` is the hash chain over the log's full blocks, and `tail` what lies in its last, unfinished one. */
type LogState = { settled: Uint8Array; tail: Uint8Array };
const EMPTY_LOG: LogState = { settled: new Uint8Array(), tail: new Uint8Array() };

type Contents = Pick<Manifest, 'header' | 'preferences'>;

function padded(bytes: Uint8Array) {
  if (bytes.length === PAYLOAD) return bytes;
  const block = new Uint8Array(PAYLOAD);
  block.set(bytes);
  return block;
}

/** One vault's half of the block file: a manifest, a database image with its parity, and a log of the changes since. */
export class SealedSlot {
  /** Set by `load` or `create`. */
  manifest!: Manifest;
  private log = EMPTY_LOG;

  constructor(
    private readonly crypto: Cryptography,
    private readonly file: CellFile,
    private readonly slot: Slot,
    private readonly cipher: Cipher,
  ) {}

  private async readManifest(): Promise<Manifest> {
    const [plain] = await this.file.read(
      this.slot,
      0,
      1,
      async (sealed) => sealed && this.cipher.open(sealed, manifestPurpose(this.slot)),
    );
    if (!plain) throw new ManifestClosed();
    const manifest = decodeManifest(plain);
    plain.fill(0);
    return manifest;
  }

  async load(): Promise<{ image: Uint8Array; log: Uint8Array }> {
    const manifest = await this.readManifest();
    const start = logStart(manifest);
    const image = await this.openBlocks(manifest, 1, imageBlocks(manifest));
    const log = await this.openBlocks(manifest, start, blocksUsed(manifest) - start);
    const { state, hash } = await this.extend(EMPTY_LOG, log.subarray(0, manifest.logLength));
    if (hash !== manifest.logHash || log.subarray(manifest.logLength).some((byte) => byte !== 0))
      throw new DamagedStore();
    this.manifest = manifest;
    this.log = state;
    return { image: image.subarray(0, manifest.imageLength), log: log.subarray(0, manifest.logLength) };
  }

  hasRoomFor = (bytes: number) =>
    blocksUsed({ ...this.manifest, logLength: this.manifest.logLength + bytes }) <= this.file.count;

  /** A save: the log's tail and the manifest, in one transaction whose cost does not grow with the ledger. */
  async append(entry: Uint8Array) {
    const { state, hash, bytes } = await this.extend(this.log, entry);
    const { logLength, logLines } = this.manifest;
    const next = {
      ...this.manifest,
      logLength: logLength + entry.length,
      logLines: logLines + 1,
      logHash: hash,
    };
    const first = blocksUsed(this.manifest) - 1;
    await this.file.write(async (writer) => {
      await this.putBlocks(writer, next, first, blocksUsed(next) - first, (at) => padded(blockAt(bytes, at)));
      await this.putManifest(writer, next);
    });
    this.manifest = next;
    this.log = state;
  }

  async update(change: Partial<Contents>) {
    const next = { ...this.manifest, ...change };
    await this.file.write((writer) => this.putBothManifests(writer, next));
    this.manifest = next;
  }

  /** Replaces the image under a new generation and empties the log. */
  rewrite = (image: Uint8Array) =>
    this.create(this.manifest, image, (writer, used) =>
      writer.randomise(this.slot, used, blocksUsed(this.manifest) - used),
    );

  /** Lays the slot out anew. `also` runs in the same transaction. */
  async create(
    contents: Contents,
    image: Uint8Array,
    also: (writer: CellWriter, used: number) => Promise<void>,
  ) {
    const next: Manifest = {
      header: contents.header,
      preferences: contents.preferences,
      generation: bytesToHex(this.crypto.random(16)),
      imageLength: image.length,
      parityBlocks: PARITY_BLOCKS,
      logLength: 0,
      logLines: 0,
      logHash: (await this.extend(EMPTY_LOG, EMPTY_LOG.tail)).hash,
    };
    const used = blocksUsed(next);
    const count = imageBlocks(next);
    const parity = new Parity();
    await this.file.write(async (writer) => {
      await writer.grow(cellsToHold(image.length, this.file.count) - this.file.count);
      await this.putBlocks(writer, next, 1, count, (at) => parity.add(at, padded(blockAt(image, at))));
      await this.putBlocks(writer, next, 1 + count, PARITY_BLOCKS, (at) => parity.missing(count + at));
      parity.clear();
      await this.putBlocks(writer, next, logStart(next), 1, () => new Uint8Array(PAYLOAD));
      await this.putBothManifests(writer, next);
      await also(writer, used);
    });
    this.manifest = next;
    this.log = EMPTY_LOG;
  }

  private async extend({ settled, tail }: LogState, entry: Uint8Array) {
    const bytes = concatBytes(tail, entry);
    const link = (previous: Uint8Array, index: number) =>
      this.crypto.sha256(concatBytes(previous, blockAt(bytes, index)));
    const full = Math.floor(bytes.length / PAYLOAD);
    let chain = settled;
    for (let index = 0; index < full; index++) chain = await link(chain, index);
    return {
      bytes,
      state: { settled: chain, tail: bytes.slice(full * PAYLOAD) },
      hash: bytesToHex(await link(chain, full)),
    };
  }

  private async openBlocks(manifest: Manifest, start: number, count: number) {
    const bytes = new Uint8Array(count * PAYLOAD);
    await this.file.read(this.slot, start, count, async (sealed, position) => {
      const plain = sealed && (await this.cipher.open(sealed, blockPurpose(this.slot, position, manifest)));
      if (plain?.length !== PAYLOAD) throw new DamagedStore();
      bytes.set(plain, (position - start) * PAYLOAD);
      plain.fill(0);
    });
    return bytes;
  }

  private async putBlocks(
    writer: CellWriter,
    manifest: Manifest,
    start: number,
    count: number,
    blockFor: (index: number) => Uint8Array,
  ) {
    for (let done = 0; done < count; done += this.file.batch) {
      const sealed = await Promise.all(
        Array.from({ length: Math.min(this.file.batch, count - done) }, (_, at) =>
          this.cipher.seal(blockFor(done + at), blockPurpose(this.slot, start + done + at, manifest)),
        ),
      );
      await writer.put(this.slot, start + done, concatBytes(...sealed));
    }
  }

  /** A save leaves the spare alone, since the log's end can be found without it. */
  private async putBothManifests(writer: CellWriter, manifest: Manifest) {
    await this.putManifest(writer, manifest);
    if (manifest.parityBlocks > 0)
      await this.putManifest(writer, manifest, logStart(manifest) - 1, sparePurpose);
  }

  private async putManifest(
    writer: CellWriter,
    manifest: Manifest,
    position = 0,
    purposeIn = manifestPurpose,
  ) {
    const plain = encodeManifest(manifest, PAYLOAD);
    await writer.put(this.slot, position, await this.cipher.seal(plain, purposeIn(this.slot)));
    plain.fill(0);
  }
}
