import { expect, test } from 'vitest';
import { briefHtml } from '../../../../../test/support/brief';
import { checkInAt, storeValues } from '../../../../../test/support/compass';
import { hardMornings, moodAt, moodNoted, withMoods } from '../../../../../test/support/moods';
import { finishLessonOn } from '../../../../../test/support/progress';
import { addEntry, phoneWithVault, syncedPhone } from '../../../../../test/support/vault';
import { saveEntry } from '../../vault/entries/writeEntries';

const EVERY_PART = ['moodChart', 'compass', 'lessons', 'moodNotes'];

function pagesOf(html) {
  const [first, later] = html.split('<div class="new-page">');
  return { first, later };
}

async function phoneWithEveryPart() {
  const phone = await phoneWithVault();
  await storeValues(phone, ['Kindness', 'Family', 'Rest']);
  await checkInAt(phone, '2027-01-05T09:00', [1, 3, 3], 'A Compass note');
  await withMoods([moodNoted('A mood note')])(phone);
  await finishLessonOn(phone, '2027-01-06', 'What worry promises');
  return phone;
}

test('the brief holds its first and last days, and nothing from either side', async () => {
  const phone = await phoneWithVault();
  const entryIds = [];
  for (const day of ['01', '02', '08', '09']) {
    const localDate = `2027-01-${day}`;
    await finishLessonOn(phone, localDate, `Lesson ${day}`);
    await withMoods([moodAt(localDate, 3, { note: `Note ${day}` })])(phone);
    entryIds.push((await addEntry(phone, { localDate, text: `Entry ${day}` })).id);
  }

  const html = await briefHtml(phone, { parts: EVERY_PART, entryIds });

  expect(html.match(/(Lesson|Entry|Note) \d+/g).join()).toBe(
    'Lesson 02,Lesson 08,Entry 02,Entry 08,Note 02,Note 08',
  );
});

test.each([
  ['moodChart', 'How the days felt'],
  ['compass', 'Kindness'],
  ['lessons', 'What worry promises'],
  ['moodNotes', 'A mood note'],
])('%s goes in only when it is ticked', async (part, words) => {
  const phone = await phoneWithEveryPart();
  const otherParts = EVERY_PART.filter((each) => each !== part);

  expect(await briefHtml(phone, { parts: [part] })).toContain(words);
  expect(await briefHtml(phone, { parts: otherParts })).not.toContain(words);
});

test('a Compass note never goes in', async () => {
  const phone = await phoneWithEveryPart();

  expect(await briefHtml(phone, { parts: EVERY_PART })).not.toContain('A Compass note');
});

test('a letter stays out even if its id is among the chosen', async () => {
  const phone = await phoneWithVault();
  const letter = await addEntry(phone, { type: 'letter', text: 'Dear Dad' });

  expect(await briefHtml(phone, { entryIds: [letter.id] })).not.toContain('Dear Dad');
});

test('a pattern shows only in a brief of the days that it comes from', async () => {
  const phone = await phoneWithVault();
  await withMoods([...hardMornings, moodAt('2027-01-08 08:00', 3)])(phone);
  const range = { from: '2027-01-07', to: '2027-01-08' };

  expect(await briefHtml(phone)).toContain('Mornings felt harder');
  expect(await briefHtml(phone, { range })).not.toContain('Mornings');
});

test('a heavy morning is not hidden by a bright evening', async () => {
  const phone = await phoneWithVault();
  await withMoods([moodAt('2027-01-05 08:00', 1), moodAt('2027-01-05 20:00', 5)])(phone);

  const html = await briefHtml(phone);

  const heightOf = (name) => html.match(new RegExp(`y="([\\d.]+)" dy="4">${name}`))[1];
  expect(html).toContain(`${heightOf('Heavy')} V${heightOf('Bright')}`);
});

test('the first page says that it is self-reported', async () => {
  const html = await briefHtml(await phoneWithEveryPart(), { parts: EVERY_PART });

  expect(pagesOf(html).first).toContain('Self-reported');
});

test('a week with no private writing needs no second page', async () => {
  expect(pagesOf(await briefHtml(await phoneWithEveryPart())).later).toBeUndefined();
});

test('a long “bring up” begins on the first page, and follows whole', async () => {
  const bringUp = `The first thing. ${'And another thing. '.repeat(100)}The last thing.`;

  const { first, later } = pagesOf(await briefHtml(await phoneWithVault(), { bringUp }));

  expect(first.match(/The \w+ thing/g)).toEqual(['The first thing']);
  expect(later).toContain(bringUp);
});

test('the first page tells which way each value moved', async () => {
  const phone = await phoneWithEveryPart();
  await checkInAt(phone, '2027-01-02T09:00', [4, 3, 2]);

  const { first } = pagesOf(await briefHtml(phone));

  expect(first.match(/<b>[\w ]+:<\/b> \w+/g)).toEqual([
    '<b>Came closer:</b> Kindness',
    '<b>Moved further out:</b> Rest',
    '<b>Ended where it began:</b> Family',
  ]);
});

test('values that the first page has no room to name are counted', async () => {
  const phone = await phoneWithVault();
  await storeValues(phone, [
    'Being there for my children',
    'Rest',
    'Making things by hand',
    'Play',
  ]);
  await checkInAt(phone, '2027-01-02T09:00');
  await checkInAt(phone, '2027-01-05T09:00');

  expect(await briefHtml(phone)).toContain('Being there for my children, Rest and 2 more');
});

test('words that were struck out stay struck out', async () => {
  const phone = await phoneWithVault();
  const words = [
    { type: 'text', text: 'I am ' },
    { type: 'text', text: 'fine', marks: [{ type: 'strike' }] },
  ];
  const entry = await addEntry(phone);
  const text = { type: 'doc', content: [{ type: 'paragraph', content: words }] };
  await saveEntry(phone.vault, entry, { ...entry.content, text });

  expect(await briefHtml(phone, { entryIds: [entry.id] })).toContain('I am <s>fine</s>');
});

test('markup stays text wherever a member can type it', async () => {
  const typed = '<img src=x>';
  const phone = await phoneWithVault();
  await storeValues(phone, [typed]);
  await checkInAt(phone, '2027-01-05T09:00');
  await withMoods([moodAt('2027-01-05', 3, { note: typed, tags: [typed] })])(phone);
  const { id } = await addEntry(phone, { title: typed, text: typed });

  const html = await briefHtml(phone, { parts: EVERY_PART, bringUp: typed, entryIds: [id] });

  expect(html).not.toContain('<img');
  expect(html.match(/&#60;img src=x&#62;/g)).toHaveLength(6);
});

test('a phone without the Vault’s key makes a brief of the rest', async () => {
  const first = await phoneWithEveryPart();
  const { id } = await addEntry(first, { text: 'Locked away' });
  await first.sync();

  const html = await briefHtml(await syncedPhone(first), { entryIds: [id] });

  expect(html).toContain('What worry promises');
});
