import { Linking } from 'react-native';

export type Links = {
  /** Rejects where no app can open it, as on a tablet that cannot call. */
  open(url: string): Promise<void>;
  openPhoneSettings(): Promise<void>;
};

export const links: Links = {
  open: (url) => Linking.openURL(url),
  openPhoneSettings: () => Linking.openSettings(),
};
