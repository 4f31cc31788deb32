import { derivedId } from '@self-care/domain/sync/derivedId';
import { keepJourneyReady } from '../../app/src/features/journey/keepJourneyReady';
import { completeLesson } from '../../app/src/features/journey/progressStorage';
import { readJourney } from '../../app/src/features/journey/readJourney';
import { refreshCatalogue } from '../../app/src/features/library/store/catalogue';

export const FRAMEWORK_NAMES = ['CBT', 'DBT', 'ACT', 'PSYCHODYNAMIC', 'IPT'];

const idOf = (title) =>
  title
    .toLowerCase()
    .replace(/[^a-z0-9]+/g, '-')
    .replace(/-$/, '');

export function anExercise(details = { kind: 'prompts', questions: ['What happened?'] }) {
  return { type: 'exercise', title: 'Try it', intro: 'Keep it short.', ...details };
}

export function aLesson(title, blocks = [anExercise()]) {
  const opening = { type: 'text', text: `The words of ${title}.` };
  return { id: idOf(title), title, minutes: 4, blocks: [opening, ...blocks] };
}

/** Unless they are given, its lessons are called “<title> 1” to “<title> 4”. */
export function aModule(title, changes = {}) {
  return {
    id: idOf(title),
    framework: 'CBT',
    level: 1,
    concerns: ['stress'],
    topics: ['habits'],
    title,
    summary: 'A few lessons.',
    version: 1,
    authorship: 'model-written, not clinically reviewed',
    lessons: [1, 2, 3, 4].map((number) => aLesson(`${title} ${number}`)),
    ...changes,
  };
}

/** A module in each framework for each concern, with titles such as “Sleep CBT”. */
export function aLibrary(concerns = ['Stress', 'Sleep', 'Anxiety']) {
  return concerns.flatMap((concern) =>
    FRAMEWORK_NAMES.map((framework) =>
      aModule(`${concern} ${framework}`, { framework, concerns: [concern.toLowerCase()] }),
    ),
  );
}

/** Tests share one server, so a library of a test's own is served at the phone's connection. */
export function publishTo(phone, library) {
  const modules = library.map((module) => ({ ...module, revision: derivedId(module) }));
  const serve = (path, body) => phone.network.intercept(path, () => Response.json(body));

  const revision = derivedId(modules.map((module) => module.revision));
  serve('/content/catalogue', { status: 'ok', revision, modules });
  for (const module of modules) serve(`/content/modules/${module.id}`, module);
}

/** Returns the recording's address. */
export function hostRecording(phone, name, status = 200) {
  phone.network.intercept(`/audio/${name}`, () => new Response(`the sound of ${name}`, { status }));
  return `https://recordings.invalid/audio/${name}`;
}

export function memberOf({ userId, db, api }) {
  return { id: userId, db, api };
}

/** What the running app does for lessons in the background. */
export async function catchUpOnLessons(phone) {
  await refreshCatalogue(memberOf(phone));
  await keepJourneyReady(memberOf(phone), phone.files, phone.clock.now());
}

export function finishLesson(phone, { moduleId, lessonId, title, framework }) {
  return completeLesson(phone.db, { moduleId, lessonId, title, framework }, phone.clock.now());
}

export async function nextStepOn(phone) {
  return (await readJourney(phone.db)).steps.find(({ status }) => status === 'available');
}

export async function walk(phone, stepCount) {
  for (let taken = 0; taken < stepCount; taken++)
    await finishLesson(phone, await nextStepOn(phone));
}

/** The steps that are the third running from one framework. */
export function thirdsRunning(steps) {
  return steps.filter(
    ({ framework }, at) =>
      framework === steps[at - 1]?.framework && framework === steps[at - 2]?.framework,
  );
}
