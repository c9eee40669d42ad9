import { type ErrorEvent, getClient, init, type StackFrame } from '@sentry/react-native';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

export { captureException } from '@sentry/react-native';

// The two hooks for uncaught errors. Every other integration adds context, breadcrumbs or sessions.
const KEPT_INTEGRATIONS = ['ReactNativeErrorHandlers', 'GlobalHandlers'];
const CODE_FILE = /[\w.-]+\.(?:[jt]sx?|bundle|jsbundle)(?=$|\?)/;

function framesOf({ stack = '', message }: Error): StackFrame[] {
  // A stack opens with the message, whose lines can pass for frames. One that was reworded is not trusted.
  const start = stack.indexOf(message);
  const calls = start < 0 ? (/^\w*Error\b/.test(stack) ? '' : stack) : stack.slice(start + message.length);
  const frames = getClient()?.getOptions().stackParser(calls) ?? [];
  return frames.flatMap(({ filename = '', function: name, lineno, colno }) => {
    const file = CODE_FILE.exec(filename)?.[0];
    return file ? [{ filename: `app:///${file}`, function: name, lineno, colno }] : [];
  });
}

/** Built from nothing, so that whatever a later SDK adds to an event stays on the device too. */
function typeAndStackOnly({ event_id, timestamp, level, release }: ErrorEvent, thrown: unknown): ErrorEvent {
  const exception =
    thrown instanceof Error
      ? {
          type: /^\w*(Error|Exception)$/.test(thrown.name) ? thrown.name : 'Error',
          stacktrace: { frames: framesOf(thrown) },
        }
      : { type: 'NonError' };
  return {
    type: undefined,
    event_id,
    timestamp,
    level,
    release,
    platform: 'javascript',
    tags: { os: Platform.OS },
    exception: { values: [exception] },
  };
}

export function connect(dsn: string, isExpected: (thrown: unknown) => boolean): void {
  init({
    dsn,
    // Sentry would ask its native SDK, which is off.
    release: `${Constants.expoConfig?.slug}@${Constants.expoConfig?.version}`,
    // The native SDKs queue events on disk and do not pass them through beforeSend.
    enableNative: false,
    enableNativeNagger: false,
    enableAutoSessionTracking: false,
    enableAutoPerformanceTracing: false,
    sendClientReports: false,
    sendDefaultPii: false,
    maxBreadcrumbs: 0,
    integrations: (all) => all.filter(({ name }) => KEPT_INTEGRATIONS.includes(name)),
    beforeSend: (event, { originalException: thrown }) =>
      isExpected(thrown) ? null : typeAndStackOnly(event, thrown),
  });
}
