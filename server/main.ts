import { join, resolve } from 'node:path';
import { parseArgs } from 'node:util';

import { createServer } from './app';
import { readSettings } from './settings';
import { openStore } from './storage/store';
import { webRoutes } from './web.routes';

const USAGE = `Usage: private-finance-tracker [--sync-only]

Serves Alcove and its sync server; with --sync-only, the sync server alone.

  PORT          port to listen on (8420)
  HOST          address to listen on (127.0.0.1)
  DATA_DIR      folder of the sync database (~/.alcove)
  DATABASE_URL  a PostgreSQL database to use instead`;

const SHUTDOWN_GRACE_MS = 5_000;

async function main() {
  const { values: flags } = parseArgs({
    options: { 'sync-only': { type: 'boolean' }, help: { type: 'boolean', short: 'h' } },
  });
  if (flags.help) return console.log(USAGE);

  const settings = readSettings(process.env);
  const app = createServer(await openStore(settings), settings);
  if (!flags['sync-only']) app.register(webRoutes, { root: join(__dirname, '../dist/web') });

  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => {
      setTimeout(() => app.server.closeAllConnections(), SHUTDOWN_GRACE_MS).unref();
      void app.close();
    });
  }

  const address = await app.listen({ host: settings.HOST, port: settings.PORT });
  console.log(`${flags['sync-only'] ? 'The sync server' : 'Alcove'} is at ${address}`);
  console.log(`Synced records go to ${settings.DATABASE_URL ? 'PostgreSQL' : resolve(settings.DATA_DIR)}`);
}

main().catch((error: NodeJS.ErrnoException) => {
  const cause = error.code === 'EADDRINUSE' ? 'the port is in use. Free it, or set PORT.' : error.message;
  console.error(`Cannot start: ${cause || error.code}`);
  process.exit(1);
});
