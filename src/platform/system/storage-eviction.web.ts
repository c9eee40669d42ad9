// Some browsers ask the owner, who may never answer.
let granted = false;

export const storageMayBeEvicted = (): boolean => !granted;

export async function requestPersistentStorage(): Promise<void> {
  granted = await navigator.storage.persist();
}
