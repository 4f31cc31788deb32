import { screen } from '@testing-library/react-native';
import { press } from '../support/actions';
import { renderApp } from '../support/renderApp';

async function logLowMoodAboutWork() {
  await renderApp();
  await press('Low');
  await press(/Add tags or a note/);
  await press('work', 'checkbox');
  await press('Save mood');
}

test('saving a mood returns to Today with a toast', async () => {
  await logLowMoodAboutWork();

  expect(await screen.findByText('How are you right now?')).toBeOnTheScreen();
  expect(screen.getByText('Mood saved.')).toBeOnTheScreen();
});

test('the timeline lists that one mood', async () => {
  await logLowMoodAboutWork();

  await press(/Mood timeline/);

  const [entry, ...others] = await screen.findAllByRole('button', { name: /Low at/ });
  expect(entry).toHaveTextContent(/work/);
  expect(others).toEqual([]);
});

test('with one mood, the timeline asks for a few more', async () => {
  await logLowMoodAboutWork();

  await press(/Mood timeline/);

  expect(await screen.findByText('Log a few more moods to see patterns.')).toBeOnTheScreen();
});
