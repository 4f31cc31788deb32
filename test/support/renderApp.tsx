import { render, screen } from '@testing-library/react-native';
import { App } from '../../app/src/App';
import { fakeViews } from '../fakes/fakeViews';
import { aLibrary, publishTo } from './library';
import { onboardedPhone } from './signedInPhone';

const launched = [];

// A request that a test leaves unanswered would keep its time limit running after the test.
afterEach(() => {
  for (const phone of launched.splice(0)) phone.network.hangUp();
});

export async function launch(phone) {
  launched.push(phone);
  await render(<App services={Object.assign(phone, fakeViews)} />);
  await screen.findByRole('button', { name: 'Need help now' });
  return phone;
}

/** Closes the app, then opens it on the same phone or another. */
export async function relaunch(phone) {
  await screen.unmount();
  return launch(phone);
}

/**
 * The app, open on Today for a subscribed member. `prepare` stores what a test needs first. The
 * library is a small one, since taking in the server's own would be a tenth of each test.
 */
export async function renderApp({ prepare, ...options } = {}) {
  const phone = await onboardedPhone(options);
  publishTo(phone, aLibrary(['Stress']));
  await prepare?.(phone);
  await launch(phone);
  await screen.findByText('How are you right now?');
  return phone;
}
