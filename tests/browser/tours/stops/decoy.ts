import { first } from './steps';

/** Reached only from the Home of a vault whose decoy is stale. */
export const TOP_UP_STOP = { 'top-up': [first(/missing days|top up/i)] };
