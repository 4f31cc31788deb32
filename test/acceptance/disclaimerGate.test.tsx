import { screen } from '@testing-library/react-native';
import { press } from '../support/actions';
import { createPhone } from '../support/createPhone';
import { launch, relaunch } from '../support/renderApp';
import { onboardedPhone } from '../support/signedInPhone';
import { acceptDisclaimer } from '../support/signIn';

test('a fresh install cannot go past the disclaimer without accepting it', async () => {
  await launch(createPhone());

  await press(/storing the health data/, 'checkbox');

  expect(screen.getByRole('button', { name: 'Agree and continue' })).toBeDisabled();
  expect(screen.queryAllByRole('tab')).toEqual([]);
});

test('even a signed-in subscriber reaches no tab without it', async () => {
  const phone = await onboardedPhone();
  await phone.preferenceStore.write('{}');

  await launch(phone);

  expect(await screen.findByText('Not for emergencies')).toBeOnTheScreen();
  expect(screen.queryAllByRole('tab')).toEqual([]);
});

test('the disclaimer shows the crisis number of the chosen region', async () => {
  await launch(createPhone());

  await press(/Change region/);
  await press('United Kingdom');

  expect(await screen.findByRole('button', { name: /Call 116 123/ })).toBeOnTheScreen();
});

test('an accepted disclaimer is not asked again', async () => {
  const phone = await launch(createPhone());
  await acceptDisclaimer();

  await relaunch(phone);

  expect(await screen.findByLabelText('Email address')).toBeOnTheScreen();
});
