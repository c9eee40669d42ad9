/** Stored bytes are missing, altered or out of place. */
export class DamagedStore extends Error {}

/** The vault was locked before this work finished. Nobody is left to tell. */
export class VaultLocked extends Error {}
