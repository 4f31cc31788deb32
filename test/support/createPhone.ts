import { randomBytes, randomUUID } from 'node:crypto';
import { fakeBilling } from '../fakes/fakeBilling';
import { fakeCipher } from '../fakes/fakeCipher';
import { fakeClock } from '../fakes/fakeClock';
import { fakeDocumentPicker, fakePdf, fakeSharing } from '../fakes/fakeDocuments';
import { fakeFiles } from '../fakes/fakeFiles';
import { fakeNetwork } from '../fakes/fakeNetwork';
import { fakePhotos } from '../fakes/fakePhotos';
import { fakeAppleSignIn, fakeBiometrics, fakeDialogs } from '../fakes/fakePrompts';
import { fakeRecorder } from '../fakes/fakeRecorder';
import { fakeReminders } from '../fakes/fakeReminders';
import { fakePlayer, fakeSpeech } from '../fakes/fakeSound';
import { fakePreferenceStore, fakeSecureStore } from '../fakes/fakeStores';
import { fakeCrashes, fakeEditorPage, fakeKeepAwake } from '../fakes/fakeSystem';
import { createListeners } from '../fakes/listeners';
import { fakeDatabaseFiles } from '../fakes/nodeSqlite';
import { realFetch, serverUrl } from './sharedServer';

/** A phone with the app freshly installed: the app's services, with handles for a test to pull. */
export function createPhone(overrides = {}) {
  const network = fakeNetwork(realFetch);
  const appStateListeners = createListeners();
  const appState = { onChange: appStateListeners.add, set: appStateListeners.notify };
  const clock = overrides.clock ?? fakeClock();
  const files = overrides.files ?? fakeFiles(network);
  const opened = [];

  return {
    appearance: {
      loadFonts: async () => {},
      applyTheme: () => {},
      hideFromAppSwitcher: async () => {},
    },
    appleSignIn: fakeAppleSignIn(),
    appState,
    appVersion: '1.0.0',
    billing: fakeBilling(),
    biometrics: fakeBiometrics(),
    cipher: { ...fakeCipher },
    clock,
    crashes: fakeCrashes(),
    databaseFiles: fakeDatabaseFiles(),
    dialogs: fakeDialogs(),
    documentPicker: fakeDocumentPicker(files),
    editorPage: fakeEditorPage(),
    files,
    haptics: { tap: () => {} },
    keepAwake: fakeKeepAwake(),
    links: {
      opened,
      open: async (url) => void opened.push(url),
      openPhoneSettings: async () => void opened.push('phone settings'),
    },
    locale: { regionCode: 'US', uses24HourClock: true },
    network,
    pdf: fakePdf(files),
    photos: fakePhotos(),
    player: fakePlayer({ files, appState }),
    preferenceStore: fakePreferenceStore(),
    random: { id: () => randomUUID(), bytes: (count) => new Uint8Array(randomBytes(count)) },
    recorder: fakeRecorder({ files, clock, appState }),
    reminders: fakeReminders(),
    secureStore: fakeSecureStore(),
    server: { url: serverUrl(), fetch: network.fetch },
    sharing: fakeSharing(files),
    speech: fakeSpeech({ appState }),
    ...overrides,
  };
}
