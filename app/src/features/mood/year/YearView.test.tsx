import { act, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { press } from '../../../../../test/support/actions';
import { moodAt, withMoods } from '../../../../../test/support/moods';
import { renderApp } from '../../../../../test/support/renderApp';
import { layOutYear } from './wheel';

const WHEEL_SIZE = 420;

async function open1936() {
  const moods = [
    moodAt('1936-05-04 08:00', 2, { note: 'A slow Monday' }),
    moodAt('1936-05-05 08:00', 4, { note: 'A better Tuesday' }),
  ];
  await renderApp({ prepare: withMoods(moods) });
  await press(/Mood timeline/);
  await press('Year', 'radio');
  await press('1936', 'radio');
  await screen.findByText(/You noted your mood on two days/);
}

test('a tap on a day of a year long past opens that day’s moods', async () => {
  await open1936();
  const { cells } = layOutYear('1936', WHEEL_SIZE);
  const { x, y } = cells.find(({ localDate }) => localDate === '1936-05-05');
  const tap = { state: State.ACTIVE, x, y };

  await act(async () => fireGestureHandler(getByGestureTestId('Year'), [tap]));

  await screen.findByRole('heading', { name: 'Tuesday 5 May' });
  expect(screen.getByText('A better Tuesday')).toBeOnTheScreen();
  expect(screen.queryByText('A slow Monday')).not.toBeOnTheScreen();
});

test('a screen reader reaches any day through its month', async () => {
  await open1936();

  await press('Month by month');
  await press(/^May/);
  await press('Tuesday 5 May, good', 'radio');

  await screen.findByRole('heading', { name: 'Tuesday 5 May' });
  expect(screen.getByText('A better Tuesday')).toBeOnTheScreen();
});
