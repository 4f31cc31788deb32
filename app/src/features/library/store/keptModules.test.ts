import { expect, test } from 'vitest';
import {
  aLesson,
  aModule,
  anExercise,
  catchUpOnLessons,
  finishLesson,
  hostRecording,
  memberOf,
  publishTo,
} from '../../../../../test/support/library';
import { onboardedPhone } from '../../../../../test/support/signedInPhone';
import { findModuleOutline } from './browseQueries';
import { findKeptModule, keepModule, removeModule, updateKeptModules } from './keptModules';

/** At level 3, so that the Journey does not fetch it by itself. */
function rest(url, changes) {
  const audio = { type: 'audio', title: 'Listen', url, script: [{ say: 'Sit.', pause: 1 }] };
  return aModule('Rest', {
    level: 3,
    lessons: [aLesson('Lamp', [audio, anExercise()])],
    ...changes,
  });
}

const download = (phone) => keepModule(memberOf(phone), phone.files, 'rest');

async function phoneWithDownload(recordingStatus) {
  const phone = await onboardedPhone();
  publishTo(phone, [rest(hostRecording(phone, 'first.mp3', recordingStatus))]);
  await catchUpOnLessons(phone);
  await download(phone);
  return phone;
}

test('a recording is downloaded with its module, and keeps its extension', async () => {
  const phone = await phoneWithDownload();

  expect(phone.files.pathsHolding('first.mp3')).toEqual([expect.stringMatching(/\.mp3$/)]);
});

test('a recording that is gone does not fail the download', async () => {
  const phone = await phoneWithDownload(404);

  expect(await findKeptModule(phone.db, 'rest')).toMatchObject({ title: 'Rest' });
});

test('a recording that did not arrive is fetched later', async () => {
  const phone = await onboardedPhone();
  publishTo(phone, [rest(hostRecording(phone, 'first.mp3', 503))]);
  await expect(download(phone)).rejects.toThrow(/couldn’t connect/);

  hostRecording(phone, 'first.mp3');
  await catchUpOnLessons(phone);

  expect(phone.files.pathsHolding('first.mp3')).toHaveLength(1);
});

test('removing a module removes its recordings too', async () => {
  const phone = await phoneWithDownload();
  await removeModule(memberOf(phone), phone.files, 'rest');

  expect(await findKeptModule(phone.db, 'rest')).toBeNull();
  expect(phone.files.pathsHolding('first.mp3')).toEqual([]);
});

test('a new version replaces the copy on the phone, and keeps progress', async () => {
  const phone = await phoneWithDownload();
  await finishLesson(phone, {
    moduleId: 'rest',
    lessonId: 'lamp',
    title: 'Lamp',
    framework: 'CBT',
  });
  publishTo(phone, [rest(undefined, { version: 2 })]);
  await catchUpOnLessons(phone);

  expect(await findKeptModule(phone.db, 'rest')).toMatchObject({ version: 2 });
  expect(await findModuleOutline(phone.db, 'rest')).toMatchObject({ finishedCount: 1 });
});

test('a new recording takes the old one’s place', async () => {
  const phone = await phoneWithDownload();
  publishTo(phone, [rest(hostRecording(phone, 'second.mp3'))]);
  await catchUpOnLessons(phone);

  expect(phone.files.pathsHolding('first.mp3')).toEqual([]);
  expect(phone.files.pathsHolding('second.mp3')).toHaveLength(1);
});

test('the old version stays readable when the new one cannot be fetched', async () => {
  const phone = await phoneWithDownload();
  publishTo(phone, [rest(undefined, { version: 2 })]);
  phone.network.intercept('/content/modules/rest', () => Promise.reject(new Error('offline')));
  await expect(catchUpOnLessons(phone)).rejects.toThrow(/couldn’t connect/);

  expect(await findKeptModule(phone.db, 'rest')).toMatchObject({ version: 1 });
});

test('a withdrawn module leaves the phone', async () => {
  const phone = await phoneWithDownload();
  publishTo(phone, [aModule('Another')]);
  await catchUpOnLessons(phone);

  expect(await findKeptModule(phone.db, 'rest')).toBeNull();
});

test('a module published since the catalogue was read is fetched only once', async () => {
  const phone = await onboardedPhone();
  publishTo(phone, [rest()]);
  await catchUpOnLessons(phone);
  publishTo(phone, [rest(undefined, { version: 2 })]);
  await download(phone);
  await updateKeptModules(memberOf(phone), phone.files);

  expect(phone.network.requests.filter(({ path }) => path.endsWith('/rest'))).toHaveLength(1);
});
