import { screen, waitFor } from '@testing-library/react-native';
import { textOf } from '../../../../test/fakes/bytes';
import { openTab, press, setOnline } from '../../../../test/support/actions';
import { finishLessonOn, practiseOn } from '../../../../test/support/progress';
import { renderApp } from '../../../../test/support/renderApp';
import { bodiesOn } from '../../../../test/support/twoPhones';

async function openMyJourney(options) {
  const phone = await renderApp(options);
  await openTab('Me');
  await press(/My Journey/);
  return phone;
}

test('a month too short to scroll still leads on to the years before it', async () => {
  async function prepare(phone) {
    await finishLessonOn(phone, '2017-03-02', 'The very first lesson');
    await practiseOn(phone, '2027-01-06', 'three-trays');
  }

  await openMyJourney({ prepare });

  expect(await screen.findByText('The very first lesson')).toBeOnTheScreen();
});

test('a month’s PDF is shared offline and without a subscription', async () => {
  const prepare = (phone) => finishLessonOn(phone, '2026-12-02', 'What worry promises');
  const phone = await openMyJourney({ entitlement: 'expired', prepare });
  await setOnline(phone, false);

  await press(/December 2026/);
  await press('Share as a PDF');

  await waitFor(() =>
    expect(phone.sharing.shared).toMatchObject([{ name: 'Summary for December 2026.pdf' }]),
  );
  expect(textOf(phone.sharing.shared[0].bytes)).toContain('What worry promises');
});

test('a Moment can be removed from the timeline', async () => {
  const prepare = (phone) => practiseOn(phone, '2027-01-06', 'three-trays');
  const phone = await openMyJourney({ prepare });

  await press(/Three trays/);
  await press('Remove');

  await screen.findByText('It starts with one small thing');
  expect(await bodiesOn(phone, 'moment_completions')).toEqual([]);
});
