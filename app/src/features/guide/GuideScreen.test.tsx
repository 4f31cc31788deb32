import { screen } from '@testing-library/react-native';
import { openTab, passTime, press, setOnline, type } from '../../../../test/support/actions';
import {
  answerInSteps,
  answerWith,
  converse,
  openChat,
  requestsToGuide,
  send,
  STAND_IN_REPLY,
} from '../../../../test/support/guide';
import { relaunch, renderApp } from '../../../../test/support/renderApp';
import { bodiesOn } from '../../../../test/support/twoPhones';
import { openVault } from '../../../../test/support/vaultScreens';
import { saveDraft } from './draftStorage';

const NO_RISK = { type: 'flag', riskFlag: 'none' };
const UNAVAILABLE = 'The guide is unavailable, try again.';

async function textsOn(phone) {
  return (await bodiesOn(phone, 'messages')).map(({ text }) => text);
}

/** Stops with the reply's first sentence on screen, and sync held so that no commit redraws it. */
async function startStreaming() {
  const phone = await openChat();
  const answer = answerInSteps(phone);
  await send('Long day.');
  answer({ type: 'sentence', text: 'That sounds tiring.' });
  await screen.findByText('That sounds tiring.');
  phone.network.intercept('/sync', () => new Promise(() => {}));
  return answer;
}

/** Each render makes a new style array, so the same array means that there was none. */
function lastRenderOf(text) {
  return screen.getByText(text).props.style;
}

