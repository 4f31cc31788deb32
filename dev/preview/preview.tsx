import { App } from '@self-care/app/src/App';
import { appearance } from '@self-care/app/src/device/appearance';
import { appState } from '@self-care/app/src/device/appState';
import { clock } from '@self-care/app/src/device/clock';
import { haptics } from '@self-care/app/src/device/haptics';
import { links } from '@self-care/app/src/device/links';
import { readLocale } from '@self-care/app/src/device/locale';
import { random } from '@self-care/app/src/device/random';
import type { Services } from '@self-care/app/src/services';
import { registerRootComponent } from 'expo';
import { trialBilling } from '../fakes/trialBilling';
import { browserStandIns } from './browserStandIns';

const services: Services = {
  ...browserStandIns,
  appearance: { ...appearance, applyTheme: () => {}, hideFromAppSwitcher: async () => {} },
  appState,
  billing: trialBilling,
  clock,
  haptics,
  links,
  locale: readLocale(),
  random,
  server: { url: String(process.env.EXPO_PUBLIC_API_URL), fetch: (url, init) => fetch(url, init) },
};

registerRootComponent(() => <App services={services} />);
