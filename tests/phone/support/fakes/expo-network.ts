const listeners = new Set();
let state = { isConnected: true };

const report = () => listeners.forEach((listener) => listener(state));

export function addNetworkStateListener(listener) {
  // iOS starts a path monitor for the first listener, and that reports the present state.
  if (listeners.size === 0) setImmediate(report);
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
}

export const getNetworkStateAsync = async () => state;

export function setConnected(isConnected) {
  state = { isConnected };
  report();
}
