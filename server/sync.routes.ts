import { hash } from 'node:crypto';

import cors from '@fastify/cors';
import type { FastifyError, FastifyInstance, FastifyRequest } from 'fastify';
import type { z } from 'zod';

import {
  ERASE_PATH,
  MAX_PUSH_BYTES,
  MAX_PUSH_RECORDS,
  PULL_PATH,
  pullQuerySchema,
  PUSH_PATH,
  pushQuerySchema,
  pushRequestSchema,
  REOPEN_PATH,
  SYNC_FAILURE_STATUS,
  syncTokenSchema,
} from '../src/ledger/wire';
import { logFault, SyncFailure } from './failure';
import { addressLimits } from './rate-limits';
import type { ServerSettings } from './settings';
import type { RecordStore } from './storage/store';

function tokenHash({ headers }: FastifyRequest) {
  const token = syncTokenSchema.safeParse(/^Bearer (.*)$/i.exec(headers.authorization ?? '')?.[1]);
  if (!token.success) throw new SyncFailure('unauthenticated', 'Send the vault id as a bearer token.');
  // The token is 256 random bits, so it needs no salt or stretching.
  return hash('sha256', token.data);
}

function parse<Value>(schema: z.ZodType<Value>, input: unknown) {
  const parsed = schema.safeParse(input);
  if (parsed.success) return parsed.data;
  const issue = parsed.error.issues[0]!;
  const oversized = issue.code === 'too_big' && issue.origin !== 'int';
  throw new SyncFailure(
    oversized ? 'too-large' : 'malformed',
    `${issue.path.join('.') || 'body'}: ${issue.message}`,
  );
}

/** Counts before validating: listing the faults of millions of tiny items would exhaust the memory. */
function parsePush(body: unknown) {
  const { records } = Object(body) as { records?: unknown };
  if (Array.isArray(records) && records.length > MAX_PUSH_RECORDS) {
    throw new SyncFailure('too-large', `Push at most ${MAX_PUSH_RECORDS} records at a time.`);
  }
  return parse(pushRequestSchema, body);
}

function asFailure(error: FastifyError) {
  if (error instanceof SyncFailure) return error;
  const { statusCode = 500 } = error;
  if (statusCode === 413)
    return new SyncFailure('too-large', `Push at most ${MAX_PUSH_BYTES} bytes at a time.`);
  if (statusCode < 500) return new SyncFailure('malformed', 'Send JSON, as application/json.');
  logFault('A request', error);
  return new SyncFailure('unavailable', 'The server cannot reach its storage. Try again later.');
}

export async function syncRoutes(
  app: FastifyInstance,
  { store, settings }: { store: RecordStore; settings: ServerSettings },
) {
  app.addHook('onSend', async (_request, reply) => {
    reply.headers({ 'cache-control': 'no-store', 'x-content-type-options': 'nosniff' });
  });
  app.setErrorHandler((error: FastifyError, _request, reply) => {
    const { code, message } = asFailure(error);
    return reply.code(SYNC_FAILURE_STATUS[code]).send({ code, message });
  });

  // Any origin may call: the token is the only credential, and no browser sends it unasked.
  await app.register(cors, {
    methods: ['GET', 'POST'],
    allowedHeaders: ['authorization', 'content-type'],
    exposedHeaders: ['retry-after'],
    maxAge: 7_200,
  });
  const { limitCalls, limitNewVaults } = await addressLimits(app, settings);

  // These run before the body is read.
  const onRequest = [limitCalls, async (request: FastifyRequest) => void tokenHash(request)];

  app.post(PUSH_PATH, { onRequest, bodyLimit: MAX_PUSH_BYTES }, async (request, reply) => {
    const push = { ...parse(pushQuerySchema, request.query), ...parsePush(request.body) };
    return store.push(tokenHash(request), push, () => limitNewVaults(request, reply));
  });
  app.get(PULL_PATH, { onRequest }, async (request, reply) => {
    const page = await store.pull(tokenHash(request), parse(pullQuerySchema, request.query));
    return reply.type('application/json').send(page);
  });
  app.post(ERASE_PATH, { onRequest }, async (request) => {
    await store.erase(tokenHash(request));
    return { ok: true };
  });
  app.post(REOPEN_PATH, { onRequest }, async (request) => {
    await store.reopen(tokenHash(request));
    return { ok: true };
  });
  app.get('/health', async () => {
    await store.ping();
    return { ok: true };
  });
}
