import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

/** Finds a control as a screen reader would, by role and name, and waits until it is enabled. */
export async function press(name, role = 'button') {
  await fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

export async function type(label, text) {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function setSwitch(name, isOn) {
  await fireEvent.press(
    await screen.findByRole('switch', { name, checked: !isOn, disabled: false }),
  );
}

export function openTab(name) {
  return press(name, 'tab');
}

export function waitUntilGone(text) {
  return waitFor(() => expect(screen.queryByText(text)).not.toBeOnTheScreen());
}

export function passTime(phone, duration) {
  return act(async () => phone.clock.advance(duration));
}

export function setOnline(phone, isOnline) {
  return act(async () => phone.network.setOnline(isOnline));
}

export async function leaveAppFor(phone, duration) {
  await act(async () => phone.appState.set('background'));
  await passTime(phone, duration);
  await act(async () => phone.appState.set('active'));
}