test('the provider is named before there is anywhere to type', async () => {
  await renderApp();

  await openTab('Guide');

  expect(await screen.findByText(/go through our server to Test AI/)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Message')).not.toBeOnTheScreen();
});

test('withdrawing consent in Settings closes the chat', async () => {
  await openChat();
  await openTab('Me');
  await press('Settings');

  await press(/Withdraw consent to the guide/);
  await press('Back');
  await openTab('Guide');

  expect(await screen.findByText('Before you meet the guide')).toBeOnTheScreen();
});

test('a streamed sentence shows at once, without rendering the messages again', async () => {
  const answer = await startStreaming();
  const before = lastRenderOf('Long day.');

  answer({ type: 'sentence', text: ' What happened?' });

  await screen.findByText('That sounds tiring. What happened?');
  expect(lastRenderOf('Long day.')).toBe(before);
});

test('a keystroke does not render the messages again', async () => {
  await startStreaming();
  const before = lastRenderOf('Long day.');

  await type('Message', 'A');

  expect(lastRenderOf('Long day.')).toBe(before);
});

test('an unsent draft is there after a kill', async () => {
  const phone = await openChat();
  await type('Message', 'I haven’t told anyone');

  await relaunch(phone);
  await openTab('Guide');

  expect(await screen.findByDisplayValue('I haven’t told anyone')).toBeOnTheScreen();
});

test('a draft that an import brings while the chat is out of sight shows on return', async () => {
  const phone = await openChat();
  await type('Message', 'Today');
  await openTab('Me');
  await saveDraft(phone.db, 'Today, and last year');

  await openTab('Guide');

  expect(await screen.findByDisplayValue('Today, and last year')).toBeOnTheScreen();
});

test('a message that was sent does not come back as a draft', async () => {
  const phone = await openChat();
  await converse('Long day.');

  await relaunch(phone);
  await openTab('Guide');

  await screen.findByText('Long day.');
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('');
});

test('nothing from the Vault is sent, even from an entry that has just been read', async () => {
  const phone = await openVault({ title: 'Marmalade', text: 'The heron again.' });
  await screen.findByText('Marmalade');
  await openTab('Guide');
  await press('Agree and start');

  await converse('What did I write in my journal?');

  expect(requestsToGuide(phone)).toEqual([
    {
      messages: [
        {
          role: 'user',
          text: 'What did I write in my journal?',
          riskFlag: 'none',
          isAssessed: false,
        },
      ],
      memory: [],
      memoryRoom: 3,
      localDate: '2027-01-08',
      localTime: expect.stringMatching(/^\d\d:\d\d$/),
    },
  ]);
});

test('a reply that is cut off is dropped, and the member’s message is kept', async () => {
  const phone = await openChat();
  answerWith(phone, [NO_RISK, { type: 'sentence', text: 'That sounds tiring.' }]);

  await send('Long day.');

  await screen.findByText(UNAVAILABLE);
  expect(await textsOn(phone)).toEqual(['Long day.']);
});

test('Retry gets the reply without sending the message twice', async () => {
  const phone = await openChat();
  const recover = answerWith(phone, [{ type: 'unavailable' }]);
  await send('Long day.');
  await screen.findByText(UNAVAILABLE);
  recover();

  await press('Retry');

  await screen.findByRole('button', { name: 'Report this reply' });
  expect(await textsOn(phone)).toEqual(['Long day.', expect.stringMatching(STAND_IN_REPLY)]);
});

test('Retry still remembers what the message said', async () => {
  const recover = answerWith(await openChat(), [NO_RISK, { type: 'unavailable' }]);
  await send('Walking helps me');
  await screen.findByText(UNAVAILABLE);
  recover();

  await press('Retry');

  expect(await screen.findByText('Remembered: Walking helps me')).toBeOnTheScreen();
});

test('when a reply is replaced, only the replacement is stored', async () => {
  const phone = await openChat();
  const events = [
    { type: 'sentence', text: 'Let me see.' },
    { type: 'replace', text: 'Ask a doctor.' },
  ];
  answerWith(phone, [NO_RISK, ...events, { type: 'done', memory: [] }]);

  await converse('What is wrong with me?');

  expect(await textsOn(phone)).toEqual(['What is wrong with me?', 'Ask a doctor.']);
});

test('offline, Send is disabled under a banner', async () => {
  await setOnline(await openChat(), false);

  await type('Message', 'Hello');

  expect(screen.getByText('Guide needs a connection.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

test('a message past the limit stays in the composer with the limit named', async () => {
  await openChat();

  await type('Message', 'x'.repeat(4001));

  expect(screen.getByText(/The limit is 4,000 characters/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

test('the guide gets the conversation so far and the local date', async () => {
  const phone = await openChat();

  await converse('First.');
  await converse('Second.');

  expect(requestsToGuide(phone).at(-1)).toMatchObject({
    localDate: '2027-01-08',
    messages: [{ text: 'First.' }, { role: 'guide' }, { text: 'Second.' }],
  });
});

test.each([
  ['30 idle minutes', (phone) => passTime(phone, { minutes: 30 })],
  ['“New conversation”', () => press('New conversation')],
])('after %s, earlier messages are not sent', async (_what, endConversation) => {
  const phone = await openChat();
  await converse('First.');

  await endConversation(phone);
  await converse('Second.');

  expect(requestsToGuide(phone).at(-1).messages).toMatchObject([{ text: 'Second.' }]);
});

test('deleting a past conversation deletes its messages', async () => {
  const phone = await openChat();
  await converse('Long day.');
  await press('Past conversations');
  await press(/Long day/);

  await press('Delete conversation');

  await screen.findByText('None yet');
  expect(await textsOn(phone)).toEqual([]);
});

test('a report sends that reply alone', async () => {
  const phone = await openChat();
  await converse('Long day.');

  await press('Report this reply');

  await screen.findByText(/^Reported/);
  expect(phone.network.bodiesSentTo('/guide/reports')).toEqual([
    { text: expect.stringMatching(STAND_IN_REPLY) },
  ]);
});

test('a report is not sent if the member thinks better of it', async () => {
  const phone = await openChat();
  await converse('Long day.');
  phone.dialogs.answer = false;

  await press('Report this reply');

  expect(phone.dialogs.asked).toHaveLength(1);
  expect(phone.network.bodiesSentTo('/guide/reports')).toEqual([]);
});
