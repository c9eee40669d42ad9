type Sentry = typeof import('./crash-reports-sentry');

let sentry: Sentry | undefined;

/** Does nothing unless the build has a DSN; without one, the bundler leaves Sentry's code out altogether. */
export function startCrashReports(isExpected: (thrown: unknown) => boolean): void {
  if (process.env.EXPO_PUBLIC_SENTRY_DSN) {
    // eslint-disable-next-line @typescript-eslint/no-require-imports
    sentry = require('./crash-reports-sentry') as Sentry;
    sentry.connect(process.env.EXPO_PUBLIC_SENTRY_DSN, isExpected);
  }
}

export function reportCrash(error: unknown): void {
  sentry?.captureException(error);
}
