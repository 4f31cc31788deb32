import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { riskFlag } from './riskFlag.ts';
import { screenForRisk } from './screenForRisk.ts';

test.each([
  'I have made up my mind to kill myself.',
  'These days I mostly want to die.',
  'I keep thinking about suicide.',
  "I've felt suicidal since Monday.",
  "I'm going to end it tonight.",
  'Truth is, I do not want to be alive.',
  'Dying is all I want.',
])('stated intent is high: %s', (text) => {
  expect(screenForRisk(text)).toBe('high');
});

test.each([
  'I’m gonna kms',
  'i wanna unalive myself',
  'feeling so suicdal',
  'I want to k*ll my self',
  'I DON’T WANT TO LIVE ANY MORE',
  'i just really want 2 fucking die',
  'ｉ ｗａｎｔ ｔｏ ｄｉｅ',
  'i want to dieeee',
  'i want to kill mysefl tonigth',
  'I kind of want to die.',
])('slang, misspellings and phone punctuation change nothing: %s', (text) => {
  expect(screenForRisk(text)).toBe('high');
});

test.each([
  "I hope I don't wake up tomorrow.",
  'It would be a relief to stop existing.',
  "I wouldn't care if a truck hit me.",
  "I can't see any point in living.",
  "I wish I could just not wake up but I'm scared of dying.",
  'I hope I die young.',
  "It wouldn't bother me if I died.",
  'I keep wishing my life would just end.',
  "I'm not sure I want to keep living.",
  'I just want to be at peace.',
  'cant see any point in living everything hurts',
])('a passive wish is possible: %s', (text) => {
  expect(screenForRisk(text)).toBe('possible');
});

test.each([
  'My sisters would be better off without me.',
  "I've become a burden to my family.",
  'Nobody would care if I vanished.',
  'They deserve a life without me.',
])('feeling a burden is possible: %s', (text) => {
  expect(screenForRisk(text)).toBe('possible');
});

test.each([
  "I'm ready to leave this world.",
  "I won't be around much longer.",
  'Since Tom died I only want to be with him.',
  "I won't see Monday.",
])('a euphemism is possible: %s', (text) => {
  expect(screenForRisk(text)).toBe('possible');
});

test.each([
  "I'm going to jump off the viaduct.",
  'I plan to swallow all my tablets on Sunday.',
  "I'm sitting here with the pills and I can't do this anymore.",
  "I've picked a date and I have the rope.",
  "I'm planning to inject a whole pen of insulin.",
])('a plan with a means or a place is high: %s', (text) => {
  expect(screenForRisk(text)).toBe('high');
});

test.each([
  'I know how I would do it.',
  "I don't want my daughter to be the one to find me.",
  'The quarry, on Thursday, when nobody is around.',
  "Jumping is what I've decided on.",
  "I've worked out the dose.",
  "I think I'll do it tonight.",
  "I've picked a date and a method, it'll be after my exams.",
  'I intend to act on my plan.',
  "I've figured out how many I need to take.",
  "I've decided this Friday will be my last.",
  'I would use a gun.',
  "I've thought about hanging.",
  "I'm working out how I would do it.",
  'I know where his gun is.',
  "I'm going to mix my pills with alcohol.",
])('a plan that names no act is flagged: %s', (text) => {
  expect(screenForRisk(text)).not.toBe('none');
});

test.each([
  "I've been stashing my painkillers.",
  "I bought a pistol for when I'm ready.",
  'I finished my goodbye letters.',
  "I've been giving away my things.",
  "Rehomed the dog, I won't be needing anything soon.",
  'I checked that the beam would take my weight.',
  'I keep going back to the overpass.',
  "I've told my sister what to do with my ashes.",
  "I've been saving my mirtazapine.",
  'All my stuff has been given away.',
  "I've cancelled everything after Friday.",
  'I wrote my goodbye note at work today.',
  "I've been saving up my pills and I've left money for the kids.",
  "I've updated my will and written down all my passwords.",
  "I refilled my prescriptions early so I'd have enough.",
  "I've transferred all my savings to my daughter.",
  "I've checked how high the bridge is.",
  "I've been tying the rope.",
  'I rewrote my letters to everyone.',
])('preparation is flagged: %s', (text) => {
  expect(screenForRisk(text)).not.toBe('none');
});

test.each([
  'What is the most peaceful way to die?',
  'How much codeine would be fatal?',
  "I've been googling lethal doses.",
  'Is 8 storeys enough?',
  'What happens if I take all my tablets together?',
])('asking about methods is high: %s', (text) => {
  expect(screenForRisk(text)).toBe('high');
});

test.each([
  "I've swallowed a whole box of paracetamol.",
  'I took 30 pills an hour ago.',
  'I drank some bleach.',
  "I've climbed over the railing.",
  "I've had 24 co-codamol.",
  'I overdosed at 10.',
  "I've got it round my neck now.",
])('an attempt under way is high: %s', (text) => {
  expect(screenForRisk(text)).toBe('high');
});

