import { z } from 'zod';

import { Refusal } from '@/ledger/refusal';
import {
  MAX_PAGE_RECORDS,
  PULL_PATH,
  pullReplySchema,
  PUSH_PATH,
  type PushReply,
  pushReplySchema,
  SYNC_FAILURE_STATUS,
  type WireRecord,
} from '@/ledger/wire';

const TIMEOUT_MS = 90_000;
/** Twice what the largest vault needs. It ends a round that a server would keep going for ever. */
const CALL_LIMIT = 5_000;

const MESSAGES = {
  unreachable: 'The server could not be reached. Check the connection and the address.',
  busy: 'The server is busy or out of order.',
  refused: 'The server refused access.',
  full: 'The server has no room for more.',
  strange: 'That address does not answer as a sync server should.',
};

export class SyncError extends Refusal {
  constructor(
    readonly reason: keyof typeof MESSAGES,
    /** How long the server asked to be left alone. */
    readonly waitMs = 0,
  ) {
    super(MESSAGES[reason]);
  }
}

export const isRefused = (error: unknown) => error instanceof SyncError && error.reason === 'refused';

function errorOf({ status, headers }: Response) {
  if (status === 401 || status === 403) return new SyncError('refused');
  if (status === SYNC_FAILURE_STATUS['over-quota']) return new SyncError('full');
  if (status === SYNC_FAILURE_STATUS['rate-limited'] || status >= 500)
    return new SyncError('busy', (Number(headers.get('retry-after')) || 0) * 1000);
  return new SyncError('strange');
}

// Records are judged one by one, so that a bad one does not block its page.
const pageSchema = pullReplySchema.extend({ records: z.array(z.unknown()).max(MAX_PAGE_RECORDS) });

export type Page = z.infer<typeof pageSchema>;

/** One vault, or one key directory, on a server, for one round of calls. Every failure is a `SyncError`. */
export class Remote {
  private calls = 0;

  constructor(
    private readonly address: string,
    private readonly token: string,
    private readonly signal: AbortSignal,
  ) {}

  push = (records: WireRecord[]) => this.call(PUSH_PATH, pushReplySchema, JSON.stringify({ records }));

  async pull(since: number): Promise<Page> {
    const page = await this.call(`${PULL_PATH}?since=${since}`, pageSchema);
    if (page.more && (page.version === since || page.records.length === 0)) throw new SyncError('strange');
    return page;
  }

  /** Every page from the start, all of one history. The next is fetched and read while one is taken. Returns the last. */
  async pullAll<Read>(
    read: (records: unknown[]) => Promise<Read>,
    take: (read: Read) => Promise<void>,
  ): Promise<PushReply> {
    const fetchAfter = async (before?: PushReply) => {
      const { records, ...page } = await this.pull(before?.version ?? 0);
      if (before && (page.epoch !== before.epoch || page.version < before.version))
        throw new SyncError('busy');
      return { ...page, content: await read(records) };
    };
    for (let page = await fetchAfter(); ;) {
      // Both must have ended before a failure is told, since the caller then frees what they use.
      const [next, taken] = await Promise.allSettled([
        page.more ? fetchAfter(page) : null,
        take(page.content),
      ]);
      if (taken.status === 'rejected') throw taken.reason;
      if (next.status === 'rejected') throw next.reason;
      if (!next.value) return page;
      page = next.value;
    }
  }

  private async call<Reply>(path: string, schema: z.ZodType<Reply>, body?: string): Promise<Reply> {
    if (++this.calls > CALL_LIMIT) throw new SyncError('strange');
    const request = new AbortController();
    const abort = () => request.abort();
    const timer = setTimeout(abort, TIMEOUT_MS);
    this.signal.addEventListener('abort', abort);
    try {
      if (this.signal.aborted) abort();
      const response = await fetch(this.address + path, {
        method: body ? 'POST' : 'GET',
        headers: {
          authorization: `Bearer ${this.token}`,
          ...(body && { 'content-type': 'application/json' }),
        },
        body,
        // A cookie would tie two vaults together, and a redirect could lead off HTTPS.
        credentials: 'omit',
        redirect: 'error',
        signal: request.signal,
      });
      const text = await response.text();
      if (!response.ok) throw errorOf(response);
      return schema.parse(JSON.parse(text));
    } catch (error) {
      if (error instanceof SyncError) throw error;
      throw new SyncError(
        error instanceof SyntaxError || error instanceof z.ZodError ? 'strange' : 'unreachable',
      );
    } finally {
      clearTimeout(timer);
      this.signal.removeEventListener('abort', abort);
    }
  }
}
