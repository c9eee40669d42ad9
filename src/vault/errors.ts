/** Stored bytes are missing, altered or out of place. */
export class DamagedStore extends Error {}

/** SQLite names a damaged file only in its message. */
export const isCorruption = (error: unknown) => /not a database|malformed/.test(String(error));

/** The vault was locked before this work finished. Nobody is left to tell. */
export class VaultLocked extends Error {}

/** The key does not open the slot's first block: damage, or a slot that is not this key's. */
export class ManifestClosed extends DamagedStore {}
