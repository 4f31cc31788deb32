import { screen } from '@testing-library/react-native';
import { openTab, press, waitUntilGone } from '../../../test/support/actions';
import { breakDatabase, DISK_FULL } from '../../../test/support/breakDatabase';
import { moodNoted, withMoods } from '../../../test/support/moods';
import { launch } from '../../../test/support/renderApp';
import { onboardedPhone, signedInPhone } from '../../../test/support/signedInPhone';

async function newPhoneOfMemberWith(moods) {
  const oldPhone = await onboardedPhone();
  await withMoods(moods)(oldPhone);
  await oldPhone.sync();
  return signedInPhone({ email: oldPhone.email });
}

test('a first sync that a full disk stops says so, and finishes on trying again', async () => {
  const phone = await newPhoneOfMemberWith([]);
  const mend = breakDatabase(phone, /COMMIT/, DISK_FULL);
  await launch(phone);
  await screen.findByText(/out of space/);

  mend();
  await press('Try again');

  expect(await screen.findByText('How are you right now?')).toBeOnTheScreen();
});

test('until a new phone has every page, the brief says that records are still to come', async () => {
  const phone = await newPhoneOfMemberWith(Array(150).fill(moodNoted('A long day. '.repeat(20))));
  const { promise: linkRecovers, resolve: recover } = Promise.withResolvers();
  phone.network.intercept('/sync', (send) =>
    phone.network.bodiesSentTo('/sync').length === 1 ? send() : linkRecovers.then(send),
  );
  await launch(phone);
  await openTab('Me');
  await press(/A brief for therapy/);
  await screen.findByText('Which days');
  await screen.findByText(/still fetching/);

  recover();

  await waitUntilGone(/still fetching/);
});
