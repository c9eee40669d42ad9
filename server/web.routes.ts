import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';

/** The build also writes this into the page, for other hosts. */
export const PAGE_POLICY = [
  "default-src 'none'",
  "script-src 'self' 'wasm-unsafe-eval'",
  "worker-src 'self' blob:",
  "style-src 'self' 'unsafe-inline'",
  "img-src 'self' blob: data:",
  "media-src 'self' blob:",
  "font-src 'self'",
  "manifest-src 'self'",
  // The owner may choose any HTTPS or loopback sync server.
  "connect-src 'self' blob: data: https: http://localhost:* http://127.0.0.1:*",
  "base-uri 'none'",
  "form-action 'none'",
].join('; ');

/** Expo puts a hash of the content in the name of every file under these. */
const HASHED = /^\/(_expo\/static|assets)\//;

/** Serves the web build. The app has one address, and any other page leads there. */
export async function webRoutes(app: FastifyInstance, { root }: { root: string }) {
  app.addHook('onSend', async (request, reply) => {
    const lasting = HASHED.test(request.url) && reply.statusCode < 400;
    reply.headers({
      'cache-control': lasting ? 'public, max-age=31536000, immutable' : 'no-cache',
      'content-security-policy': `${PAGE_POLICY}; frame-ancestors 'none'`,
      'cross-origin-opener-policy': 'same-origin',
      'referrer-policy': 'no-referrer',
      vary: 'accept-encoding',
      'x-content-type-options': 'nosniff',
    });
  });

  // npm gives every packed file one date, so a validator made from it would outlive an upgrade.
  await app.register(fastifyStatic, {
    root,
    preCompressed: true,
    etag: false,
    lastModified: false,
    cacheControl: false,
  });

  app.setNotFoundHandler((request, reply) =>
    request.method === 'GET' && request.headers.accept?.includes('text/html') && !HASHED.test(request.url)
      ? reply.redirect('/')
      : reply.code(404).send('Not found'),
  );
}
