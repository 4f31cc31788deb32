import { appearance } from './device/appearance';
import { AppleButton } from './device/AppleButton';
import { appleSignIn } from './device/appleSignIn';
import { appState } from './device/appState';
import { appVersion } from './device/appVersion';
import { createPlayer } from './device/audio/player';
import { recorder } from './device/audio/recorder';
import { speech } from './device/audio/speech';
import { biometrics } from './device/biometrics';
import { cipher } from './device/cipher';
import { clock } from './device/clock';
import { crashes } from './device/crashes';
import { databaseFiles } from './device/databaseFiles';
import { dialogs } from './device/dialogs';
import { documentPicker } from './device/documentPicker';
import { RichEditor } from './device/editor/RichEditor';
import { uriOf } from './device/files/disk';
import { files } from './device/files/files';
import { haptics } from './device/haptics';
import { keepAwake } from './device/keepAwake';
import { links } from './device/links';
import { readLocale } from './device/locale';
import { createNetwork } from './device/network';
import { pdf } from './device/pdf';
import { PdfPreview } from './device/PdfPreview';
import { photos } from './device/photos/photos';
import { Picture } from './device/photos/Picture';
import { preferenceStore } from './device/preferenceStore';
import { random } from './device/random';
import { createReminders } from './device/reminders/reminders';
import { secureStore } from './device/secureStore';
import { sharing } from './device/sharing';
import type { Services } from './services';

export function createPhoneServices(apiUrl: string): Omit<Services, 'billing'> {
  return {
    appearance,
    appleSignIn,
    appState,
    appVersion,
    biometrics,
    cipher,
    clock,
    crashes,
    databaseFiles,
    dialogs,
    documentPicker,
    files,
    haptics,
    keepAwake,
    links,
    locale: readLocale(),
    network: createNetwork(),
    pdf,
    photos,
    player: createPlayer(uriOf, keepAwake),
    preferenceStore,
    random,
    recorder,
    reminders: createReminders(),
    secureStore,
    server: { url: apiUrl, fetch: (url, init) => fetch(url, init) },
    sharing,
    speech,
    AppleButton,
    PdfPreview,
    Picture,
    RichEditor,
  };
}
