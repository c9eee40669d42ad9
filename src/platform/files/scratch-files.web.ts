/** In a browser, pictures and backups pass through memory only. */
export function sweepScratchFiles(): void {}

export function spareSharedFiles(): void {}
