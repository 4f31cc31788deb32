import { render, screen } from '@testing-library/react-native';
import { App } from '../../app/src/App';
import { fakeViews } from '../fakes/fakeViews';
import { onboardedPhone } from './signedInPhone';

export async function launch(phone) {
  await render(<App services={Object.assign(phone, fakeViews)} />);
  await screen.findByRole('button', { name: 'Need help now' });
  return phone;
}

/** Closes the app, then opens it on the same phone or another. */
export async function relaunch(phone) {
  await screen.unmount();
  return launch(phone);
}

/** The app, open on Today for a subscribed member. `prepare` stores what a test needs first. */
export async function renderApp({ prepare, ...options } = {}) {
  const phone = await onboardedPhone(options);
  await prepare?.(phone);
  await launch(phone);
  await screen.findByText('How are you right now?');
  return phone;
}
