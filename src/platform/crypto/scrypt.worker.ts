import { scrypt } from 'hash-wasm';

import type { ScryptCost } from '../device.types';

export type ScryptJob = { secret: Uint8Array; salt: Uint8Array; cost: ScryptCost; length: number };

const reply = (result: unknown) => self.postMessage(result);

self.onmessage = ({ data: { secret, salt, cost, length } }: MessageEvent<ScryptJob>) =>
  scrypt({
    password: secret,
    salt,
    costFactor: cost.n,
    blockSize: cost.r,
    parallelism: cost.p,
    hashLength: length,
    outputType: 'binary',
  }).then(reply, reply);
