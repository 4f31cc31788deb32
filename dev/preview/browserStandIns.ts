import { connect } from '@self-care/app/src/device/databaseFiles';
import type { Services } from '@self-care/app/src/services';
import { deleteDatabaseAsync } from 'expo-sqlite';

async function removeDatabase(name: string): Promise<void> {
  localStorage.removeItem(name);
  await deleteDatabaseAsync(name);
}

/** For what a browser lacks. Nothing here is encrypted. */
export const browserStandIns = {
  appleSignIn: { isAvailable: false, signIn: async () => 'cancelled' },
  biometrics: {
    checkAvailability: async () => 'available',
    confirmIdentity: async (reason) => window.confirm(reason),
  },
  crashes: {
    onUncaught(report) {
      const listening = new AbortController();
      window.addEventListener('error', ({ error }) => report(error, false), listening);
      return () => listening.abort();
    },
  },
  databaseFiles: {
    exists: async (name) => localStorage.getItem(name) !== null,
    open(name) {
      localStorage.setItem(name, 'exists');
      return connect(name);
    },
    rename: removeDatabase,
    remove: removeDatabase,
  },
  dialogs: { confirm: async ({ title, message }) => window.confirm(`${title}\n\n${message}`) },
  keepAwake: () => () => {},
  network: {
    isOnline: () => navigator.onLine,
    onChange(listener) {
      const listening = new AbortController();
      window.addEventListener('online', listener, listening);
      window.addEventListener('offline', listener, listening);
      return () => listening.abort();
    },
  },
  preferenceStore: {
    read: async () => localStorage.getItem('preferences'),
    write: async (json) => localStorage.setItem('preferences', json),
  },
  reminders: {
    checkPermission: async () => 'granted',
    askPermission: async () => 'granted',
    replaceAll: async () => {},
    onTap: () => () => {},
  },
  secureStore: {
    read: async (name) => localStorage.getItem(name),
    write: async (name, value) => localStorage.setItem(name, value),
    remove: async (name) => localStorage.removeItem(name),
  },
} satisfies Partial<Services>;
