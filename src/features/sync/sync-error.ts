import { Refusal } from '@/ledger/refusal';

const MESSAGES = {
  unreachable: 'The server could not be reached. Check the connection and the address.',
  busy: 'The server is busy or out of order.',
  limited: 'The server has had too many requests from this network. Try again later.',
  refused: 'The server refused access.',
  erased: 'This vault’s copy on the server has been erased.',
  forgot: 'The server’s records have just been replaced.',
  full: 'The server has no room for more.',
  strange: 'That address does not answer as a sync server should.',
};

export type SyncErrorReason = keyof typeof MESSAGES;

export class SyncError extends Refusal {
  constructor(
    readonly reason: SyncErrorReason,
    /** How long the server asked to be left alone. */
    readonly waitMs = 0,
  ) {
    super(MESSAGES[reason]);
  }
}

export const reasonOf = (error: unknown) => (error instanceof SyncError ? error.reason : null);

/** Trying again is of no use until the owner has looked. */
export const pausesSync = (error: unknown) => reasonOf(error) === 'refused' || reasonOf(error) === 'erased';
