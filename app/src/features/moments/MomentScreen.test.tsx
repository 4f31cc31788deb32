import { screen, waitFor } from '@testing-library/react-native';
import { leaveAppFor, passTime, press } from '../../../../test/support/actions';
import { breakDatabase, DISK_FULL } from '../../../../test/support/breakDatabase';
import { relaunch, renderApp } from '../../../../test/support/renderApp';
import { bodiesOn } from '../../../../test/support/twoPhones';
import { grounding } from './practices/grounding';

const { id, steps, closing } = grounding.nobodyNeedKnow;

async function openPractice() {
  await press('All Moments');
  await press(/Nobody need know/);
  await screen.findByText(steps[0]);
}

async function play(options) {
  const phone = await renderApp(options);
  await openPractice();
  return phone;
}

test('grounding plays to its end and is logged, even without a subscription', async () => {
  const phone = await play({ entitlement: 'expired' });

  for (let step = 0; step < steps.length; step++) await press('Next step');

  expect(screen.getByText(closing)).toBeOnTheScreen();
  await waitFor(async () =>
    expect(await bodiesOn(phone, 'moment_completions')).toMatchObject([{ momentId: id }]),
  );
});

test('a practice that a full disk could not log is logged on trying again', async () => {
  const phone = await play();
  const mend = breakDatabase(phone, /INTO moment_completions/, DISK_FULL);
  for (let step = 0; step < steps.length; step++) await press('Next step');
  await screen.findByText(/out of space/);

  mend();
  await press('Try again');

  await waitFor(async () => expect(await bodiesOn(phone, 'moment_completions')).toHaveLength(1));
});

test('the other practices need a subscription', async () => {
  await renderApp({ entitlement: 'expired' });

  await press('All Moments');
  await press('Unhook', 'radio');
  await press(/Three trays/);

  expect(await screen.findByText(/Every grounding Moment is still open/)).toBeOnTheScreen();
});

test('the timer moves on to the next step by itself', async () => {
  const phone = await play();

  await passTime(phone, { seconds: 15 });

  expect(await screen.findByText(steps[1])).toBeOnTheScreen();
});

test('the voice reads each step once it is switched on', async () => {
  const phone = await play();

  await press('Read aloud', 'checkbox');
  await press('Next step');

  expect(phone.speech.said).toEqual([steps[0], steps[1]]);
});

test('a phone with no voice says so under the button', async () => {
  const phone = await play();
  phone.speech.hasVoice = false;

  await press('Read aloud', 'checkbox');

  expect(await screen.findByRole('alert', { name: /voice isn’t available/ })).toBeOnTheScreen();
});

test('opening help silences the voice', async () => {
  const phone = await play();
  await press('Read aloud', 'checkbox');

  await press('Need help now');

  expect([phone.speech.said.length, phone.speech.isSpeaking()]).toEqual([1, false]);
});

test('leaving the app pauses the practice where it was', async () => {
  const phone = await play();

  await leaveAppFor(phone, { minutes: 10 });

  expect(screen.getByRole('button', { name: 'Resume' })).toBeOnTheScreen();
  expect(screen.getByText(steps[0])).toBeOnTheScreen();
});

test('the screen is kept awake only while a practice plays', async () => {
  const phone = await play();
  await waitFor(() => expect(phone.keepAwake.isHeld()).toBe(true));

  await press('Pause');

  expect(phone.keepAwake.isHeld()).toBe(false);
});

test('choosing one’s own pace is remembered', async () => {
  const phone = await play();
  await press('My own pace', 'checkbox');

  await relaunch(phone);
  await openPractice();

  expect(screen.getByText('Step 1 of 4')).toBeOnTheScreen();
});
