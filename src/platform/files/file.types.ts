/** A file that is read a piece at a time, since it may not fit in memory. */
export type ReadableFile = { size: number; read(offset: number, length: number): Promise<Uint8Array> };

export type PickedFile = ReadableFile & { name: string; release(): void };

/** A piece follows the last one, or replaces an earlier one of the same length. */
export type WritableFile = { write(offset: number, bytes: Uint8Array): void; finish(): ReadableFile };

export type OutgoingFile = WritableFile & { share(): Promise<void>; discard(): void };
