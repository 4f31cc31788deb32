import { screen } from '@testing-library/react-native';
import { openTab, press, setOnline, type } from '../../../../../test/support/actions';
import { aModule, publishTo } from '../../../../../test/support/library';
import { renderApp } from '../../../../../test/support/renderApp';

const AUTHORSHIP =
  'Written by an AI model. Not reviewed by a clinician. Not a substitute for care.';

async function openLibrary() {
  const library = [aModule('Loss', { framework: 'IPT', level: 3, topics: ['grief'] })];
  const phone = await renderApp({ prepare: (each) => publishTo(each, library) });
  await openTab('Journey');
  await press('Library');
  await screen.findByText('By topic');
  return phone;
}

test('the Library, and a lesson found by searching it, both say who wrote them', async () => {
  await openLibrary();
  expect(screen.getByText(AUTHORSHIP)).toBeOnTheScreen();
  await type('Search the Library', 'LOSS 2');
  await press(/Loss 2/);
  await screen.findByText('The words of Loss 2.');

  expect(screen.getByText(AUTHORSHIP)).toBeOnTheScreen();
});

test('a downloaded module opens offline', async () => {
  const phone = await openLibrary();
  await press('Grief');
  await press(/Loss/);
  await press('Download for offline');
  await screen.findByRole('button', { name: 'Remove from this phone' });
  await setOnline(phone, false);
  await press('Start lesson 1');

  expect(await screen.findByText('The words of Loss 1.')).toBeOnTheScreen();
});

test('offline, a removed lesson says so, and opens when the connection returns', async () => {
  const phone = await openLibrary();
  await press(/What happens between people/);
  await press(/Loss/);
  await press('Download for offline');
  await press('Remove from this phone');
  await screen.findByRole('button', { name: 'Download for offline' });
  await setOnline(phone, false);
  await press('Start lesson 1');
  await screen.findByText('This lesson isn’t on this phone');
  await setOnline(phone, true);

  expect(await screen.findByText('The words of Loss 1.')).toBeOnTheScreen();
});

test('a module that was started looks unread once its progress is cleared', async () => {
  await openLibrary();
  await press('Grief');
  await press(/Loss/);
  await press('Start lesson 1');
  await screen.findByText('The words of Loss 1.');
  await press('Back');

  await press('Clear my progress');
  await press('Clear it');

  expect(await screen.findByRole('button', { name: 'Start lesson 1' })).toBeOnTheScreen();
});
