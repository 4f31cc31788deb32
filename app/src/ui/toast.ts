import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

export type ToastAction = { label: string; onPress(): void };

/** For a screen whose help a toast at the bottom would cover. With `later`, it waits. */
export type ToastPlace = 'top' | 'later';

let current: { message: string; action?: ToastAction } | null = null;
const placesAsked: ToastPlace[] = [];

function mustWait(): boolean {
  return placesAsked.includes('later');
}

function present(): void {
  if (!current) return;
  if (mustWait()) return Toast.hide();

  Toast.show({
    type: 'note',
    text1: current.message,
    props: { action: current.action },
    position: placesAsked.includes('top') ? 'top' : 'bottom',
    visibilityTime: current.action ? 7000 : 4500,
    onHide() {
      if (!mustWait()) current = null;
    },
  });
}

export function showToast(message: string, action?: ToastAction): void {
  current = { message, action };
  present();
  AccessibilityInfo.announceForAccessibility(message);
}

export function hideToast(): void {
  current = null;
  Toast.hide();
}

/** Takes back words that have stopped being true, whether they are showing or waiting. */
export function withdrawToast(message: string): void {
  if (current?.message === message) hideToast();
}

/** Moves toasts, and any that is showing, until the function that it returns is called. */
export function placeToasts(place: ToastPlace): () => void {
  placesAsked.push(place);
  present();
  return () => {
    placesAsked.splice(placesAsked.indexOf(place), 1);
    present();
  };
}
