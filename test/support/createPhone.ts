import { randomBytes, randomUUID } from 'node:crypto';
import { fakeBilling } from '../fakes/fakeBilling';
import { fakeClock } from '../fakes/fakeClock';
import { fakeNetwork } from '../fakes/fakeNetwork';
import { fakeBiometrics, fakeDialogs } from '../fakes/fakePrompts';
import { fakePreferenceStore, fakeSecureStore } from '../fakes/fakeStores';
import { createListeners } from '../fakes/listeners';
import { fakeDatabaseFiles } from '../fakes/nodeSqlite';
import { realFetch, serverUrl } from './sharedServer';

/** A phone with the app freshly installed: the app's services, with handles for a test to pull. */
export function createPhone(overrides = {}) {
  const network = fakeNetwork(realFetch);
  const appStateListeners = createListeners();
  const opened = [];

  return {
    appearance: {
      loadFonts: async () => {},
      applyTheme: () => {},
      hideFromAppSwitcher: async () => {},
    },
    appState: { onChange: appStateListeners.add, set: appStateListeners.notify },
    billing: fakeBilling(),
    biometrics: fakeBiometrics(),
    clock: fakeClock(),
    databaseFiles: fakeDatabaseFiles(),
    dialogs: fakeDialogs(),
    haptics: { tap: () => {} },
    links: {
      opened,
      open: async (url) => void opened.push(url),
      openPhoneSettings: async () => void opened.push('phone settings'),
    },
    locale: { regionCode: 'US', uses24HourClock: true },
    network,
    preferenceStore: fakePreferenceStore(),
    random: { id: () => randomUUID(), bytes: (count) => new Uint8Array(randomBytes(count)) },
    secureStore: fakeSecureStore(),
    server: { url: serverUrl(), fetch: network.fetch },
    ...overrides,
  };
}
