import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';
import { duration } from './tokens';

export type ToastAction = { label: string; onPress(): void };

/** For a screen whose help a toast at the bottom would cover. With `later`, it waits. */
export type ToastPlace = 'top' | 'later';

type Note = { message: string; action?: ToastAction; isFailure: boolean };

/** Every failure that has not had its time on screen, oldest first, and then the latest news. */
let queue: Note[] = [];
let showing: Note | undefined;
let pause: ReturnType<typeof setTimeout> | undefined;
const placesAsked: ToastPlace[] = [];

function present(): void {
  const note = placesAsked.includes('later') ? undefined : queue[0];
  if (note && note !== showing) AccessibilityInfo.announceForAccessibility(note.message);
  showing = note;
  if (!note) return Toast.hide();

  Toast.show({
    type: 'note',
    text1: note.message,
    props: { action: note.action },
    position: placesAsked.includes('top') ? 'top' : 'bottom',
    visibilityTime: note.action ? 7000 : 4500,
    onHide() {
      // The library also calls this for a toast that was told to wait, or has just been replaced.
      if (!showing) return;
      if (showing === note) queue.shift();
      showing = undefined;
      presentSoon();
    },
  });
}

/**
 * The next screen may be about to ask toasts to wait. And after a swipe, the library brings in
 * no new toast until it has rendered without one.
 */
function presentSoon(): void {
  clearTimeout(pause);
  if (queue.length > 0) pause = setTimeout(present, duration.fade);
}

function setQueue(notes: Note[]): void {
  queue = notes;
  if (queue[0] !== showing) present();
}

function failures(): Note[] {
  return queue.filter(({ isFailure }) => isFailure);
}

/** For news that can be missed: any later toast takes its place. */
export function showToast(message: string, action?: ToastAction): void {
  setQueue([...failures(), { message, action, isFailure: false }]);
}

/** For something that was not saved or done. Later toasts wait until it has been shown in full. */
export function showFailure(message: string, action?: ToastAction): void {
  // The same words are not said twice, unless an action may hold the only copy of some writing.
  const others = failures().filter((note) => note.action || note.message !== message);
  setQueue([...others, { message, action, isFailure: true }]);
}

/** Drops any news, and leaves failures be. */
export function hideToast(): void {
  setQueue(failures());
}

/** Takes back words that have stopped being true, whether they are showing or waiting. */
export function withdrawToast(message: string): void {
  setQueue(queue.filter((note) => note.message !== message));
}

export function clearToasts(): void {
  clearTimeout(pause);
  setQueue([]);
}

/** Moves toasts, and any that is showing, until the function that it returns is called. */
export function placeToasts(place: ToastPlace): () => void {
  placesAsked.push(place);
  present();
  return () => {
    placesAsked.splice(placesAsked.indexOf(place), 1);
    presentSoon();
  };
}
