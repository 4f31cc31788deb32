import { act, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { fakeClock } from '../../../../test/fakes/fakeClock';
import { openTab, passTime, press, type } from '../../../../test/support/actions';
import { checkInAt } from '../../../../test/support/compass';
import { renderApp } from '../../../../test/support/renderApp';
import { bodiesOn } from '../../../../test/support/twoPhones';

async function openCheckIn(options) {
  const phone = await renderApp({ values: ['Kindness', 'Family', 'Rest'], ...options });
  await press(/Your weekly Compass/);
  return phone;
}

test('a dot dragged past the rim lands on the outer ring, with a haptic', async () => {
  const haptics = { tap: jest.fn() };
  await openCheckIn({ haptics });
  await screen.findByRole('button', { name: 'Save this week' });

  const upwards = [0, 0, -400, -400].map((translationY) => ({ translationX: 0, translationY }));
  await act(async () => fireGestureHandler(getByGestureTestId('Kindness'), upwards));

  expect(screen.getByText('Far away')).toBeOnTheScreen();
  expect(haptics.tap).toHaveBeenCalledTimes(1);
});

test('a step for the value furthest out is kept on Today', async () => {
  await openCheckIn();
  await press('Further: Rest');
  await press('Save this week');

  await press(/Cross one thing off/, 'radio');
  await press('Keep this step');

  expect(await screen.findByText('A small step for Rest')).toBeOnTheScreen();
  expect(
    screen.getByText('Cross one thing off this week’s list without doing it'),
  ).toBeOnTheScreen();
});

test('a step of one’s own can be ticked off on Today', async () => {
  const phone = await openCheckIn();
  await press('Save this week');
  await press('Something of my own', 'radio');
  await type('Your step', 'Repot the fern');
  await press('Keep this step');

  await press('I did this', 'checkbox');

  await screen.findByText(/You took a small step/);
  expect(await bodiesOn(phone, 'compass_snapshots')).toMatchObject([
    { step: { text: 'Repot the fern', isDone: true } },
  ]);
});

test('going back asks before a typed note is lost', async () => {
  const phone = await openCheckIn();
  await type('A note on this week', 'Half a thought');
  phone.dialogs.answer = false;

  await press('Back');

  expect(phone.dialogs.asked).toMatchObject([{ title: 'Leave without saving?' }]);
  expect(screen.getByLabelText('A note on this week')).toHaveDisplayValue('Half a thought');
});

test('a check-in that was begun still saves after access has run out', async () => {
  const phone = await openCheckIn();
  phone.network.intercept('/account', () => Promise.reject(new Error('offline')));
  await type('A note on this week', 'In time');

  await passTime(phone, { hours: 73 });
  await press('Save this week');

  await screen.findByText(/Week saved/);
  expect(await bodiesOn(phone, 'compass_snapshots')).toMatchObject([{ note: 'In time' }]);
});

test('a check-in begun on Sunday night belongs to that week, though saved after midnight', async () => {
  const phone = await openCheckIn({ clock: fakeClock('2027-01-10T23:58') });
  await press('Further: Rest');
  await passTime(phone, { minutes: 5 });

  await press('Save this week');

  await screen.findByText(/Week saved/);
  expect(await bodiesOn(phone, 'compass_snapshots')).toMatchObject([{ localDate: '2027-01-10' }]);
});

test('with eight values, setting one aside opens the check-in', async () => {
  await openCheckIn({ values: [...'ABCDEFGH'] });
  await screen.findByText(/Set one value aside/);

  await press('Your values');
  await press('Set aside: H');
  await press('Back');

  expect(await screen.findByRole('button', { name: 'Save this week' })).toBeOnTheScreen();
});

test('without a subscription, a past check-in can be read and deleted', async () => {
  const prepare = (phone) => checkInAt(phone, '2026-12-22T09:00', [], 'A long week');
  const phone = await renderApp({ entitlement: 'expired', prepare });
  await openTab('Me');
  await press(/Living Compass/);
  await press('Compass history');
  await press(/Week of 21 December 2026.*A long week/);

  await press('Delete this check-in');

  await screen.findByText('Your weeks will gather here');
  expect(await bodiesOn(phone, 'compass_snapshots')).toEqual([]);
});
