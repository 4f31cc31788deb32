import { act, screen } from '@testing-library/react-native';
import { press, setOnline, type } from '../../../../../test/support/actions';
import { converse, HIGH_RISK_MESSAGE, openChat } from '../../../../../test/support/guide';
import { showToast } from '../../../ui/toast';
import { LARGEST_OVERLAY_SCALE } from '../../../ui/tokens';

const VEILED_MESSAGE = 'I wish I could go to sleep and not wake up';
const NEWS = 'Reported. Thank you for telling us.';

async function largestScaleOf(text) {
  return (await screen.findByText(text)).props.maxFontSizeMultiplier;
}

test('the offline notice grows as far as the conversation does', async () => {
  const phone = await openChat();
  await converse('A long day');

  await setOnline(phone, false);

  expect(await largestScaleOf('Guide needs a connection.')).toBeUndefined();
});

test('the offer’s question grows as far as its buttons do', async () => {
  await openChat();

  await converse(VEILED_MESSAGE);

  expect(await largestScaleOf(/Before we go on/)).toBe(LARGEST_OVERLAY_SCALE);
});

test('a toast waits while the check-in is on offer', async () => {
  await openChat();
  await converse(VEILED_MESSAGE);

  await act(async () => showToast(NEWS));
  expect(screen.queryByText(NEWS)).not.toBeOnTheScreen();
  await press('Not now, keep talking');

  expect(await screen.findByText(NEWS)).toBeOnTheScreen();
});

test('a toast waits while an unsent draft brings an offer of help', async () => {
  await setOnline(await openChat(), false);
  await type('Message', HIGH_RISK_MESSAGE);
  await screen.findByText('Show me who to call');

  await act(async () => showToast(NEWS));
  expect(screen.queryByText(NEWS)).not.toBeOnTheScreen();
  await press('Not now');

  expect(await screen.findByText(NEWS)).toBeOnTheScreen();
});

test('a decline that cannot be saved says so on the offer', async () => {
  const phone = await openChat();
  await converse(VEILED_MESSAGE);
  await phone.db.all('PRAGMA query_only = ON');

  await press('Not now, keep talking');

  expect(await screen.findByRole('alert')).toHaveTextContent(/That didn’t work/);
});
