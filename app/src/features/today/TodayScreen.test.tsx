import { screen } from '@testing-library/react-native';
import { fakeClock } from '../../../../test/fakes/fakeClock';
import { press } from '../../../../test/support/actions';
import { breakDatabase } from '../../../../test/support/breakDatabase';
import { hardMornings, moodAt, withMoods } from '../../../../test/support/moods';
import { renderApp } from '../../../../test/support/renderApp';

test('logging a low mood changes the Moment that is offered', async () => {
  await renderApp();
  await screen.findByText('A Moment for this morning');

  await press('Low');

  expect(await screen.findByText('A Moment for a hard morning')).toBeOnTheScreen();
});

test('at 3 a.m., a Moment for last evening’s mood comes before the Compass', async () => {
  const loggedAt = new Date('2027-01-07T22:00').toISOString();
  const prepare = withMoods([moodAt('2027-01-07 22:00', 1, { loggedAt })]);

  await renderApp({ clock: fakeClock('2027-01-08T03:00'), prepare });

  await screen.findByText('A Moment for a hard night');
  await screen.findByText('Your weekly Compass');
  expect(screen.getAllByText(/A Moment for|Your weekly Compass/)[0]).toHaveTextContent(/A Moment/);
});

test('a card that could not be read is owned up to, and comes on trying again', async () => {
  let mend;
  await renderApp({ prepare: (phone) => void (mend = breakDatabase(phone, /compass_values/)) });
  await screen.findByText(/couldn’t be read/);

  mend();
  await press('Try again');

  await screen.findByText('Your weekly Compass');
  expect(screen.queryByText(/couldn’t be read/)).not.toBeOnTheScreen();
});

test('a card about hard mornings opens a Moment for the morning', async () => {
  await renderApp({ prepare: withMoods(hardMornings) });
  await press(/Mood timeline/);

  await press('Try “First things”');

  expect(await screen.findByText(/The whole day may have arrived/)).toBeOnTheScreen();
});
