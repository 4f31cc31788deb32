import { type ComponentType, createContext, use } from 'react';
import type { Server } from './api/api';
import type { Appearance } from './device/appearance';
import type { AppleButtonProps } from './device/AppleButton';
import type { AppleSignIn } from './device/appleSignIn';
import type { AppState } from './device/appState';
import type { Player } from './device/audio/player';
import type { Recorder } from './device/audio/recorder';
import type { Speech } from './device/audio/speech';
import type { Billing } from './device/billing';
import type { Biometrics } from './device/biometrics';
import type { Cipher } from './device/cipher';
import type { Clock } from './device/clock';
import type { Crashes } from './device/crashes';
import type { DatabaseFiles } from './device/databaseFiles';
import type { Dialogs } from './device/dialogs';
import type { DocumentPicker } from './device/documentPicker';
import type { RichEditorProps } from './device/editor/editorProps';
import type { Files } from './device/files/files';
import type { Haptics } from './device/haptics';
import type { KeepAwake } from './device/keepAwake';
import type { Links } from './device/links';
import type { Locale } from './device/locale';
import type { Network } from './device/network';
import type { Pdf } from './device/pdf';
import type { PdfPreviewProps } from './device/PdfPreview';
import type { Photos } from './device/photos/photos';
import type { PictureProps } from './device/photos/Picture';
import type { PreferenceStore } from './device/preferenceStore';
import type { Random } from './device/random';
import type { Reminders } from './device/reminders/reminders';
import type { SecureStore } from './device/secureStore';
import type { Sharing } from './device/sharing';

/** Everything that reaches outside the process. An entry point builds it and hands it in. */
export type Services = {
  appearance: Appearance;
  appleSignIn: AppleSignIn;
  appState: AppState;
  appVersion: string;
  billing: Billing;
  biometrics: Biometrics;
  cipher: Cipher;
  clock: Clock;
  crashes: Crashes;
  databaseFiles: DatabaseFiles;
  dialogs: Dialogs;
  documentPicker: DocumentPicker;
  files: Files;
  haptics: Haptics;
  keepAwake: KeepAwake;
  links: Links;
  locale: Locale;
  network: Network;
  pdf: Pdf;
  photos: Photos;
  player: Player;
  preferenceStore: PreferenceStore;
  random: Random;
  recorder: Recorder;
  reminders: Reminders;
  secureStore: SecureStore;
  server: Server;
  sharing: Sharing;
  speech: Speech;
  // Native views, which neither a test nor a browser has.
  AppleButton: ComponentType<AppleButtonProps>;
  PdfPreview: ComponentType<PdfPreviewProps>;
  Picture: ComponentType<PictureProps>;
  RichEditor: ComponentType<RichEditorProps>;
};

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices needs <App> above it.');
  return services;
}
