import { MAX_PUSH_RECORDS, type PushRequest } from '@/ledger/wire';

/** A full push of entries, or five photos. Each push costs both sides a write to disk, and a failed one is sent again whole. */
const BYTES_PER_PUSH = 1_600_000;

type Records = PushRequest['records'];

/** Gathers sealed records into pushes, and lets the next be filled while one is on its way. */
export class Outbox {
  private records: Records = [];
  private bytes = 0;
  private upTo = 0;
  private delivering = Promise.resolve();

  /** `upTo` is the number of the last change that a push covers. */
  private constructor(private readonly deliver: (records: Records, upTo: number) => Promise<void>) {}

  /** Ends once all that `fill` added has been delivered, and never with a push still on its way. */
  static async sending(deliver: Outbox['deliver'], fill: (outbox: Outbox) => Promise<void>) {
    const outbox = new Outbox(deliver);
    try {
      await fill(outbox);
      await outbox.flush();
    } finally {
      await outbox.delivering;
    }
  }

  async add(records: Records, upTo: number) {
    const bytes = records.reduce((sum, { blob }) => sum + blob.length, 0);
    if (this.records.length + records.length > MAX_PUSH_RECORDS || this.bytes + bytes > BYTES_PER_PUSH) {
      await this.flush();
    }
    // Sealing never yields by itself, and would hold up both the screen and the push on its way.
    if (this.upTo > 0) await new Promise((resolve) => setTimeout(resolve));
    this.records.push(...records);
    this.bytes += bytes;
    this.upTo = upTo;
  }

  private async flush() {
    if (this.records.length === 0) return;
    await this.delivering;
    this.delivering = this.deliver(this.records, this.upTo);
    // A failure is told at the next wait for it.
    this.delivering.catch(() => {});
    this.records = [];
    this.bytes = 0;
  }
}
