import { screen } from '@testing-library/react-native';
import { leaveAppFor, openTab, press } from '../support/actions';
import { openChat, send } from '../support/guide';
import { renderApp } from '../support/renderApp';
import { setEntitlement } from '../support/sharedServer';
import { addEntry, setUpVault } from '../support/vault';

const PRICE = '£4.99 a month';
const WORDS = 'The sea was very still.';

async function changeSubscription(phone, status) {
  await setEntitlement(phone.email, status);
  await leaveAppFor(phone, { seconds: 5 });
}

/** A member with one journal entry, whose subscription runs out while the app is open. */
async function expire() {
  const phone = await renderApp({
    async prepare(phone) {
      await setUpVault(phone);
      await addEntry(phone, { title: 'A walk', text: WORDS });
    },
  });
  await changeSubscription(phone, 'expired');
  await screen.findByText(/the app is read-only/);
  return phone;
}

test('the Guide shows the paywall', async () => {
  await expire();

  await openTab('Guide');

  expect(await screen.findByText(PRICE)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Message')).not.toBeOnTheScreen();
});

test('the Vault lists its entries and takes no new one', async () => {
  await expire();

  await openTab('Vault');

  expect(await screen.findByText('A walk')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'New entry' })).not.toBeOnTheScreen();
});

test('an entry can be read but not edited', async () => {
  await expire();
  await openTab('Vault');

  await press(/A walk/);

  await screen.findByRole('button', { name: 'Open menu' });
  expect(screen.getByText(WORDS)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Edit' })).not.toBeOnTheScreen();
});

test('help still works, from the paywall itself', async () => {
  const phone = await expire();
  await openTab('Guide');

  await press('Need help now');
  await press('No');
  await press('Call 911');

  expect(phone.links.opened).toEqual(['tel:911']);
});

test('an expiry found just after a hard check-in shows no price', async () => {
  const phone = await openChat();
  await setEntitlement(phone.email, 'expired');
  for (const step of ['Need help now', 'Not sure', 'No', 'Talk to the guide']) await press(step);

  await send('It has been a hard night.');

  await screen.findByRole('heading', { name: 'The guide can’t answer right now.' });
  expect(screen.queryByText(PRICE)).not.toBeOnTheScreen();
});

test('after a renewal, the open entry can be edited again without a restart', async () => {
  const phone = await expire();
  await openTab('Vault');
  await press(/A walk/);

  await changeSubscription(phone, 'active');

  expect(await screen.findByRole('button', { name: 'Edit' })).toBeOnTheScreen();
});
