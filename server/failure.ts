import type { SyncFailureCode } from '../src/ledger/wire';

/** A refusal that the client is told about. */
export class SyncFailure extends Error {
  constructor(
    readonly code: SyncFailureCode,
    message: string,
  ) {
    super(message);
  }
}

/** Logs the kind of error alone: a driver's message can quote values and addresses. */
export function logFault(doing: string, error: Error & { code?: string }) {
  console.error(`${new Date().toISOString()} ${doing} failed: ${error.code ?? error.name}`);
}
