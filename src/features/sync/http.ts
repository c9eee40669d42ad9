import { SYNC_FAILURE_STATUS } from '@/ledger/wire';

import { SyncError, type SyncErrorReason } from './sync-error';

const SILENCE_MS = 90_000;
/** `fetch` tells nothing of an upload's progress, so one gets the time that it needs at 32 kbit/s. */
const SLOWEST_BYTES_PER_MS = 4;

const REASONS: Record<number, SyncErrorReason> = {
  [SYNC_FAILURE_STATUS.unauthenticated]: 'refused',
  403: 'refused',
  [SYNC_FAILURE_STATUS['history-changed']]: 'forgot',
  [SYNC_FAILURE_STATUS.erased]: 'erased',
  [SYNC_FAILURE_STATUS['over-quota']]: 'full',
  [SYNC_FAILURE_STATUS['rate-limited']]: 'limited',
};

const errorOf = ({ status, headers }: Response) =>
  new SyncError(
    REASONS[status] ?? (status >= 500 ? 'busy' : 'strange'),
    (Number(headers.get('retry-after')) || 0) * 1000,
  );

function unreachable(): never {
  throw new SyncError('unreachable');
}

async function readText({ body }: Response, onBytes: () => void) {
  const reader = body?.getReader();
  const decoder = new TextDecoder();
  for (let text = ''; ;) {
    onBytes();
    const piece = await reader?.read().catch(unreachable);
    if (!piece || piece.done) return text;
    // The protocol is ASCII, so no character spans two pieces.
    text += decoder.decode(piece.value);
  }
}

type Request = { token: string; signal: AbortSignal; body?: string };

/** Posts `body`, or gets without one, and returns the reply's JSON. Only silence times out, however slow the link. */
export async function requestJson(url: string, { token, signal, body }: Request): Promise<unknown> {
  const request = new AbortController();
  const abort = () => request.abort();
  let timer = setTimeout(abort, SILENCE_MS + (body?.length ?? 0) / SLOWEST_BYTES_PER_MS);
  signal.addEventListener('abort', abort);
  try {
    if (signal.aborted) abort();
    const response = await fetch(url, {
      method: body ? 'POST' : 'GET',
      headers: { authorization: `Bearer ${token}`, ...(body && { 'content-type': 'application/json' }) },
      body,
      // A cookie would tie two vaults together, and a redirect could lead off HTTPS.
      credentials: 'omit',
      redirect: 'error',
      signal: request.signal,
    }).catch(unreachable);
    const text = await readText(response, () => {
      clearTimeout(timer);
      timer = setTimeout(abort, SILENCE_MS);
    });
    if (!response.ok) throw errorOf(response);
    return JSON.parse(text);
  } catch (error) {
    throw error instanceof SyntaxError ? new SyncError('strange') : error;
  } finally {
    clearTimeout(timer);
    signal.removeEventListener('abort', abort);
  }
}
