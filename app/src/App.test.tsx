import { screen, waitFor } from '@testing-library/react-native';
import { openTab, press } from '../../test/support/actions';
import { moodNoted, withMoods } from '../../test/support/moods';
import { launch, relaunch, renderApp } from '../../test/support/renderApp';
import { onboardedPhone } from '../../test/support/signedInPhone';
import { notesOn } from '../../test/support/twoPhones';
import { darkColors } from './ui/tokens';

async function expectHelpToOpen() {
  await press('Need help now');
  expect(await screen.findByRole('button', { name: /Call 988/ })).toBeOnTheScreen();
}

test.each(['Today', 'Guide', 'Journey', 'Vault', 'Me'])(
  'help is one tap from the %s tab',
  async (tab) => {
    await renderApp();

    await openTab(tab);
    await waitFor(() => expect(screen.queryByLabelText('Loading')).not.toBeOnTheScreen());

    await expectHelpToOpen();
  },
);

test('help opens while the database hangs', async () => {
  const phone = await onboardedPhone();
  phone.databaseFiles.open = () => new Promise(() => {});

  await launch(phone);

  await expectHelpToOpen();
});

test('help opens after a screen has crashed', async () => {
  const reactsOwnReport = jest.spyOn(console, 'error').mockImplementation(() => {});
  const phone = await onboardedPhone();
  await phone.save('mood_entries', 'damaged', { ...moodNoted(''), mood: 99 });

  await launch(phone);

  await screen.findByText('This didn’t open');
  await expectHelpToOpen();
  reactsOwnReport.mockRestore();
});

test('a database that fails to open once still has its 400 moods on the next try', async () => {
  const phone = await onboardedPhone();
  await withMoods(Array(400).fill(moodNoted('')))(phone);
  jest.spyOn(phone.databaseFiles, 'open').mockRejectedValueOnce(new Error('disk I/O error'));
  await launch(phone);

  await press('Try again');

  await screen.findByText('Okay at 08:00');
  expect(await notesOn(phone)).toHaveLength(400);
});

test('the dark theme holds before the database has opened', async () => {
  const phone = await renderApp();
  await openTab('Me');
  await press('Settings');
  await press('Dark', 'radio');
  await screen.findByRole('radio', { name: 'Dark', checked: true });
  phone.databaseFiles.open = () => new Promise(() => {});

  await relaunch(phone);

  expect(screen.getByText('Need help now')).toHaveStyle({ color: darkColors.care });
});
