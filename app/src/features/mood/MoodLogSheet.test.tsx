import { screen, waitFor } from '@testing-library/react-native';
import { passTime, press, type, waitUntilGone } from '../../../../test/support/actions';
import { renderApp } from '../../../../test/support/renderApp';
import { bodiesOn, notesOn } from '../../../../test/support/twoPhones';

async function openSheet() {
  const phone = await renderApp();
  await press('Low');
  await press(/Add tags or a note/);
  return phone;
}

async function saveAndReturn() {
  await press('Save mood');
  await screen.findByText('How are you right now?');
}

test('Undo takes back a mood that one tap saved', async () => {
  const phone = await renderApp();
  await press('Low');
  await screen.findByText('Add tags or a note');

  await press('Undo');

  await waitUntilGone('Add tags or a note');
  expect(await bodiesOn(phone, 'mood_entries')).toEqual([]);
});

test('energy, a tag of one’s own and a note go on the same mood', async () => {
  const phone = await openSheet();

  await press('Tired', 'radio');
  await type('A tag of your own', 'choir');
  await press('Add');
  await type('Note', 'Long day');
  await saveAndReturn();

  expect(await bodiesOn(phone, 'mood_entries')).toMatchObject([
    { mood: 2, energy: 2, tags: ['choir'], note: 'Long day' },
  ]);
});

test('a mood can be back-dated', async () => {
  const phone = await openSheet();

  await press(/Change the day or time/);
  await press('Earlier month');
  await press('Thursday 24 December 2026', 'radio');
  await type('Time', '9pm');
  await saveAndReturn();

  expect(await bodiesOn(phone, 'mood_entries')).toMatchObject([
    { localDate: '2026-12-24', localTime: '21:00' },
  ]);
});

test('a mood can be deleted', async () => {
  const phone = await openSheet();

  await press('Delete this mood');

  await screen.findByText('How are you right now?');
  expect(await bodiesOn(phone, 'mood_entries')).toEqual([]);
});

test('a note past the limit stays on screen with the limit named', async () => {
  await openSheet();

  await type('Note', 'x'.repeat(283));

  expect(screen.getByText('The limit is 280 characters. This is 3 over.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save mood' })).toBeDisabled();
});

test('going back asks before a typed note is lost', async () => {
  const phone = await openSheet();
  await type('Note', 'Half a thought');
  phone.dialogs.answer = false;

  await press('Back');

  expect(phone.dialogs.asked).toMatchObject([{ title: 'Leave without saving?' }]);
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Half a thought');
});

test('an open sheet still saves after access has run out', async () => {
  const phone = await openSheet();
  phone.network.intercept('/account', () => Promise.reject(new Error('offline')));
  await type('Note', 'Just in time');

  await passTime(phone, { hours: 73 });
  await saveAndReturn();

  expect(await notesOn(phone)).toEqual(['Just in time']);
});

test('a double tap on a face saves one mood', async () => {
  const phone = await renderApp();
  phone.clock.stop();

  await press('Low');
  await press('Low');

  expect(await bodiesOn(phone, 'mood_entries')).toHaveLength(1);
});

test('a deletion that finishes while help is open leaves help open', async () => {
  const phone = await openSheet();
  const confirmation = Promise.withResolvers();
  phone.dialogs.answer = confirmation.promise;
  await press('Delete this mood');
  await press('Need help now');

  confirmation.resolve(true);

  await waitFor(() =>
    expect(screen.queryByText('This mood', { includeHiddenElements: true })).toBeNull(),
  );
  expect(screen.getByText('Are you safe right now?')).toBeOnTheScreen();
});
