import { screen } from '@testing-library/react-native';
import { press, setOnline } from '../support/actions';
import { openVault, startRecording, write } from '../support/vaultScreens';

async function writeAndRecordOffline() {
  const phone = await openVault();
  await setOnline(phone, false);
  await write('Journal entry', 'Above the clouds');
  await startRecording(phone, 'Still above the clouds');
  await press('Stop and save');
  await screen.findByRole('button', { name: 'Play recording' });
  await press('Back');
  return phone;
}

function findRow(name) {
  return screen.findByRole('button', { name });
}

test('in airplane mode, a journal entry and a voice memo both show as local', async () => {
  await writeAndRecordOffline();

  expect(await findRow(/Journal entry.*Saved locally/)).toBeOnTheScreen();
  expect(await findRow(/Voice memo.*Saved locally/)).toBeOnTheScreen();
});

test('on reconnecting, both become synced', async () => {
  const phone = await writeAndRecordOffline();

  await setOnline(phone, true);

  expect(await findRow(/Journal entry.*Synced/)).toBeOnTheScreen();
  expect(await findRow(/Voice memo.*Synced/)).toBeOnTheScreen();
});
