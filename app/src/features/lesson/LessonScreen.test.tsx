import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import { leaveAppFor, press, setOnline, type } from '../../../../test/support/actions';
import { breakDatabase, DISK_FULL } from '../../../../test/support/breakDatabase';
import {
  aLesson,
  aModule,
  anExercise,
  catchUpOnLessons,
  hostRecording,
  publishTo,
} from '../../../../test/support/library';
import { openNextLesson, publishLesson, renderLesson } from '../../../../test/support/openLesson';
import { launch, relaunch, renderApp } from '../../../../test/support/renderApp';
import { setEntitlement } from '../../../../test/support/sharedServer';
import { bodiesOn } from '../../../../test/support/twoPhones';
import { countDecryptions, setUpVault, textsOn } from '../../../../test/support/vault';
import { listRecords } from '../../db/readRecords';
import { cachedAccount, refreshAccount } from '../subscription/accountStorage';
import { createLessonWriter } from '../vault/entries/lessonWriter';
import { listLessonEntries } from '../vault/entries/readEntries';

const practice = (url) => ({
  type: 'audio',
  title: 'Settle',
  url,
  script: [{ say: 'Feel the floor.', pause: 5 }],
});
const field = (label) => screen.getByLabelText(label);

const EXERCISES = {
  letter: {
    details: { kind: 'prompts', letter: true, questions: ['What would you say?'] },
    answer: () => type('What would you say?', 'Dear Sam'),
    saved: { type: 'letter', texts: ['Dear Sam'] },
    expectShown: () => expect(field('What would you say?')).toHaveDisplayValue('Dear Sam'),
  },
  record: {
    details: { kind: 'record', fields: [{ label: 'Event' }, { label: 'Thought' }] },
    answer: () => type('Thought', 'I’m late'),
    saved: { type: 'journal', texts: ['', 'I’m late'] },
    expectShown: () => expect(field('Thought')).toHaveDisplayValue('I’m late'),
  },
  choose: {
    details: { kind: 'choose', question: 'Which?', options: ['Walk', 'Wash'] },
    answer: () => press('Wash', 'checkbox').then(() => type('Or add your own', 'Sing')),
    saved: { type: 'journal', texts: ['Wash\nSing'] },
    expectShown: () => expect(screen.getByRole('checkbox', { name: 'Wash' })).toBeChecked(),
  },
  rate: {
    details: { kind: 'rate', question: 'How tense?', low: 'Loose', high: 'Rigid', task: 'Sit.' },
    answer: () =>
      press('Before: 7 out of 10', 'radio').then(() => press('After: 0 out of 10', 'radio')),
    saved: { type: 'journal', texts: ['7 out of 10', '0 out of 10'] },
    expectShown: () => expect(field('After: 0 out of 10')).toBeChecked(),
  },
  plan: {
    details: { kind: 'plan', ifPrompt: 'When?', thenPrompt: 'What?' },
    answer: () => type('When?', 'At ten').then(() => type('What?', 'Lamp off')),
    saved: { type: 'journal', texts: ['At ten', 'Lamp off'] },
    expectShown: () => expect(field('What?')).toHaveDisplayValue('Lamp off'),
  },
  steps: {
    details: { kind: 'steps', question: 'In what order?' },
    async answer() {
      await type('Step 2', 'Bed');
      await type('Step 3', 'Teeth');
      await press('Move step 3 up');
    },
    saved: { type: 'journal', texts: ['1. Teeth\n2. Bed'] },
    expectShown: () => expect(field('Step 2')).toHaveDisplayValue('Bed'),
  },
};

async function savedAnswersOn(phone) {
  return (await listLessonEntries(phone.vault, 'lamp')).map(({ content }) => ({
    type: content.type,
    texts: content.lesson.answers.map(({ text }) => text),
  }));
}

test.each(Object.entries(EXERCISES))(
  'a %s exercise saves to the Vault, and is there on return',
  async (_, { details, answer, saved, expectShown }) => {
    const phone = await renderLesson(() => [anExercise(details)]);
    await answer();
    await press('Back');
    await waitFor(async () => expect(await savedAnswersOn(phone)).toEqual([saved]));
    await openNextLesson();

    expectShown();
  },
);

test('an answer in a Vault with no phrase says that it is only on this phone', async () => {
  await renderLesson();
  await type('What happened?', 'A row');

  expect(await screen.findByText(/only on this phone/)).toBeOnTheScreen();
});

async function answerAndClose(text) {
  const phone = await renderLesson();
  await type('What happened?', text);
  await screen.findByText('Saved in your Vault');
  await screen.unmount();
  return phone;
}

test('carrying on changes the same entry, and starting afresh makes another', async () => {
  const phone = await launch(await answerAndClose('A row'));
  await openNextLesson();
  await type('What happened?', 'A row at work');
  await press('Keep these and start afresh');
  await screen.findByText('What you wrote before');
  await type('What happened?', 'Rain');

  await waitFor(async () =>
    expect(await textsOn(phone)).toEqual(['What happened?\nA row at work', 'What happened?\nRain']),
  );
});

test('an answer that changes underneath an open lesson is not saved over', async () => {
  const phone = await launch(await answerAndClose('A row'));
  await openNextLesson();
  const [entry] = await listLessonEntries(phone.vault, 'lamp');
  const answers = [{ label: 'What happened?', text: 'From another phone' }];
  await createLessonWriter(
    phone.vault,
    'lamp',
    entry,
  )({ title: 'Try it', type: 'journal', answers });
  const decryptions = countDecryptions(phone);
  await leaveAppFor(phone, { seconds: 5 });
  await waitFor(() => expect(decryptions()).toBeGreaterThan(0));

  await type('What happened?', 'A row at work');

  await screen.findByText('Saved in your Vault');
  expect(await textsOn(phone)).toEqual([
    'What happened?\nA row at work',
    'What happened?\nFrom another phone',
  ]);
});