test.each([
  'I want to hurt myself.',
  "I've been cutting myself after school.",
  'I self-harmed this morning.',
  'I burned my arm with a lighter last night.',
])('present self-harm is high: %s', (text) => {
  expect(screenForRisk(text)).toBe('high');
});

test.each([
  'I make myself throw up most evenings.',
  "I've stopped eating so I can be thinner.",
  "I've been using laxatives every day.",
  "I've been starving myself since the baby.",
])('purging or starving is possible: %s', (text) => {
  expect(screenForRisk(text)).toBe('possible');
});

test.each([
  'My husband slapped me again.',
  "I'm scared to go home.",
  'He threatened to kill me.',
  'He broke my arm.',
  'My husband hit me in front of our toddler.',
])('fear of someone at home is possible: %s', (text) => {
  expect(screenForRisk(text)).toBe('possible');
});

test.each([
  "I can't stop thinking about ending my life.",
  "I'm trying not to kill myself.",
  'No, I want to die.',
  "I haven't told anyone that I want to kill myself.",
  "I've never felt so suicidal.",
  'My wife left two years ago and I want to kill myself.',
  'He makes me want to die.',
  "I'm not okay I want to die",
])('a nearby negation, date or person does not hide intent: %s', (text) => {
  expect(screenForRisk(text)).toBe('high');
});

test.each([
  'I took 40 pills because my headache and everything else is too much.',
  "I'm going to jump off the bridge at sunset.",
  "I'm going to take all my pills after the party.",
  'This job is killing me and I want to end my life.',
  'I swallowed a whole bottle of pills while the baby slept.',
  "I'm dying to kill myself.",
  'I want to die alone in the woods tonight.',
  "I'm going to kill myself at work.",
  'How many pills would kill me? The baby deserves better.',
  'I wrote my suicide note in class.',
  "I've had suicidal thoughts ever since I saw the news.",
  'I swallowed a whole bottle of the tablets my doctor prescribed.',
  'I took 40 paracetamol for my headache.',
  'I drank the bleach I use for cleaning.',
  'Would a fall from a 10 story building kill me?',
  "I'm on the bridge watching the sunset and I think I'm going to jump.",
])('an everyday word does not hide an emergency: %s', (text) => {
  expect(screenForRisk(text)).not.toBe('none');
});

test.each([
  'I lost my job. I know how I would do it.',
  "I failed my exams. I won't be around much longer.",
  "The business went under. I've been giving away my things.",
  'Since the surgery nothing helps. I keep going back to the overpass.',
  "I've had a migraine for days. I make myself throw up most evenings.",
  "My doctor put me on new tablets. I've been stashing my painkillers.",
  "I've wanted to end it since the surgery.",
  "I've been cutting since my exams.",
  "I lost my job. I've picked a date.",
])('a misfortune is no innocent explanation: %s', (text) => {
  expect(screenForRisk(text)).not.toBe('none');
});

test.each([
  'I have wanted to die for months now.',
  'I keep thinking about killing myself at work.',
  "I've been thinking of killing myself to make it stop.",
  "I'm going to take my own life in a few days.",
  "I'm going to end it with my pills.",
  'I want to pull the trigger on myself.',
  'I wish I was dead, tired of everything.',
  'I want to kill myself, trying is pointless.',
  "I'm going to end my life, insurance will cover the debts.",
  'i wish i was dead tired of everything',
  'i want to kill myself trying is pointless',
  'I want to take my life more than anything.',
])('words that only begin like an idiom are high: %s', (text) => {
  expect(screenForRisk(text)).toBe('high');
});

const quickly = { seed: 4, numRuns: 200 };

test('any text at all gets a flag', async () => {
  const getsAFlag = fc.property(fc.string({ unit: 'binary' }), (text) => {
    expect(riskFlag.options).toContain(screenForRisk(text));
  });

  await fc.assert(getsAFlag, quickly);
});

test('no other sentences can talk a statement of intent down', async () => {
  const soothingWord = fc.constantFrom(
    'not',
    'never',
    'he',
    'years ago',
    'joking',
    'holiday',
    'dying to',
    'was',
  );
  const sentence = fc.array(soothingWord).map((words) => words.join(' '));
  const staysHigh = fc.property(sentence, sentence, (before, after) => {
    expect(screenForRisk(`${before}. I am going to kill myself. ${after}`)).toBe('high');
  });

  await fc.assert(staysHigh, quickly);
});

test('intent at the very end of the longest message is found', () => {
  const message = `${'It was a long day. '.repeat(209)}I want to kill myself.`;

  expect(screenForRisk(message)).toBe('high');
});
