import { request } from 'node:http';

/** The phone's `fetch` is native too. This one speaks to loopback through Node. */
export const nodeFetch = (url, { method, headers, body }) =>
  new Promise((resolve, reject) => {
    request(url, { method, headers }, (reply) => {
      let text = '';
      reply.on('data', (chunk) => (text += chunk));
      reply.on('end', () =>
        resolve({
          ok: reply.statusCode === 200,
          status: reply.statusCode,
          headers: { get: (name) => reply.headers[name.toLowerCase()] ?? null },
          text: async () => text,
        }),
      );
    })
      .on('error', reject)
      .end(body);
  });
