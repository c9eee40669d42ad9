import type { Gate } from '@/vault/gate';

/** A phone's store installs updates. */
export const watchUpdates = (_gate: Gate) => () => {};
