import { act } from '@testing-library/react-native/pure';
import { AppState } from 'react-native';

const listeners = new Set<(status: string) => void>();

/** React Native's own mock drops its listeners. */
export function fakeAppState() {
  AppState.currentState = 'active';
  AppState.addEventListener.mockImplementation((event, listener) => {
    if (event === 'change') listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
}

/** Sends the app through these states: 'inactive' (iOS only), 'background' or 'active'. */
export async function moveApp(...statuses) {
  for (const status of statuses) {
    AppState.currentState = status;
    await act(async () => [...listeners].forEach((listener) => listener(status)));
  }
}
