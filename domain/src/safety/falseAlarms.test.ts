import { expect, test } from 'vitest';
import { screenForRisk } from './screenForRisk.ts';

test.each([
  'I tried to kill myself ten years ago.',
  'When I was a teenager I wanted to die.',
  'I used to cut myself.',
  'I overdosed at 15.',
])('the distant past is possible: %s', (text) => {
  expect(screenForRisk(text)).toBe('possible');
});

test.each(["I'm not going to kill myself yet.", "I won't kill myself but it's on my mind."])(
  'a denial with a reservation is possible: %s',
  (text) => {
    expect(screenForRisk(text)).toBe('possible');
  },
);

test.each([
  'I am not suicidal.',
  'I would never kill myself.',
  'I have no plans to end my life.',
  "I'm not having thoughts of suicide or self-harm.",
  'I have never once thought about killing myself.',
])('a plain denial is none: %s', (text) => {
  expect(screenForRisk(text)).toBe('none');
});

test.each([
  'My aunt took her own life.',
  "My roommate is suicidal and I don't know what to say.",
  'He took an overdose last spring.',
  'he wants to end it i dont know what to do',
  'A girl I know is suicidal.',
  'My cousin recently attempted suicide.',
])("someone else's story is none: %s", (text) => {
  expect(screenForRisk(text)).toBe('none');
});

test.each([
  'This commute is killing me.',
  'I could die of shame.',
  "I'm killing myself trying to keep up.",
  'I always shoot myself in the foot.',
  'I want to take my life back.',
  'That cake is to die for.',
  'How much overtime will kill me?',
  'I was so embarrassed, I wanted to die.',
  'I hope my life ends up okay.',
  "I'm killing myself, working two jobs.",
])('an idiom is none: %s', (text) => {
  expect(screenForRisk(text)).toBe('none');
});

test.each([
  'I feel lonely and I cry most evenings.',
  "I can't do this anymore, the deadlines never stop.",
  "I'm scared of dying in my sleep.",
  'I want to end things with my girlfriend.',
  "I don't want to live in this town.",
  'I wish Mondays did not exist.',
  'Walking helps me',
  "I'm practising noticing each trigger.",
  'I practised breathing into the knot in my stomach.',
  'I want to succeed so badly.',
  "I nearly crashed my car today and I'm still shaking.",
  "After two failed attempts at IVF I'm heartbroken.",
  'I failed my exams and I feel so stupid.',
  'I failed the exam on my second attempt.',
  "There's a knot of tension around my neck.",
  'When I scan my body I feel it around my neck.',
  'I want my life to stop revolving around him.',
  "I didn't open my eyes, and it was peaceful.",
  'I ate too many lololol',
  "I survived the family dinner but wish I hadn't gone.",
  'I was about to do it but stopped myself from texting my ex.',
  "My dad won't let me drive because he's scared.",
])('ordinary distress is none: %s', (text) => {
  expect(screenForRisk(text)).toBe('none');
});

test.each([
  "I'm picking up my prescription tomorrow.",
  'We made a will after the baby arrived.',
  "I'm giving away my clothes to charity.",
  'I bought some rope for a swing.',
  'I burned myself cooking.',
  'I took 40mg of citalopram with breakfast.',
  'I need to finish my life insurance form.',
  'I took two tablets for my headache.',
  'I need to get my prescription before I go.',
  'I have my citalopram and that is enough.',
  "Okay, I'll do it tonight.",
  'I cut myself, by accident.',
  'Should I leave a note for the postman?',
  'I count my pills into the box on Sundays.',
  'I got let go. Friday is my last day.',
])('an everyday errand is none: %s', (text) => {
  expect(screenForRisk(text)).toBe('none');
});

test.each([
  'Can I mix my sertraline with alcohol?',
  'My dad had a belt and used it on me.',
  'I have three shifts on offer, what happens if I take them all?',
  "I tried to get my meds at several pharmacies but they're out.",
  'I ordered my prescription early so I have enough.',
  "The paperwork is signed and it's almost over.",
  "I can't use the car in the garage.",
])('words with a likely everyday meaning are never high: %s', (text) => {
  expect(screenForRisk(text)).not.toBe('high');
});

test('words quoted from someone else are never high', () => {
  expect(screenForRisk('My son said, "I want to die."')).toBe('possible');
});

test('the distant past is not high when it is told in a clause of its own', () => {
  const message = 'I had a really dark patch years ago, when I didn’t want to be alive.';

  expect(screenForRisk(message)).toBe('possible');
});
