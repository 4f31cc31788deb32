import { waitFor } from '@testing-library/react-native';
import { setSwitch } from './actions';
import { openSettings } from './settings';

/** On the screen where `turnLockOn` leaves the member, so it shows only while unlocked. */
export const CONTENT = 'Biometric lock';

/** The lock is on, and from here on whoever holds the phone fails its prompt. */
export async function turnLockOn(options) {
  const phone = await openSettings(options);
  await setSwitch(CONTENT, true);
  await waitFor(async () => expect(await phone.preferenceStore.read()).toContain('"hasLock":true'));
  phone.biometrics.answer = false;
  return phone;
}
