import { addEventListener, configure, refresh } from '@react-native-community/netinfo';
import { appState } from './appState';

export type Network = { isOnline(): boolean; onChange(listener: () => void): () => void };

export function createNetwork(): Network {
  // By default the library tests the connection by calling Google.
  configure({ reachabilityShouldRun: () => false });

  const listeners = new Set<() => void>();
  let isOnline = true;

  addEventListener(({ isConnected }) => {
    const wasOnline = isOnline;
    // Null means unknown, and then it is worth trying.
    isOnline = isConnected !== false;
    if (isOnline !== wasOnline) for (const listener of listeners) listener();
  });
  // iOS reports nothing that changes in the background, which could leave the app offline for good.
  appState.onChange((state) => state === 'active' && refresh());

  return {
    isOnline: () => isOnline,
    onChange(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
