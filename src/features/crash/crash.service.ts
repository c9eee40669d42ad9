import { startCrashReports } from '@/platform/system/crash-reports';
import { VaultLocked } from '@/vault/errors';

/** Work that a lock cuts short has not failed. */
export const watchForCrashes = () => startCrashReports((thrown) => thrown instanceof VaultLocked);
