import { createListeners } from './listeners';

/** A Friday morning, in whatever zone the tests run in. */
const START = '2027-01-08T09:00';

/** Runs like a real clock from `start`, and can be moved or stopped. */
export function fakeClock(start = START) {
  const listeners = createListeners();
  let stoppedAt = null;
  const realTime = () => stoppedAt ?? Date.now();
  let offset = new Date(start).getTime() - realTime();
  const now = () => new Date(realTime() + offset);

  function setTo(moment) {
    offset = new Date(moment).getTime() - realTime();
    listeners.notify();
  }

  function advance({ hours = 0, minutes = 0, seconds = 0 }) {
    setTo(now().getTime() + ((hours * 60 + minutes) * 60 + seconds) * 1000);
  }

  function stop() {
    stoppedAt = realTime();
  }

  return { now, onTick: listeners.add, setTo, advance, stop };
}
