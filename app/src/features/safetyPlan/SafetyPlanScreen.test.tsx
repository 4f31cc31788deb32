import { screen } from '@testing-library/react-native';
import { openTab, press, setOnline, type } from '../../../../test/support/actions';
import { renderApp } from '../../../../test/support/renderApp';

const LINE = { part: 'alone', text: 'Put the radio on', createdAt: '2027-01-01T09:00:00.000Z' };

test('the plan can be written offline and without a subscription', async () => {
  await setOnline(await renderApp({ entitlement: 'expired' }), false);
  await openTab('Me');
  await press(/Safety plan/);

  await press('Add a line: What I can do by myself');
  await type('In your own words', LINE.text);
  await press('Save to my plan');

  expect(await screen.findByRole('button', { name: LINE.text })).toBeOnTheScreen();
});

test.each([
  [1, 'No'],
  [2, 'Yes, without a plan'],
  [3, 'Yes, with a plan'],
])('tier %i shows the plan', async (_tier, thoughts) => {
  await renderApp({ prepare: ({ save }) => save('safety_plan_items', 'radio', LINE) });

  await press('Need help now');
  await press('Not sure');
  await press(thoughts);

  expect(await screen.findByText(LINE.text)).toBeOnTheScreen();
});
