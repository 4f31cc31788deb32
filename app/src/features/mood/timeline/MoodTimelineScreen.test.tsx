import { screen } from '@testing-library/react-native';
import { press, waitUntilGone } from '../../../../../test/support/actions';
import { hardMornings, moodAt, withMoods } from '../../../../../test/support/moods';
import { relaunch, renderApp } from '../../../../../test/support/renderApp';

test('the chart’s words follow its range', async () => {
  await renderApp({ prepare: withMoods([moodAt('2026-11-03 08:00', 4)]) });
  await press(/Mood timeline/);
  await screen.findByText('No moods were logged in these days.');

  await press('90 days', 'radio');

  expect(await screen.findByText('3 November felt good on the whole.')).toBeOnTheScreen();
});

test('an empty timeline takes the first mood', async () => {
  await renderApp();
  await press(/Mood timeline/);
  await screen.findByText('Bring your history');

  await press('Low');

  expect(await screen.findByText('8 January felt low on the whole.')).toBeOnTheScreen();
});

test('a dismissed insight stays away after a restart', async () => {
  const phone = await renderApp({ prepare: withMoods(hardMornings) });
  await press(/Mood timeline/);
  await press(/^Dismiss: Mornings/);
  await waitUntilGone(/Mornings/);

  await relaunch(phone);
  await press(/Mood timeline/);

  expect(await screen.findByText('No new pattern stands out at the moment.')).toBeOnTheScreen();
});

test('after a failed read, one Try again brings back the whole timeline', async () => {
  const { db } = await renderApp({ prepare: withMoods(hardMornings) });
  await db.transaction((tx) => tx.run('ALTER TABLE mood_entries RENAME TO out_of_reach'));
  await press(/Mood timeline/);
  await screen.findByText('This didn’t open');
  await db.transaction((tx) => tx.run('ALTER TABLE out_of_reach RENAME TO mood_entries'));

  await press('Try again');

  expect(await screen.findByText(/^Mornings/)).toBeOnTheScreen();
  expect(screen.queryByText('This didn’t open')).toBeNull();
});
