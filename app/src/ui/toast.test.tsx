import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { hideToast, placeToasts, showFailure, showToast } from './toast';
import { ToastHost } from './ToastHost';

const FAILURE = 'That wasn’t saved.';
const NEWS = 'Mood saved.';

beforeEach(async () => {
  jest.useFakeTimers();
  await render(<ToastHost />);
});
afterEach(() => jest.useRealTimers());

/** In small steps, since each toast's timer starts only once it has rendered. */
async function passSeconds(seconds) {
  for (let step = 0; step < seconds * 2; step++) await act(() => jest.advanceTimersByTime(500));
}

async function whileWaiting(show) {
  await act(() => {
    const stopWaiting = placeToasts('later');
    show();
    stopWaiting();
  });
  await passSeconds(0.5);
}

test('news waits for a failure that is showing', async () => {
  await act(() => showFailure(FAILURE));

  await act(() => showToast(NEWS));
  expect(screen.getByText(FAILURE)).toBeOnTheScreen();
  await passSeconds(5);

  expect(screen.getByText(NEWS)).toBeOnTheScreen();
});

test('news does not replace a failure that is waiting', async () => {
  await whileWaiting(() => {
    showFailure(FAILURE);
    showToast(NEWS);
  });

  expect(screen.getByText(FAILURE)).toBeOnTheScreen();
});

test('a failure replaces news at once, and the news does not come back', async () => {
  await act(() => showToast(NEWS));

  await act(() => showFailure(FAILURE));
  expect(screen.getByText(FAILURE)).toBeOnTheScreen();
  await passSeconds(5);

  expect(screen.queryByText(NEWS)).not.toBeOnTheScreen();
});

test('a failure that repeats is shown once', async () => {
  await whileWaiting(() => {
    showFailure(FAILURE);
    showFailure(FAILURE);
  });

  await passSeconds(5);

  expect(screen.queryByText(FAILURE)).not.toBeOnTheScreen();
});

test('two failures with the same words each keep their own retry', async () => {
  const retried = [];
  for (const entry of ['first', 'second']) {
    const retry = { label: 'Try again', onPress: () => retried.push(entry) };
    await act(() => showFailure(FAILURE, retry));
  }

  await fireEvent.press(screen.getByText('Try again'));
  await passSeconds(0.5);
  await fireEvent.press(screen.getByText('Try again'));

  expect(retried).toEqual(['first', 'second']);
});

test('a screen that clears toasts away leaves a failure', async () => {
  await act(() => showFailure(FAILURE));

  await act(hideToast);

  expect(screen.getByText(FAILURE)).toBeOnTheScreen();
});

test('a screen reader hears a toast when it shows, and not while it waits', async () => {
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility').mockClear();

  await whileWaiting(() => {
    showFailure(FAILURE);
    expect(announce).not.toHaveBeenCalled();
  });

  expect(announce.mock.calls).toEqual([[FAILURE]]);
});
