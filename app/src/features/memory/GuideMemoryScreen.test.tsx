import { screen } from '@testing-library/react-native';
import { openTab, press, type, waitUntilGone } from '../../../../test/support/actions';
import { openChat } from '../../../../test/support/guide';
import { hardMornings, withMoods } from '../../../../test/support/moods';
import { bodiesOn } from '../../../../test/support/twoPhones';

async function write(text) {
  await type('What should the guide know?', text);
  await press('Save to memory');
  await screen.findByText(text);
}

test('the member can add an item and then reword it', async () => {
  const phone = await openChat();
  await press('What the guide remembers');
  await press('Add something');
  await write('Baths help');

  await press('Edit: Baths help');
  await write('Showers help');

  expect(await bodiesOn(phone, 'memory_items')).toMatchObject([{ text: 'Showers help' }]);
});

test('a deletion can be undone', async () => {
  await openChat();
  await press('What the guide remembers');
  await press('Add something');
  await write('Baths help');
  await press('Delete: Baths help');
  await waitUntilGone('Baths help');

  await press('Undo');

  expect(await screen.findByText('Baths help')).toBeOnTheScreen();
});

test('one tap hands over the Compass values', async () => {
  await openChat();
  await press('What the guide remembers');

  await press('Share my Compass values');

  expect(await screen.findAllByText(/matters to me$/)).toHaveLength(4);
});

test('one tap hands over an insight', async () => {
  const phone = await openChat({ prepare: withMoods(hardMornings) });
  await openTab('Today');
  await press(/Mood timeline/);

  await press('Let the guide know');

  await screen.findByText('The guide will remember that.');
  expect(await bodiesOn(phone, 'memory_items')).toMatchObject([
    { kind: 'pattern', text: 'Mornings have been harder lately.' },
  ]);
});
