import fastify from 'fastify';

import { webRoutes } from './web';

export async function serve(webRoot: string) {
  const app = fastify();
  await app.register(webRoutes, { root: webRoot });
  const address = await app.listen({ host: '127.0.0.1', port: Number(process.env.PORT ?? 8420) });
  console.log(`Alcove is at ${address}`);
}
