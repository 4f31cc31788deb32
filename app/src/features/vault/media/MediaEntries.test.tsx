import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { textOf } from '../../../../../test/fakes/bytes';
import { leaveAppFor, press } from '../../../../../test/support/actions';
import { setEntitlement } from '../../../../../test/support/sharedServer';
import { openVault, startEntry, startRecording } from '../../../../../test/support/vaultScreens';

const views = (count) => Array.from({ length: count }, (_, index) => `view ${index + 1}`);

async function play(phone) {
  await press('Play recording');
  await screen.findByRole('button', { name: 'Pause recording' });
  return phone.player.sounds.at(-1);
}

test('four minutes recorded before a call play back', async () => {
  const phone = await openVault();
  await startRecording(phone, 'four minutes of talk', 240);

  await act(async () => phone.recorder.takeCall());

  expect((await play(phone)).words).toBe('four minutes of talk');
  expect(screen.getByRole('slider')).toHaveAccessibilityValue({ text: '0:00 of 4:00' });
});

test('going back while recording stops the microphone and keeps the memo', async () => {
  const phone = await openVault();
  await startRecording(phone, 'one more thing', 7);

  await press('Back');

  expect(await screen.findByRole('button', { name: /Voice memo.*0:07/ })).toBeOnTheScreen();
  expect(phone.recorder.isRecording()).toBe(false);
});

test('a screen reader can seek in a recording', async () => {
  const phone = await openVault({ type: 'voice', recordings: ['my voice'] });
  await press(/Voice memo/);
  const sound = await play(phone);

  await fireEvent(screen.getByRole('slider'), 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  });

  expect(sound.playback.position).toBe(10);
});

test('leaving the app leaves no sound, plain file or decrypted picture', async () => {
  const phone = await openVault({ recordings: ['my voice'], photos: ['a beach'] });
  await press(/Journal entry/);
  await screen.findByTestId('photo of a beach');
  const sound = await play(phone);

  await act(async () => phone.appState.set('background'));

  expect(sound.isClosed).toBe(true);
  expect(phone.files.pathsHolding('my voice')).toEqual([]);
  expect(screen.queryAllByTestId(/a beach/, { includeHiddenElements: true })).toEqual([]);
});

test.each([
  ['Voice memo', 'Start recording'],
  ['Photos', 'Take a photo'],
])('%s: a denied permission offers to open Settings', async (kind, action) => {
  const phone = await openVault();
  phone.recorder.isAllowed = false;
  phone.photos.isCameraAllowed = false;
  await startEntry(kind);
  await press(action);

  await press('Open Settings');

  expect(phone.links.opened).toEqual(['phone settings']);
});

test('a photo is kept though the member types nothing and goes straight back', async () => {
  const phone = await openVault();
  const processing = Promise.withResolvers();
  const taken = await phone.photos.take();
  phone.photos.take = () => processing.promise;
  await startEntry('Photos');
  await press('Take a photo');

  await press('Back');
  processing.resolve(taken);

  expect(await screen.findByTestId('thumbnail of a garden')).toBeOnTheScreen();
});

test('a photo that met a full disk is held until there is room', async () => {
  const phone = await openVault();
  phone.files.isFull = true;
  await startEntry('Photos');
  await press('Take a photo');
  await screen.findAllByText(/out of space/);

  phone.files.isFull = false;
  await press('Try again');

  expect(await screen.findByTestId('photo of a garden')).toBeOnTheScreen();
});

test('an entry cannot be edited until the photos being added to it are in', async () => {
  const phone = await openVault({ type: 'photo', title: 'Holiday', photos: views(1) });
  const processing = Promise.withResolvers();
  const taken = await phone.photos.take();
  phone.photos.take = () => processing.promise;
  await press(/Holiday/);

  await press('Take a photo');
  await screen.findByRole('button', { name: 'Add some words', disabled: true });
  processing.resolve(taken);

  await screen.findByRole('button', { name: 'Open photo 2 of 2' });
  await waitFor(() => expect(screen.getByRole('button', { name: 'Add some words' })).toBeEnabled());
});

test('after a lapse, a photo and a recording still download and open', async () => {
  const phone = await openVault({ recordings: ['my voice'], photos: ['a beach'] });
  await screen.findByText('Synced');
  phone.files.contents.clear();
  await setEntitlement(phone.email, 'expired');
  await leaveAppFor(phone, { seconds: 5 });
  await screen.findByText(/read-only/);

  await press(/Journal entry/);

  expect(await screen.findByTestId('photo of a beach')).toBeOnTheScreen();
  expect((await play(phone)).words).toBe('my voice');
});

test('an entry takes ten photos, and then names the limit', async () => {
  const phone = await openVault({ type: 'photo', title: 'Holiday', photos: views(8) });
  phone.photos.chosen = views(5);
  await press(/Holiday/);

  await press('Choose photos');

  await screen.findByText(/up to 10 photos/);
  expect(screen.getAllByRole('button', { name: /^Open photo/ })).toHaveLength(10);
});

test('an imported journal entry shows all 30 of its photos and both recordings', async () => {
  await openVault({ photos: views(30), recordings: ['one', 'two'] });

  await press(/Journal entry/);

  await screen.findByTestId('thumbnail of view 30');
  expect(screen.getAllByRole('button', { name: /^(Open photo|Play recording)/ })).toHaveLength(32);
});

test('the full-screen view shares the photo that is showing', async () => {
  const phone = await openVault({ photos: views(3) });
  await press(/Journal entry/);
  await press('Open photo 2 of 3');
  await press('Next photo');

  await press('Share this photo');

  await waitFor(() => expect(textOf(phone.sharing.shared[0].bytes)).toBe('photo of view 3'));
});
