import { createContext, use } from 'react';
import type { Server } from './api/api';
import type { Appearance } from './device/appearance';
import type { AppState } from './device/appState';
import type { Billing } from './device/billing';
import type { Biometrics } from './device/biometrics';
import type { Clock } from './device/clock';
import type { DatabaseFiles } from './device/databaseFiles';
import type { Dialogs } from './device/dialogs';
import type { Haptics } from './device/haptics';
import type { Links } from './device/links';
import type { Locale } from './device/locale';
import type { Network } from './device/network';
import type { PreferenceStore } from './device/preferenceStore';
import type { Random } from './device/random';
import type { SecureStore } from './device/secureStore';

/** Everything that reaches outside the process. An entry point builds it and hands it in. */
export type Services = {
  appearance: Appearance;
  appState: AppState;
  billing: Billing;
  biometrics: Biometrics;
  clock: Clock;
  databaseFiles: DatabaseFiles;
  dialogs: Dialogs;
  haptics: Haptics;
  links: Links;
  locale: Locale;
  network: Network;
  preferenceStore: PreferenceStore;
  random: Random;
  secureStore: SecureStore;
  server: Server;
};

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices needs <App> above it.');
  return services;
}
