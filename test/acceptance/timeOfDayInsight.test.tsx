import { screen } from '@testing-library/react-native';
import { press } from '../support/actions';
import { hardMornings, withMoods } from '../support/moods';
import { renderApp } from '../support/renderApp';

test('six low mornings and six good evenings give a card with words and no score', async () => {
  await renderApp({ prepare: withMoods(hardMornings) });

  await press(/Mood timeline/);

  expect(await screen.findByText('Mornings have been harder lately.')).toBeOnTheScreen();
  expect(screen.queryByText(/\d\.\d|%|\d ?(\/|out of) ?5/)).not.toBeOnTheScreen();
});
