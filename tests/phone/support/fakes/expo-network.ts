const listeners = new Set();

export function addNetworkStateListener(listener) {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
}

export const setConnected = (isConnected) => listeners.forEach((listener) => listener({ isConnected }));
