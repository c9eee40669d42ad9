/** A phone erases an app's files only when the app is removed. */
export const storageMayBeEvicted = (): boolean => false;

export async function requestPersistentStorage(): Promise<void> {}
