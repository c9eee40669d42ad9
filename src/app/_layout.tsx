import { watchForCrashes } from '@/features/crash/crash.service';
import { captureBackButton } from '@/platform/ui/back-button';

export { CrashScreen as ErrorBoundary } from '@/features/crash/components/crash-screen';
export { AppRoot as default } from '@/features/shell/components/app-root';

watchForCrashes();
captureBackButton();
