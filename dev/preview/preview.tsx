import { App } from '@self-care/app/src/App';
import { appearance } from '@self-care/app/src/device/appearance';
import { appState } from '@self-care/app/src/device/appState';
import { appVersion } from '@self-care/app/src/device/appVersion';
import { createPlayer } from '@self-care/app/src/device/audio/player';
import { speech } from '@self-care/app/src/device/audio/speech';
import { cipher } from '@self-care/app/src/device/cipher';
import { clock } from '@self-care/app/src/device/clock';
import { haptics } from '@self-care/app/src/device/haptics';
import { links } from '@self-care/app/src/device/links';
import { readLocale } from '@self-care/app/src/device/locale';
import { Picture } from '@self-care/app/src/device/photos/Picture';
import { random } from '@self-care/app/src/device/random';
import type { Services } from '@self-care/app/src/services';
import { registerRootComponent } from 'expo';
import { trialBilling } from '../fakes/trialBilling';
import { documentPicker, pdf, sharing } from './browserDocuments';
import { files, urlOf } from './browserFiles';
import { photos } from './browserPhotos';
import { recorder } from './browserRecorder';
import { browserStandIns } from './browserStandIns';
import { PdfPreview, RichEditor } from './browserViews';

const services: Services = {
  ...browserStandIns,
  appearance: { ...appearance, applyTheme: () => {}, hideFromAppSwitcher: async () => {} },
  appState,
  appVersion,
  billing: trialBilling,
  cipher,
  clock,
  documentPicker,
  files,
  haptics,
  links,
  locale: readLocale(),
  pdf,
  photos,
  player: createPlayer(urlOf, browserStandIns.keepAwake),
  random,
  recorder,
  server: { url: String(process.env.EXPO_PUBLIC_API_URL), fetch: (url, init) => fetch(url, init) },
  sharing,
  speech,
  AppleButton: () => null,
  PdfPreview,
  Picture,
  RichEditor,
};

registerRootComponent(() => <App services={services} />);
