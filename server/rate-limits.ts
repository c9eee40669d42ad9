import { isIPv6 } from 'node:net';

import rateLimit from '@fastify/rate-limit';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';

import { SyncFailure } from './failure';
import type { ServerSettings } from './settings';

const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;

/** One IPv6 subscriber has a whole /64 of addresses, so they count as one. */
function networkOf({ ip }: FastifyRequest) {
  if (!isIPv6(ip) || ip.includes('.')) return ip;
  const [head = [], tail = []] = ip.split('::').map((half) => half.split(':').filter(Boolean));
  const groups = [...head, ...Array<string>(8 - head.length - tail.length).fill('0'), ...tail];
  return groups.slice(0, 4).join(':');
}

/** What one address may do. The counts stay in this instance's memory. */
export async function addressLimits(app: FastifyInstance, settings: ServerSettings) {
  await app.register(rateLimit, {
    global: false,
    max: settings.REQUESTS_PER_MINUTE,
    timeWindow: MINUTE_MS,
    keyGenerator: networkOf,
    errorResponseBuilder: () => new SyncFailure('rate-limited', 'Too many requests. Wait a minute.'),
  });
  const countVault = app.createRateLimit({ max: settings.NEW_VAULTS_PER_DAY, timeWindow: DAY_MS });

  return {
    limitCalls: app.rateLimit(),
    async limitNewVaults(request: FastifyRequest, reply: FastifyReply) {
      const count = await countVault(request);
      if (count.isAllowed || !count.isExceeded) return;
      reply.header('retry-after', count.ttlInSeconds);
      throw new SyncFailure('rate-limited', 'This address has made too many new vaults today.');
    },
  };
}
