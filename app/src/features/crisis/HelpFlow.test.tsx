import { act, fireEvent, screen } from '@testing-library/react-native';
import { passTime, press, waitUntilGone } from '../../../../test/support/actions';
import { createPhone } from '../../../../test/support/createPhone';
import { openChat } from '../../../../test/support/guide';
import { launch, relaunch, renderApp } from '../../../../test/support/renderApp';
import { showToast } from '../../ui/toast';

async function openHelpSignedOut(regionCode = 'US') {
  const phone = createPhone({ locale: { regionCode, uses24HourClock: true } });
  phone.network.setOnline(false);
  await launch(phone);
  await press('Need help now');
  return phone;
}

async function checkIn(safe, thoughts) {
  await press('Need help now');
  await press(safe);
  await screen.findByText(/thoughts of hurting yourself/);
  await press(thoughts);
}

test('signed out and offline, a crisis line is two taps away', async () => {
  const phone = await openHelpSignedOut();

  await press(/Call 988/);

  expect(phone.links.opened).toEqual(['tel:988']);
});

test('a call that does not start leaves the number to dial', async () => {
  const phone = await openHelpSignedOut();
  phone.links.open = () => Promise.reject(new Error('No dialler'));

  await press(/Call 988/);

  expect(await screen.findByRole('alert')).toHaveTextContent(/You can dial 988 from any phone/);
});

test('a toast waits until help is closed', async () => {
  await renderApp();
  await press('Need help now');

  await act(async () => showToast('Something couldn’t sync.'));
  expect(screen.queryByText('Something couldn’t sync.')).not.toBeOnTheScreen();
  await press('Close');

  expect(await screen.findByText('Something couldn’t sync.')).toBeOnTheScreen();
});

test('opening help does not lose word of a failed save', async () => {
  await renderApp();
  await act(async () => showToast('Your last changes weren’t saved.'));

  await press('Need help now');
  expect(screen.queryByText('Your last changes weren’t saved.')).not.toBeOnTheScreen();
  await press('Close');

  expect(await screen.findByText('Your last changes weren’t saved.')).toBeOnTheScreen();
});

test('the second question still shows the numbers', async () => {
  await openHelpSignedOut();

  await press('Not sure');

  expect(await screen.findByText(/thoughts of hurting yourself/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /Call 988/ })).toHaveTextContent(/24\/7/);
});

test('an unlisted region gets no other country’s number', async () => {
  await openHelpSignedOut('PE');

  expect(await screen.findByText('Call your local emergency number')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /crisis line.*findahelpline\.com/ })).toBeOnTheScreen();
  expect(screen.queryByText(/\d{3}/)).not.toBeOnTheScreen();
});

test('a device that cannot call says what to dial', async () => {
  const phone = await openHelpSignedOut();
  phone.links.open = () => Promise.reject(new Error('No dialler'));

  await press(/Call 911/);

  expect(await screen.findByText(/dial 911 from any phone/)).toBeOnTheScreen();
});

test('domestic-abuse lines have their own heading', async () => {
  await openHelpSignedOut();

  expect(await screen.findByRole('heading', { name: 'Domestic abuse' })).toBeOnTheScreen();
  expect(screen.getByText('Call 1-800-799-7233')).toBeOnTheScreen();
});

test('a region with no domestic-abuse line in the table gets the directory', async () => {
  await openHelpSignedOut('FR');

  expect(await screen.findByText('Find an abuse helpline')).toBeOnTheScreen();
});

test('grounding opens signed out and offline', async () => {
  await openHelpSignedOut();

  await press(/Ground yourself/);

  expect(await screen.findByText(/Stay as you are/)).toBeOnTheScreen();
});

test('someone worried about another person gets advice and numbers, with no questions', async () => {
  await openHelpSignedOut();

  await press('I’m worried about someone else');

  expect(await screen.findByText('Ask them directly')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /Call 911/ })).toBeOnTheScreen();
});

test('a safety contact can be called without answering a question', async () => {
  const sister = { name: 'My sister', phone: '555 0100' };
  const phone = await renderApp({
    prepare: ({ save }) => save('safety_contacts', 'sister', sister),
  });
  await press('Need help now');

  await press(/Call My sister/);

  expect(phone.links.opened).toEqual(['tel:5550100']);
});

test('tier 1 leads to the guide', async () => {
  await renderApp();
  await checkIn('Not sure', 'No');

  await press('Talk to the guide');

  expect(await screen.findByText('Before you meet the guide')).toBeOnTheScreen();
});

test('tier 1 does not offer the guide where it would show a price', async () => {
  await renderApp({ entitlement: 'expired' });

  await checkIn('Not sure', 'No');

  expect(await screen.findByText('Start a grounding Moment')).toBeOnTheScreen();
  expect(screen.queryByText('Talk to the guide')).not.toBeOnTheScreen();
});

test('tier 2 offers the guide only once the lines are acknowledged', async () => {
  await openChat();
  await checkIn('Yes', 'Yes, without a plan');
  await screen.findByText('Please talk to someone now.');
  expect(screen.queryByText('Talk to the guide')).not.toBeOnTheScreen();

  await press('I’ve seen these numbers');
  await press('Talk to the guide');

  expect(await screen.findByLabelText('Message')).toBeOnTheScreen();
});

test('closing tier 2 is no way round acknowledging the lines', async () => {
  await openChat();
  await checkIn('Yes', 'Yes, without a plan');

  await press('Close');

  expect(await screen.findByText('Before you go on')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Message')).not.toBeOnTheScreen();
});

test('the day after tier 2, Today asks once how things are', async () => {
  const phone = await renderApp();
  await checkIn('Yes', 'Yes, without a plan');
  await press('Close');
  await passTime(phone, { hours: 24 });
  await screen.findByText('How are things today?');

  await press('Not now');
  await waitUntilGone('How are things today?');
  await relaunch(phone);

  await press('Okay');
  await screen.findByText('Add tags or a note');
  expect(screen.queryByText('How are things today?')).not.toBeOnTheScreen();
});

test('a double tap on the first question cannot answer the second', async () => {
  await openHelpSignedOut();
  const yes = await screen.findByRole('button', { name: 'Yes' });
  jest.useFakeTimers();

  await fireEvent.press(yes);

  const isAnswerable = screen.queryByRole('button', { name: 'No', disabled: true }) === null;
  jest.useRealTimers();
  expect(isAnswerable).toBe(false);
});
