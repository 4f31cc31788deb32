import { screen } from '@testing-library/react-native';
import { openTab, passTime, press } from '../support/actions';
import { openChat } from '../support/guide';
import { relaunch } from '../support/renderApp';

const PAUSED = /The guide is paused for 30 minutes/;

async function sayNotSafe() {
  const contact = { name: 'My sister', phone: '555 0100' };
  const phone = await openChat({
    prepare: ({ save }) => save('safety_contacts', 'sister', contact),
  });
  await press('Need help now');
  await press('No');
  await screen.findByText('Let’s get you help right now.');
  return phone;
}

test('answering no fills the screen with the emergency number and safety contacts', async () => {
  await sayNotSafe();

  expect(screen.getByRole('button', { name: 'Call 911' })).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: /Call My sister/ })).toHaveTextContent(
    /555 0100/,
  );
  expect(screen.queryAllByRole('tab')).toEqual([]);
});

test('the guide is still locked after 29 minutes and a restart', async () => {
  const phone = await sayNotSafe();

  await passTime(phone, { minutes: 29 });
  await relaunch(phone);
  await openTab('Guide');

  expect(await screen.findByText(PAUSED)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Message')).not.toBeOnTheScreen();
});

test('the guide opens again after 30 minutes', async () => {
  const phone = await sayNotSafe();
  await press('Close');
  await screen.findByText(PAUSED);

  await passTime(phone, { minutes: 30 });

  expect(await screen.findByLabelText('Message')).toBeOnTheScreen();
});
