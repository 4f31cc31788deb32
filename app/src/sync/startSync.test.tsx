import { MAX_SYNC_RECORDS } from '@self-care/domain/api/sync';
import { screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { openTab, press, setOnline, waitUntilGone } from '../../../test/support/actions';
import { openChat, send, STAND_IN_REPLY } from '../../../test/support/guide';
import { moodNoted } from '../../../test/support/moods';
import { launch, renderApp } from '../../../test/support/renderApp';
import { onboardedPhone, signedInPhone } from '../../../test/support/signedInPhone';
import { markFailed } from '../db/writeRecords';
import { startSync } from './startSync';

/** A phone that has yet to sync, of a member whose history fills more than a page. */
async function newPhoneWithLongHistory() {
  const old = await onboardedPhone();
  for (let n = 0; n < MAX_SYNC_RECORDS; n++)
    await old.save('mood_entries', `mood-${n}`, moodNoted(''));
  await old.sync();
  return signedInPhone({ email: old.email });
}

test('a mood saved offline says so, and syncs on reconnecting', async () => {
  const phone = await renderApp();
  await setOnline(phone, false);
  await press('Okay');
  await screen.findByText('Saved on this phone. It will sync when you’re online.');

  await setOnline(phone, true);

  expect(
    await screen.findByText('You’re back online, and everything is synced.'),
  ).toBeOnTheScreen();
});

test('“back online” is taken back when the connection drops again', async () => {
  const phone = await renderApp();
  await setOnline(phone, false);
  await press('Okay');
  await screen.findByText(/Saved on this phone/);
  await setOnline(phone, true);
  await screen.findByText(/back online/);

  await setOnline(phone, false);

  expect(screen.queryByText(/back online/)).not.toBeOnTheScreen();
});

test('a run that ends as the connection drops does not say that it is back', async () => {
  const phone = await signedInPhone();
  await phone.save('mood_entries', 'one', moodNoted(''));
  phone.network.intercept('/sync', (send) => send().finally(() => phone.network.setOnline(false)));
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility').mockClear();
  const sync = startSync(phone, phone);

  await sync.syncNow().finally(sync.stop);

  expect(announce).not.toHaveBeenCalled();
});

test('a rejected mood brings a toast that says it is safe', async () => {
  await renderApp({
    prepare: ({ save }) => save('mood_entries', 'bad', moodNoted('x'.repeat(281))),
  });

  expect(
    await screen.findByText('Something couldn’t sync. It is safe on this phone.'),
  ).toBeOnTheScreen();
});

test('a record that is damaged on the server, and not on this phone, brings a toast', async () => {
  const phone = await onboardedPhone();
  const damaged = [{ collection: 'mood_entries', id: 'lost', version: null }];
  phone.network.intercept('/sync', async (send) => {
    const page = await (await send()).json();
    return Response.json({ ...page, damaged });
  });

  await launch(phone);

  expect(await screen.findByText(/damaged on our server/)).toBeOnTheScreen();
});

test('the retry badge sends a failed mood again', async () => {
  const phone = await renderApp({
    async prepare({ db, save }) {
      await save('mood_entries', 'one', moodNoted('stuck'));
      await db.transaction((tx) => markFailed(tx, { collection: 'mood_entries', id: 'one' }, ''));
    },
  });
  await press(/Mood timeline/);
  await setOnline(phone, false);

  await press('Retry sync');
  await waitUntilGone('Retry sync');
  await setOnline(phone, true);

  expect(await screen.findByText(/everything is synced/)).toBeOnTheScreen();
});

test('a second phone shows the same mood and conversation', async () => {
  const first = await openChat({
    prepare: ({ save }) => save('mood_entries', 'one', moodNoted('')),
  });
  await send('It has been a long week.');
  await screen.findByRole('button', { name: 'Report this reply' });
  await screen.unmount();
  await first.sync();

  await launch(await signedInPhone({ email: first.email }));

  expect(await screen.findByText('Okay at 08:00')).toBeOnTheScreen();
  await openTab('Guide');
  expect(await screen.findByText('It has been a long week.')).toBeOnTheScreen();
  expect(screen.getByText(STAND_IN_REPLY)).toBeOnTheScreen();
});

test('a new phone can use Today while its second page is still on the way', async () => {
  const phone = await newPhoneWithLongHistory();
  const laterPages = Promise.withResolvers();
  phone.network.intercept('/sync', (send, { body }) =>
    JSON.parse(body).cursor.seq === 0 ? send() : laterPages.promise.then(send),
  );
  await launch(phone);

  await press('Good');

  expect(await screen.findByText(/^Good at/)).toBeOnTheScreen();
  laterPages.resolve();
});

test('a pull that is under way asks for no more pages once sync has stopped', async () => {
  const phone = await newPhoneWithLongHistory();
  const sync = startSync(phone, phone);
  phone.network.intercept('/sync', (send) => send().finally(sync.stop));

  await expect(sync.syncNow()).rejects.toThrow();

  expect(phone.network.bodiesSentTo('/sync')).toHaveLength(1);
});

test('setting the clock back does not put off the next check of the account', async () => {
  const phone = await signedInPhone();
  const listChecks = () => phone.network.requests.filter(({ path }) => path === '/account');
  const sync = startSync(phone, phone);
  await sync.syncNow();

  phone.clock.advance({ hours: -24 });

  await waitFor(() => expect(listChecks()).toHaveLength(2));
  sync.stop();
});
