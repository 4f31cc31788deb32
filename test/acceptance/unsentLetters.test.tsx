import { screen, waitFor } from '@testing-library/react-native';
import { press } from '../support/actions';
import { openVault, write } from '../support/vaultScreens';

async function writeAndOpenMenu(kind) {
  const phone = await openVault();
  await write(kind, 'I never told you');
  await press(/I never told you/);
  await press('Open menu');
  await screen.findByRole('button', { name: 'Delete this entry' });
  return phone;
}

test('a letter is marked unsent', async () => {
  await writeAndOpenMenu('Letter');

  expect(screen.getByText('Unsent letter')).toBeOnTheScreen();
});

test('a letter’s menu offers no way to share it', async () => {
  await writeAndOpenMenu('Letter');

  expect(screen.queryByRole('button', { name: /share/i })).not.toBeOnTheScreen();
});

test('a journal entry’s menu shares its words', async () => {
  const phone = await writeAndOpenMenu('Journal entry');

  await press(/share/i);

  await waitFor(() => expect(phone.sharing.shared).toEqual([{ text: 'I never told you' }]));
});
