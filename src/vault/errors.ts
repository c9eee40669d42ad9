/** Stored bytes are missing, altered or out of place. */
export class DamagedStore extends Error {}

/** SQLite names a damaged file only in its message. */
export const isCorruption = (error: unknown) => /not a database|malformed/.test(String(error));

/** SQLite, browsers, Android and iOS each have their own words for it. */
export const isDiskFull = (error: unknown) =>
  /disk is full|QuotaExceeded|No space (left|available)|enough space|out of space/i.test(String(error));

/** The vault was locked before this work finished. Nobody is left to tell. */
export class VaultLocked extends Error {}

/** The key does not open the slot's first block: damage, or a slot that is not this key's. */
export class ManifestClosed extends DamagedStore {}
