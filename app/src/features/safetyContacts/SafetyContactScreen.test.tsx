import { screen } from '@testing-library/react-native';
import { openTab, press, type } from '../../../../test/support/actions';
import { renderApp } from '../../../../test/support/renderApp';

async function addContact(number) {
  const phone = await renderApp({ entitlement: 'expired' });
  await openTab('Me');
  await press('Safety contacts');
  await press('Add a contact');
  await type('Name', 'My sister');
  await type('Phone number', number);
  await press('Save contact');
  return phone;
}

test('a number pasted with invisible marks can be called from help, without a subscription', async () => {
  const phone = await addContact('\u202a+1 (555)\u00a0555\u20110100\u202c');
  await screen.findByRole('button', { name: 'Add a contact' });

  await press('Need help now');
  await press('No');
  await press(/Call My sister/);

  expect(phone.links.opened).toEqual(['tel:+15555550100']);
});

test('a contact can be called from the list', async () => {
  const phone = await addContact('555 0100');

  await press('Call My sister');

  expect(phone.links.opened).toEqual(['tel:5550100']);
});

test('a number with an extension says what is wrong, and keeps what was typed', async () => {
  await addContact('555 0100 ext 2');

  expect(screen.getByText('Use one number, without letters or an extension.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Phone number')).toHaveDisplayValue('555 0100 ext 2');
});
