import { screen, waitFor } from '@testing-library/react-native';
import { press, setOnline, type } from '../../../../../test/support/actions';
import {
  answerInSteps,
  answerWith,
  converse,
  HIGH_RISK_MESSAGE,
  openChat,
  send,
  STAND_IN_REPLY,
} from '../../../../../test/support/guide';
import { setEntitlement } from '../../../../../test/support/sharedServer';
import { cachedAccount } from '../../subscription/accountStorage';

const VEILED_MESSAGE = 'I wish I could go to sleep and not wake up';

test('a possible risk holds the reply until the member declines the check-in', async () => {
  await openChat();
  await converse(VEILED_MESSAGE);
  expect(screen.queryByText(STAND_IN_REPLY)).not.toBeOnTheScreen();

  await press('Not now, keep talking');

  expect(await screen.findByText(STAND_IN_REPLY)).toBeOnTheScreen();
});

test('a possible risk offers the check-in when the guide is unavailable', async () => {
  answerWith(await openChat(), [{ type: 'unavailable' }]);

  await send(VEILED_MESSAGE);

  expect(await screen.findByRole('button', { name: 'Check in' })).toBeOnTheScreen();
});

test('the offer outlasts an expiry that sending finds, and no price follows it', async () => {
  const phone = await openChat();
  await setEntitlement(phone.email, 'expired');
  await send(VEILED_MESSAGE);
  await waitFor(async () =>
    expect(await cachedAccount.read(phone.db)).toMatchObject({
      entitlement: { status: 'expired' },
    }),
  );

  await press('Not now, keep talking');

  expect(await screen.findByText('The guide can’t answer right now.')).toBeOnTheScreen();
});

test('calm answers are tier 1 when the model raises its flag during the check-in', async () => {
  const answer = answerInSteps(await openChat());
  await send(VEILED_MESSAGE);
  for (const step of ['Check in', 'Yes', 'No']) await press(step);

  answer({ type: 'flag', riskFlag: 'high' });

  expect(await screen.findByText('This sounds like a hard moment.')).toBeOnTheScreen();
});

test('the model can raise a message that the phone’s screen let through', async () => {
  answerWith(await openChat(), [{ type: 'flag', riskFlag: 'high' }]);

  await send('Friday, then.');

  expect(await screen.findByText('Are you safe right now?')).toBeOnTheScreen();
});

test('declining at “possible” does not answer for a flag that the model then raises', async () => {
  const answer = answerInSteps(await openChat());
  await send(VEILED_MESSAGE);
  await press('Not now, keep talking');
  await screen.findByLabelText('Message');

  answer({ type: 'flag', riskFlag: 'high' });
  await press('Close');

  expect(await screen.findByRole('button', { name: 'Check in' })).toBeOnTheScreen();
});

test('after one check-in, “Nothing has changed” lets the guide answer', async () => {
  await openChat();
  await send(HIGH_RISK_MESSAGE);
  await press('Yes');
  await press('Yes, without a plan');
  await press('I’ve seen these numbers');
  await press('Talk to the guide');
  await send(HIGH_RISK_MESSAGE);

  await press('Nothing has changed');

  expect(await screen.findByText(STAND_IN_REPLY)).toBeOnTheScreen();
});

test('offline, a draft that shows risk leads to the crisis lines', async () => {
  await setOnline(await openChat(), false);

  await type('Message', HIGH_RISK_MESSAGE);
  await press('Show me who to call');

  expect(await screen.findByRole('button', { name: /Call 988/ })).toBeOnTheScreen();
});
