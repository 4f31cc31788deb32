import { createApi } from '../../app/src/api/api';
import { saveRecord } from '../../app/src/db/writeRecords';
import { openMemberDatabase } from '../../app/src/features/account/memberDatabase';
import { finishOnboarding } from '../../app/src/features/onboarding/onboardingStorage';
import { refreshAccount } from '../../app/src/features/subscription/accountStorage';
import { vaultOf } from '../../app/src/features/vault/vault';
import { runSync } from '../../app/src/sync/runSync';
import { uploadMedia } from '../../app/src/sync/uploadMedia';
import { newEmail } from '../server/newEmail';
import { createPhone } from './createPhone';
import { createSession, setEntitlement } from './sharedServer';

const AGREEMENT = { agreedAt: '2027-01-01T00:00:00.000Z', wording: 1 };
const agreements = { disclaimer: AGREEMENT, healthData: AGREEMENT };

/**
 * A phone just after sign-in, without rendering anything. Pass another phone's `email` for a
 * second phone of the same member. Use `save` and `sync` only while the app is not rendered.
 */
export async function signedInPhone({ email = newEmail(), ...services } = {}) {
  const phone = createPhone(services);
  const session = await createSession(email);
  await phone.preferenceStore.write(JSON.stringify({ agreements }));
  await phone.secureStore.write('session', JSON.stringify(session));
  const db = await openMemberDatabase(phone, session.userId);
  const api = createApi(phone.server, { token: session.token, onSessionEnd: () => {} });

  /** Records, then files, then the entries that waited for those files, as the app does it. */
  async function sync() {
    const outcome = await runSync({ db, api }, phone.files);
    await uploadMedia({ db, api }, phone.files, () => runSync({ db, api }, phone.files));
    return outcome;
  }

  return {
    ...phone,
    ...session,
    email,
    db,
    api,
    vault: vaultOf(phone, { id: session.userId, db, api }),
    save: (collection, id, body) => db.transaction((tx) => saveRecord(tx, collection, id, body)),
    sync,
  };
}

/** A phone that would open on Today. */
export async function onboardedPhone({
  entitlement = 'active',
  concerns = ['stress'],
  values = ['Kindness', 'Family', 'Health', 'Rest'],
  ...rest
} = {}) {
  const phone = await signedInPhone(rest);
  const answers = { agreements, regionCode: phone.locale.regionCode, concerns, values };
  await finishOnboarding(phone.db, answers, phone.clock.now(), phone.random.id);
  await setEntitlement(phone.email, entitlement);
  await refreshAccount(phone, phone.clock);
  await phone.sync();
  return phone;
}
