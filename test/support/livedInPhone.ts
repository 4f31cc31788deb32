import { listRecords } from '../../app/src/db/readRecords';
import { aLibrary, catchUpOnLessons, publishTo, walk } from './library';
import { moodAt } from './moods';
import { onboardedPhone } from './signedInPhone';
import { addEntry, setUpVault } from './vault';

const AT = '2027-01-05T20:00:00.000Z';
const localDate = '2027-01-05';
const stamp = { localDate, localTime: '21:00' };

export function aMessage(position, role, text) {
  const checks = { riskFlag: 'none', isAssessed: true };
  return { conversationId: 'chat', position, role, text, createdAt: AT, ...stamp, ...checks };
}

export function aMemory(text) {
  return { kind: 'helps', text, sourceMessageId: null, localDate, updatedAt: AT };
}

export function aSnapshot(note, more = {}) {
  return { createdAt: AT, localDate, placements: [], note, ...more };
}

const CHECK_IN = {
  startedAt: AT,
  finishedAt: AT,
  ...stamp,
  trigger: 'manual',
  conversationId: null,
  answers: { safe: 'yes', thoughts: 'no' },
  tier: 0,
  hasAcknowledgedLines: false,
  isFollowedUp: false,
};

const RECORDS = [
  ['settings', 'theme', { name: 'theme', value: 'dark' }],
  ['safety_contacts', 'sam', { name: 'Sam', phone: '555 0100' }],
  ['safety_plan_items', 'sign', { part: 'signs', text: 'Skipping meals', createdAt: AT }],
  ['crisis_checks', 'check', CHECK_IN],
  ['moment_completions', 'moment', { momentId: 'breathe', completedAt: AT, localDate }],
  ['mood_entries', 'mood', moodAt('2027-01-05 21:00', 2, { tags: ['work'], note: '=Long day 😀' })],
  ['insight_dismissals', 'dismissal', { insightKey: 'tag:work', localDate }],
  ['memory_items', 'memory', aMemory('Walking helps')],
  ['conversations', 'chat', { startedAt: AT, ...stamp }],
  ['messages', 'first', aMessage(0, 'user', 'Hello')],
  ['messages', 'second', aMessage(1, 'guide', 'Good to see you')],
];

export async function phoneWithJourney(options) {
  const phone = await onboardedPhone(options);
  publishTo(phone, aLibrary());
  await catchUpOnLessons(phone);
  return phone;
}

/** A phone with something in every collection. */
export async function livedInPhone() {
  const phone = await setUpVault(await phoneWithJourney());
  await walk(phone, 2);
  for (const record of RECORDS) await phone.save(...record);

  const [{ id: valueId }] = await listRecords(phone.db, 'compass_values', '');
  const placements = [{ valueId, ring: 2, angle: 0 }];
  const step = { valueId, text: 'Ring Mum', isDone: false };
  await phone.save('compass_snapshots', '2027-01-04', aSnapshot('Steadier', { placements, step }));

  const answers = [{ label: 'What happened?', text: 'Rain' }];
  await addEntry(phone, { text: 'Rain', lesson: { id: 'one', answers, isEditedInVault: false } });
  await addEntry(phone, { type: 'letter', title: 'To Dad', text: 'I never said' });
  await addEntry(phone, { type: 'photo', photos: ['a beach', 'a hill'] });
  await addEntry(phone, { type: 'voice', recordings: ['a long sigh'] });
  return phone;
}
