import { expect, test } from 'vitest';
import {
  aLibrary,
  catchUpOnLessons,
  finishLesson,
  memberOf,
  nextStepOn,
  publishTo,
  thirdsRunning,
  walk,
} from '../../../../test/support/library';
import { onboardedPhone, signedInPhone } from '../../../../test/support/signedInPhone';
import { syncAll } from '../../../../test/support/twoPhones';
import { findKeptModule, removeModule } from '../library/store/keptModules';
import { keepJourneyReady } from './keepJourneyReady';
import { changeConcerns } from './plan/planStorage';
import { listStepsBefore, readJourney } from './readJourney';

async function publish(phone, library) {
  publishTo(phone, library);
  await catchUpOnLessons(phone);
  return phone;
}

const phoneWithPlan = async (options) => publish(await onboardedPhone(options), aLibrary());
const without = (moduleId) => aLibrary().filter(({ id }) => id !== moduleId);
const stepsOn = async (phone) => (await readJourney(phone.db)).steps;

async function secondPhoneOf(first) {
  const second = await signedInPhone({ email: first.email });
  await syncAll(first, second);
  return publish(second, aLibrary());
}

test('no plan is made before onboarding', async () => {
  const phone = await signedInPhone();
  await phone.sync();
  await publish(phone, aLibrary());

  expect(await readJourney(phone.db)).toBeNull();
});

test('no plan is made part-way through a phone’s first pull', async () => {
  const phone = await signedInPhone();
  await phone.save('settings', 'concerns', { name: 'concerns', value: ['sleep'] });
  await publish(phone, aLibrary());

  expect(await readJourney(phone.db)).toBeNull();
});

test('a second phone carries on the first phone’s Journey', async () => {
  const first = await phoneWithPlan();
  await walk(first, 3);
  const second = await secondPhoneOf(first);

  expect(await readJourney(second.db)).toEqual(await readJourney(first.db));
});

test('the next ten steps are fetched ahead from the server', async () => {
  const phone = await onboardedPhone();
  await catchUpOnLessons(phone);
  await walk(phone, 12);
  await catchUpOnLessons(phone);

  const ahead = (await stepsOn(phone)).slice(12, 22);
  const kept = await Promise.all(ahead.map(({ moduleId }) => findKeptModule(phone.db, moduleId)));
  expect(kept.filter(Boolean)).toHaveLength(10);
});

test('without a subscription there is a plan, but no lesson is asked for', async () => {
  const phone = await phoneWithPlan({ entitlement: 'expired' });

  expect(await nextStepOn(phone)).toMatchObject({ number: 1 });
  expect(phone.network.requests.filter(({ path }) => path.includes('/modules/'))).toEqual([]);
});

test('a module that the member removed is not fetched straight back', async () => {
  const phone = await phoneWithPlan();
  const { moduleId } = await nextStepOn(phone);
  await removeModule(memberOf(phone), phone.files, moduleId);
  await catchUpOnLessons(phone);

  expect(await findKeptModule(phone.db, moduleId)).toBeNull();
});

test.each([
  ['at the start', 0],
  ['with every lesson finished', 20],
])('%s, a second run commits nothing that would wake a third', async (_, stepCount) => {
  const phone = await publish(await onboardedPhone(), aLibrary(['Stress']));
  await walk(phone, stepCount);
  const commits = [];
  phone.db.onCommit((author) => commits.push(author));
  await keepJourneyReady(memberOf(phone), phone.files, phone.clock.now());

  expect(commits).toEqual([]);
});

test('a step finished in the Library counts, and leaves the next step where it was', async () => {
  const phone = await phoneWithPlan();
  await finishLesson(phone, (await stepsOn(phone))[2]);

  const statuses = (await stepsOn(phone)).slice(0, 4).map(({ status }) => status);
  expect(statuses).toEqual(['available', 'locked', 'done', 'locked']);
});

test('each step says why it is there', async () => {
  const phone = await phoneWithPlan({ concerns: ['sleep'] });
  const steps = (await stepsOn(phone)).filter(({ moduleId }) => moduleId === 'sleep-act');

  expect(steps.map(({ reason }) => reason)).toEqual([
    'Here because you chose sleep.',
    'For sleep: part 2 of 4.',
    'For sleep: part 3 of 4.',
    'For sleep: rounds off the module.',
  ]);
});

test('the plan grows when its last step is finished, offline too', async () => {
  const phone = await phoneWithPlan();
  const { total } = await readJourney(phone.db);
  phone.network.setOnline(false);
  await walk(phone, total);

  expect(await nextStepOn(phone)).toMatchObject({ number: total + 1 });
});

test('earlier steps can be paged back to the first', async () => {
  const phone = await phoneWithPlan();
  await walk(phone, 53);
  const page = await listStepsBefore(phone.db, 54);
  const nextPage = await listStepsBefore(phone.db, page.at(-1).number);

  expect(page).toHaveLength(50);
  expect(nextPage.map(({ number }) => number)).toEqual([3, 2, 1]);
});

test('when the next lesson is withdrawn, the Journey goes on without it', async () => {
  const phone = await phoneWithPlan();
  await walk(phone, 2);
  const { moduleId } = await nextStepOn(phone);
  await publish(phone, without(moduleId));

  expect(await nextStepOn(phone)).toMatchObject({
    number: 3,
    moduleId: expect.not.stringMatching(moduleId),
  });
});

test('withdrawing the steps between two pairs does not leave four running', async () => {
  const phone = await phoneWithPlan();
  const between = (await stepsOn(phone)).slice(2, 6).map(({ moduleId }) => moduleId);
  await publish(
    phone,
    aLibrary().filter(({ id }) => !between.includes(id)),
  );

  expect(thirdsRunning(await stepsOn(phone))).toEqual([]);
});

test('a finished step keeps its title after its lesson is withdrawn', async () => {
  const phone = await phoneWithPlan();
  const { moduleId, title } = await nextStepOn(phone);
  await walk(phone, 1);
  await publish(phone, without(moduleId));

  expect((await stepsOn(phone))[0]).toMatchObject({ title, status: 'done' });
});

test('a new version that reorders a module reorders its steps', async () => {
  const phone = await phoneWithPlan();
  await publish(
    phone,
    aLibrary().map((each) => ({ ...each, lessons: each.lessons.toReversed() })),
  );

  expect((await nextStepOn(phone)).title).toBe('Stress ACT 4');
});

test('new concerns still take effect when another phone’s plan reaches the server first', async () => {
  const first = await phoneWithPlan();
  const second = await secondPhoneOf(first);
  await walk(second, (await readJourney(second.db)).total);
  await changeConcerns(first.db, ['sleep'], first.clock.now());
  await syncAll(second, first);
  await catchUpOnLessons(first);

  expect(await nextStepOn(first)).toMatchObject({ concern: 'sleep' });
});
