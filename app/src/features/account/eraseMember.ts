import type { PhonePreferences } from '../../preferences';
import type { Services } from '../../services';
import { eraseVaultFromPhone } from '../vault/eraseVaultFromPhone';
import { eraseMemberDatabase } from './memberDatabase';
import { forgetSession } from './storedSession';

/** Holds the id of a deleted account until `finishErasing` has run to its end. */
const MARK = 'deleted-member';

type Phone = Pick<Services, 'databaseFiles' | 'files' | 'random' | 'secureStore'>;

async function erase(phone: Phone, preferences: PhonePreferences, memberId: string): Promise<void> {
  await forgetSession(phone);
  await eraseMemberDatabase(phone, memberId);
  await eraseVaultFromPhone(phone, memberId);
  await preferences.forgetMember(memberId);
}

/** Removes all that this phone holds of a deleted account. */
export async function eraseMember(
  phone: Phone,
  preferences: PhonePreferences,
  memberId: string,
): Promise<void> {
  await phone.secureStore.write(MARK, memberId);
  await erase(phone, preferences, memberId);
}

/**
 * Runs before anyone's records open. It erases once more, since the app may have been killed
 * half-way, or a file that was still downloading may have arrived afterwards.
 */
export async function finishErasing(phone: Phone, preferences: PhonePreferences): Promise<void> {
  const memberId = await phone.secureStore.read(MARK);
  if (memberId === null) return;
  await erase(phone, preferences, memberId);
  await phone.secureStore.remove(MARK);
}
