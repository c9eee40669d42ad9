import { router } from 'expo-router';

const handlers = new Set<() => boolean>();

export function onBackPress(handler: () => boolean): () => void {
  handlers.add(handler);
  return () => void handlers.delete(handler);
}

function leaveScreen() {
  if (!router.canGoBack()) return false;
  router.back();
  return true;
}

/**
 * The app keeps two history entries of one address, whatever was opened, and stands on the second. Back lands on the
 * first, and is handled as on Android.
 */
export function captureBackButton(): void {
  const onSecond = () => history.state === true;
  // Browsers skip an entry that was added without a gesture.
  for (const gesture of ['click', 'keydown'])
    window.addEventListener(gesture, () => onSecond() || history.pushState(true, ''), true);

  window.addEventListener('popstate', () => {
    if (onSecond()) return;
    const taken = [leaveScreen, ...handlers].reverse().some((handler) => handler());
    history.go(taken ? 1 : -1);
  });
}
