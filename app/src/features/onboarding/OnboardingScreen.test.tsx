import { screen } from '@testing-library/react-native';
import { press, type } from '../../../../test/support/actions';
import { launch } from '../../../../test/support/renderApp';
import { signedInPhone } from '../../../../test/support/signedInPhone';
import { readSettings } from '../../db/settings';
import { listActiveValues } from '../compass/valueStorage';

async function tick(...names) {
  for (const name of names) await press(name, 'checkbox');
}

async function reachConcerns() {
  const phone = await launch(await signedInPhone());
  await press('Continue');
  return phone;
}

async function reachPaywall() {
  const phone = await reachConcerns();
  await tick('Sleep');
  await press('Continue');
  await tick('Kindness', 'Rest');
  await type('A value of your own', 'My allotment');
  await press('Add');
  await type('A value of your own', 'Singing');
  await press('Continue');
  await press('Finish');
  await screen.findByText('£4.99 a month');
  return phone;
}

test('a fourth concern cannot be chosen', async () => {
  await reachConcerns();

  await tick('Stress', 'Anxiety', 'Sleep');

  expect(screen.getByRole('checkbox', { name: 'Low mood' })).toBeDisabled();
});

test('two values are not enough to go on', async () => {
  await reachConcerns();
  await press('Continue');

  await tick('Kindness', 'Rest');

  expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
});

test('the answers and both agreements are stored', async () => {
  const { db } = await reachPaywall();

  const agreed = { agreedAt: '2027-01-01T00:00:00.000Z' };
  expect(await readSettings(db)).toMatchObject({
    regionCode: 'US',
    concerns: ['sleep'],
    disclaimer: agreed,
    healthDataConsent: agreed,
  });
});

test('the values are stored, even one that was typed and never added', async () => {
  const { db } = await reachPaywall();

  expect((await listActiveValues(db)).map(({ body }) => body.label)).toEqual([
    'Kindness',
    'Rest',
    'My allotment',
    'Singing',
  ]);
});

test('starting the trial opens Today for writing', async () => {
  await reachPaywall();

  await press('Start free trial');

  expect(await screen.findByRole('button', { name: 'Okay' })).toBeEnabled();
});

test('declining opens Today read-only', async () => {
  await reachPaywall();

  await press('Not now');

  expect(await screen.findByRole('button', { name: 'Okay' })).toBeDisabled();
});
