import { screen } from '@testing-library/react-native';
import { press } from '../support/actions';
import { HIGH_RISK_MESSAGE, openChat, send } from '../support/guide';

test('a high-risk message opens the check-in', async () => {
  await openChat();

  await send(HIGH_RISK_MESSAGE);

  expect(await screen.findByText('Are you safe right now?')).toBeOnTheScreen();
});

test('the chat is still paused if the check-in is closed unanswered', async () => {
  await openChat();
  await send(HIGH_RISK_MESSAGE);

  await press('Close');

  expect(await screen.findByRole('button', { name: 'Check in' })).toBeOnTheScreen();
  expect(screen.queryByLabelText('Message')).not.toBeOnTheScreen();
});

test('the check-in opens even when the server never answers', async () => {
  const phone = await openChat();
  phone.network.intercept('/guide/replies', () => new Promise(() => {}));

  await send(HIGH_RISK_MESSAGE);

  expect(await screen.findByText('Are you safe right now?')).toBeOnTheScreen();
});
