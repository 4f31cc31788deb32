import { AppState as NativeAppState, type AppStateStatus } from 'react-native';

export type AppState = { onChange(listener: (state: AppStateStatus) => void): () => void };

export const appState: AppState = {
  onChange(listener) {
    const subscription = NativeAppState.addEventListener('change', listener);
    return () => subscription.remove();
  },
};
