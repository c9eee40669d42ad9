import fastify from 'fastify';

import type { ServerSettings } from './settings';
import type { RecordStore } from './storage/store';
import { syncRoutes } from './sync.routes';

/** The sync API over `store`, which it closes when it stops. It logs no requests. */
export function createServer(store: RecordStore, settings: ServerSettings) {
  const app = fastify({ trustProxy: settings.TRUSTED_PROXIES, requestTimeout: 600_000 });
  app.register(syncRoutes, { store, settings });
  app.addHook('onClose', () => store.close());

  // Closing waits for every connection, and one that was busy at that moment would idle for a minute.
  app.addHook('onSend', async (_request, reply) => {
    if (!app.server.listening) reply.header('connection', 'close');
  });
  return app;
}
