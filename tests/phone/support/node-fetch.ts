import { request } from 'node:http';
import { Readable } from 'node:stream';

/** The phone's `fetch` is native too. This one speaks to loopback through Node, and streams its reply as that does. */
export const nodeFetch = (url, { method, headers, body }) =>
  new Promise((resolve, reject) => {
    request(url, { method, headers }, (reply) =>
      resolve({
        ok: reply.statusCode === 200,
        status: reply.statusCode,
        headers: { get: (name) => reply.headers[name.toLowerCase()] ?? null },
        body: Readable.toWeb(reply),
      }),
    )
      .on('error', reject)
      .end(body);
  });
