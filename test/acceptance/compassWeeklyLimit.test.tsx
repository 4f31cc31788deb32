import { act, screen } from '@testing-library/react-native';
import { openTab, press, waitUntilGone } from '../support/actions';
import { renderApp } from '../support/renderApp';
import { bodiesOn } from '../support/twoPhones';

const PROMPT = /Your weekly Compass/;

async function checkInOnFriday() {
  const phone = await renderApp({ values: ['Kindness', 'Family', 'Health', 'Rest'] });
  await press(PROMPT);
  await press('Closer: Kindness');
  await press('Further: Rest');
  await press('Save this week');
  await press('No step this week');
  await screen.findByText('How are you right now?');
  await waitUntilGone(PROMPT);
  return phone;
}

test('a check-in by Closer and Further alone saves one snapshot of four values', async () => {
  const phone = await checkInOnFriday();

  expect(await bodiesOn(phone, 'compass_snapshots')).toMatchObject([
    { placements: [{ ring: 2 }, { ring: 3 }, { ring: 3 }, { ring: 4 }] },
  ]);
});

test('late on Sunday, the Compass still offers no second check-in', async () => {
  const phone = await checkInOnFriday();

  await act(async () => phone.clock.setTo('2027-01-10T23:50'));
  await openTab('Me');
  await press(/Living Compass/);

  expect(await screen.findByText(/This week is saved/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Save this week' })).not.toBeOnTheScreen();
});

test('the prompt returns to Today on Monday', async () => {
  const phone = await checkInOnFriday();

  await act(async () => phone.clock.setTo('2027-01-11T00:00'));

  expect(await screen.findByRole('button', { name: PROMPT })).toBeOnTheScreen();
});
