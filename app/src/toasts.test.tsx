import { act, screen } from '@testing-library/react-native';
import { openTab, press } from '../../test/support/actions';
import { createPhone } from '../../test/support/createPhone';
import { launch, renderApp } from '../../test/support/renderApp';
import { acceptDisclaimer } from '../../test/support/signIn';
import { showToast } from './ui/toast';

const NEWS = 'You’re back online.';

test('later news does not replace word of a mood that was not saved', async () => {
  const phone = await renderApp();
  await phone.db.all('PRAGMA query_only = ON');
  await press('Low');
  await screen.findByText(/That didn’t work/);

  await act(async () => showToast(NEWS));

  expect(screen.getByText(/That didn’t work/)).toBeOnTheScreen();
});

test('a toast waits while a safety contact can be called', async () => {
  const contact = { name: 'My sister', phone: '555 0100' };
  await renderApp({ prepare: ({ save }) => save('safety_contacts', 'sister', contact) });
  await openTab('Me');
  await press(/Safety contacts/);
  await screen.findByRole('button', { name: 'Call My sister' });

  await act(async () => showToast(NEWS));
  expect(screen.queryByText(NEWS)).not.toBeOnTheScreen();
  await press('Back');

  expect(await screen.findByText(NEWS)).toBeOnTheScreen();
});

test('a toast waits while Welcome shows the emergency number', async () => {
  await launch(createPhone());
  await screen.findByText('Call 911');

  await act(async () => showToast(NEWS));
  expect(screen.queryByText(NEWS)).not.toBeOnTheScreen();
  await acceptDisclaimer();

  expect(await screen.findByText(NEWS)).toBeOnTheScreen();
});