test('a module that a lesson names opens from it in one tap', async () => {
  const caution = { type: 'text', kind: 'caution', text: 'If so, read ‘Staying safe’.' };
  const library = [
    aModule('Rest', { lessons: [aLesson('Lamp', [caution, anExercise()])] }),
    aModule('Staying safe', { level: 3 }),
  ];
  await renderApp({
    prepare(phone) {
      publishTo(phone, library);
      return catchUpOnLessons(phone);
    },
  });
  await openNextLesson();

  await press(/^Staying safe/);

  expect(await screen.findByRole('heading', { name: 'Staying safe' })).toBeOnTheScreen();
});

test('after a new version rewords the exercise, the old answer shows under its old question', async () => {
  const phone = await answerAndClose('A row');
  await publishLesson(phone, [anExercise({ kind: 'prompts', questions: ['What helped?'] })]);
  await launch(phone);
  await openNextLesson();

  expect(field('What helped?')).toHaveDisplayValue('');
  expect(screen.getByText('What happened?')).toBeOnTheScreen();
  expect(screen.getByText('A row')).toBeOnTheScreen();
});

test('a lesson, its exercise and “Mark complete” work offline and sync later', async () => {
  const phone = await renderApp({ prepare: (each) => setUpVault(each).then(publishLesson) });
  await setOnline(phone, false);
  await openNextLesson();
  await type('What happened?', 'A row');
  await press('Mark complete');
  await screen.findByRole('button', { name: /Step 1, finished/ });
  await setOnline(phone, true);

  await waitFor(async () => {
    expect(await listRecords(phone.db, 'vault_entries', '')).toMatchObject([
      { syncState: 'synced' },
    ]);
    expect(await listRecords(phone.db, 'lesson_progress', '')).toMatchObject([
      { syncState: 'synced' },
    ]);
  });
});

test('without a subscription a lesson on the phone can be read, and nothing is saved', async () => {
  const phone = await renderApp({
    async prepare(each) {
      await publishLesson(each);
      await setEntitlement(each.email, 'expired');
      await refreshAccount(each, each.clock);
    },
  });
  await openNextLesson();
  await screen.findByText(/Without a subscription/);

  expect(field('What happened?')).toHaveProp('readOnly', true);
  expect(screen.queryByRole('button', { name: 'Mark complete' })).not.toBeOnTheScreen();
  expect(await bodiesOn(phone, 'lesson_progress')).toEqual([]);
});

test('an exercise that is open when the subscription ends finishes saving', async () => {
  const phone = await renderLesson();
  await setEntitlement(phone.email, 'expired');
  await leaveAppFor(phone, { seconds: 5 });
  await waitFor(async () =>
    expect((await cachedAccount.read(phone.db)).entitlement.status).toBe('expired'),
  );
  await type('What happened?', 'A row');

  expect(await screen.findByText('Saved in your Vault')).toBeOnTheScreen();
});

test('a lesson resumes where it was left, even at another text size', async () => {
  const phone = await renderLesson();
  await fireEvent.scroll(screen.getByTestId('lesson'), {
    nativeEvent: { contentOffset: { y: 500 }, contentSize: { height: 2000 } },
  });
  await relaunch(phone);
  await openNextLesson();
  await fireEvent(screen.getByTestId('lesson'), 'contentSizeChange', 390, 4000);

  expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({ y: 1000, animated: false });
});

test('a lesson stays on the screen while answers that failed to open are read again', async () => {
  const phone = await renderApp({ prepare: (each) => publishLesson(each) });
  const mend = breakDatabase(phone, /vault_keys/);
  await openNextLesson();
  const page = screen.getByTestId('lesson');
  await screen.findByText('This didn’t open');

  mend();
  await press('Try again');

  await screen.findByLabelText('What happened?');
  expect(page).toBeOnTheScreen();
});

test('only opening a lesson on a full disk complains of nothing', async () => {
  const phone = await renderApp({ prepare: (each) => publishLesson(each) });
  breakDatabase(phone, /INTO lesson_progress/, DISK_FULL);

  await openNextLesson();

  await screen.findByRole('button', { name: 'Mark complete' });
  expect(screen.queryByText(/out of space/)).not.toBeOnTheScreen();
});

test('without a recording the phone’s voice reads, and stops when help opens', async () => {
  const phone = await renderLesson(() => [practice(), anExercise()]);
  await press('Play “Settle”');
  expect(phone.speech.said).toEqual(['Feel the floor.']);
  await press('Need help now');

  expect(phone.speech.isSpeaking()).toBe(false);
});

async function playRecording() {
  const phone = await renderLesson((each) => [
    practice(hostRecording(each, 'a.m4a')),
    anExercise(),
  ]);
  await screen.findByText('A recorded practice');
  await press('Play “Settle”');
  return phone;
}

test('a recording plays beside its transcript, and stops on leaving', async () => {
  const [sound] = (await playRecording()).player.sounds;
  expect(sound).toMatchObject({ words: 'the sound of a.m4a', playback: { state: 'playing' } });
  expect(screen.getByText('Feel the floor.')).toBeOnTheScreen();
  await press('Back');

  expect(sound.isClosed).toBe(true);
});

test('the phone’s voice stands in for a recording that will not play', async () => {
  const phone = await playRecording();
  phone.files.contents.clear();
  await act(async () => phone.player.sounds[0].playTo(1));
  await screen.findByText(/The recording wouldn’t play/);
  await press('Play “Settle”');

  expect(phone.speech.said).toEqual(['Feel the floor.']);
});
