import { createListeners } from './listeners';

/** A Friday morning, in whatever zone the tests run in. */
const START = '2027-01-08T09:00';

/** Runs like a real clock from `start`, and can be moved. */
export function fakeClock(start = START) {
  const listeners = createListeners();
  let offset = new Date(start).getTime() - Date.now();
  const now = () => new Date(Date.now() + offset);

  function setTo(moment) {
    offset = new Date(moment).getTime() - Date.now();
    listeners.notify();
  }

  function advance({ hours = 0, minutes = 0, seconds = 0 }) {
    setTo(now().getTime() + ((hours * 60 + minutes) * 60 + seconds) * 1000);
  }

  return { now, onTick: listeners.add, setTo, advance };
}
