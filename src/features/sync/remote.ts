import { z } from 'zod';

import {
  ERASE_PATH,
  MAX_PAGE_RECORDS,
  PULL_PATH,
  pullReplySchema,
  PUSH_PATH,
  type PushReply,
  pushReplySchema,
  type PushRequest,
  REOPEN_PATH,
} from '@/ledger/wire';
import type { SyncLink } from '@/vault/sync-link';

import { requestJson } from './http';
import { SyncError } from './sync-error';

/** Twice what the largest vault needs. It ends a round that a server would keep going for ever. */
const CALL_LIMIT = 5_000;

// Records are judged one by one, so that a bad one does not block its page.
const pageSchema = pullReplySchema.extend({ records: z.array(z.unknown()).max(MAX_PAGE_RECORDS) });
const doneSchema = z.object({ ok: z.literal(true) });

type Seen = Pick<SyncLink, 'epoch' | 'history' | 'seenVersion'>;

/** One vault, or one key directory, on a server, for one round of calls. A call fails as `forgot` if the server has lost data. */
export class Remote {
  private calls = 0;

  constructor(
    private readonly address: string,
    private readonly token: string,
    private readonly signal: AbortSignal,
    /** The most that the server has been seen to hold. */
    public seen: Seen = { epoch: null, history: '', seenVersion: 0 },
  ) {}

  async push(request: PushRequest) {
    const reply = await this.call(`${PUSH_PATH}?history=${this.seen.history}`, pushReplySchema, request);
    return this.follow(reply, this.seen.seenVersion);
  }

  /** With `id`, that record alone. */
  async pull(since: number, id?: string) {
    const query = `since=${since}&history=${this.seen.history}${id ? `&id=${id}` : ''}`;
    const page = await this.call(`${PULL_PATH}?${query}`, pageSchema);
    if (page.more && (page.version === since || page.records.length === 0)) throw new SyncError('strange');
    return this.follow(page, page.more ? since : this.seen.seenVersion);
  }

  /** Every page from the start. The next is fetched and read while one is taken. Returns the next `since`. */
  async pullAll<Read>(read: (records: unknown[]) => Promise<Read>, take: (read: Read) => Promise<void>) {
    const fetchPage = async (since: number) => {
      const { records, ...page } = await this.pull(since);
      return { ...page, content: await read(records) };
    };
    for (let page = await fetchPage(0); ;) {
      // Both must have ended before a failure is told, since the caller then frees what they use.
      const [next, taken] = await Promise.allSettled([
        page.more ? fetchPage(page.version) : null,
        take(page.content),
      ]);
      if (taken.status === 'rejected') throw taken.reason;
      if (next.status === 'rejected') throw next.reason;
      if (!next.value) return page.version;
      page = next.value;
    }
  }

  erase = () => this.call(ERASE_PATH, doneSchema, {});

  reopen = () => this.call(REOPEN_PATH, doneSchema, {});

  private follow<Reply extends PushReply>(reply: Reply, lowest: number) {
    const { epoch, history = '', version } = reply;
    if (version < lowest || (this.seen.epoch !== null && epoch !== this.seen.epoch))
      throw new SyncError('forgot');
    this.seen = { epoch, history, seenVersion: Math.max(version, this.seen.seenVersion) };
    return reply;
  }

  private async call<Reply>(path: string, schema: z.ZodType<Reply>, content?: object): Promise<Reply> {
    if (++this.calls > CALL_LIMIT) throw new SyncError('strange');
    const { address, token, signal } = this;
    const body = content && JSON.stringify(content);
    const reply = schema.safeParse(await requestJson(address + path, { token, signal, body }));
    if (!reply.success) throw new SyncError('strange');
    return reply.data;
  }
}
