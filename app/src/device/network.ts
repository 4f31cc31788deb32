import { addEventListener, configure, refresh } from '@react-native-community/netinfo';
import { createObservable } from '../observable';
import { appState } from './appState';

export type Network = { isOnline(): boolean; onChange(listener: () => void): () => void };

export function createNetwork(): Network {
  // By default the library tests the connection by calling Google.
  configure({ reachabilityShouldRun: () => false });

  const online = createObservable(true);
  addEventListener(({ isConnected }) => {
    // Null means unknown, and then it is worth trying.
    const isOnline = isConnected !== false;
    if (isOnline !== online.get()) online.set(isOnline);
  });
  // iOS reports nothing that changes in the background, which could leave the app offline for good.
  appState.onChange((state) => state === 'active' && refresh());

  return { isOnline: online.get, onChange: online.subscribe };
}
