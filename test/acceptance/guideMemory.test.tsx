import { screen } from '@testing-library/react-native';
import { openTab, press, setSwitch } from '../support/actions';
import { converse, openChat, requestsToGuide } from '../support/guide';
import { relaunch } from '../support/renderApp';
import { bodiesOn } from '../support/twoPhones';

const NOTHING_REMEMBERED = 'The guide hasn’t remembered anything yet.';

async function rememberWalking() {
  const phone = await openChat();
  await converse('Walking helps me');
  await screen.findByText('Remembered: Walking helps me');
  await press('What the guide remembers');
  return phone;
}

async function rememberThenForgetWalking() {
  const phone = await rememberWalking();
  await press('Delete: Walking helps me');
  await screen.findByText(NOTHING_REMEMBERED);
  return phone;
}

test('telling the guide what helps lists it, with the message it came from', async () => {
  await rememberWalking();

  expect(await screen.findByText('What helps')).toBeOnTheScreen();
  expect(
    screen.getByText('From your message on 8 January 2027: “Walking helps me”'),
  ).toBeOnTheScreen();
});

test('what is remembered goes with the next message', async () => {
  const phone = await rememberWalking();
  await press('Back');

  await converse('I am restless today.');

  expect(requestsToGuide(phone).at(-1).memory).toEqual([
    { kind: 'helps', text: 'Walking helps me' },
  ]);
});

test('a deleted item is gone after a restart', async () => {
  const phone = await rememberThenForgetWalking();

  await relaunch(phone);
  await openTab('Guide');
  await press('What the guide remembers');

  expect(await screen.findByText(NOTHING_REMEMBERED)).toBeOnTheScreen();
});

test('a deleted item does not come back as the conversation goes on', async () => {
  const phone = await rememberThenForgetWalking();
  await press('Back');

  await converse('I am restless today.');

  expect(await bodiesOn(phone, 'memory_items')).toEqual([]);
});

test('a paused memory stores nothing', async () => {
  const phone = await openChat();
  await press('What the guide remembers');
  await setSwitch('Pause new memory', true);
  await press('Back');

  await converse('Walking helps me');

  expect(screen.queryByText(/^Remembered/)).not.toBeOnTheScreen();
  expect(await bodiesOn(phone, 'memory_items')).toEqual([]);
});
