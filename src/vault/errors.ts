/** Stored bytes are missing, altered or out of place. */
export class DamagedStore extends Error {}

/** The vault was locked before this work finished. Nobody is left to tell. */
export class VaultLocked extends Error {}

/** The key does not open the slot's first block: damage, or a slot that is not this key's. */
export class ManifestClosed extends DamagedStore {}
