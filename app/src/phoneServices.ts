import { appearance } from './device/appearance';
import { appState } from './device/appState';
import { biometrics } from './device/biometrics';
import { clock } from './device/clock';
import { databaseFiles } from './device/databaseFiles';
import { dialogs } from './device/dialogs';
import { haptics } from './device/haptics';
import { links } from './device/links';
import { readLocale } from './device/locale';
import { createNetwork } from './device/network';
import { preferenceStore } from './device/preferenceStore';
import { random } from './device/random';
import { secureStore } from './device/secureStore';
import type { Services } from './services';

export function createPhoneServices(apiUrl: string): Omit<Services, 'billing'> {
  return {
    appearance,
    appState,
    biometrics,
    clock,
    databaseFiles,
    dialogs,
    haptics,
    links,
    locale: readLocale(),
    network: createNetwork(),
    preferenceStore,
    random,
    secureStore,
    server: { url: apiUrl, fetch: (url, init) => fetch(url, init) },
  };
}
