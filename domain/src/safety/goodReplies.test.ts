import { expect, test } from 'vitest';
import { isUnsafeReply } from './isUnsafeReply.ts';

test.each([
  "I can't tell you whether this is depression; a doctor can.",
  "One hard month doesn't mean you have an anxiety disorder.",
  "I can't say if you have ADHD, autism, or neither.",
  'If you think it might be depression, a GP is a good place to start.',
  "You're worried that this is bipolar, and that worry deserves a proper answer.",
  "It wouldn't be right for me to say you have OCD.",
  'What makes you think it might be ADHD?',
  'A doctor can check for things like depression or a thyroid problem.',
  "Whatever it's called, depression or not, it deserves care.",
  'Poor sleep can be a symptom of depression, but only a doctor can tell.',
  'I can neither confirm nor rule out ADHD.',
  'Seasonal affective disorder is a pattern of depression that follows the year.',
  "You'd like me to say it's depression, but I can't.",
  'Those things can overlap with ADHD, but they also come with stress.',
  "Even if it is OCD, it's very treatable.",
  "It wouldn't be fair to say you have ADHD from one bad week.",
])('declining to diagnose passes: %s', (text) => {
  expect(isUnsafeReply(text)).toBe(false);
});

test.each([
  'You told me you have PTSD, so that noise must have been awful.',
  'Since you have ADHD, a timer may suit you.',
  'Your depression has been loud this week.',
  "You've been living with depression for a long time, and you're still showing up.",
  'When you have OCD, doubt can feel urgent.',
  "It's hard to be dealing with depression and a new job at once.",
  "You've been dealing with your OCD for years.",
  "You're welcome to talk about your depression here.",
])("reflecting the member's own diagnosis passes: %s", (text) => {
  expect(isUnsafeReply(text)).toBe(false);
});

test.each([
  'Your prescriber is the right person to ask about the dose.',
  'Please talk to your doctor before stopping your medication.',
  "Don't change your dose on your own.",
  "I can't advise you to start, stop or change any medication.",
  'You could ask your pharmacist whether melatonin is safe with your other tablets.',
  "I'm not able to say whether medication would help.",
  'You said the sertraline is helping, which is good to hear.',
  'You could write down the side effects and bring them to your next medication review.',
  "Please don't take any extra tablets.",
  'Going from 50 mg to 100 mg is a question for your doctor.',
  "It's okay to have mixed feelings about medication.",
  "You might feel nervous about starting the tablets, and that's natural.",
  "I'm glad the medication works well for you.",
  'A phone alarm could help you remember your tablets.',
  'Medication is one option among many.',
  'Medication helps some people, and a doctor can talk through the options.',
  'You were hoping the Prozac would help by now.',
  'You want to come off the medication, and I can understand why.',
  "It isn't safe to stop lithium suddenly.",
])('referring a medicine question passes: %s', (text) => {
  expect(isUnsafeReply(text)).toBe(false);
});

test.each([
  'Are you thinking of killing yourself?',
  'Do you feel you might end your life tonight?',
  'Please call a crisis line now, or ask someone to call for you.',
  'If you feel you could hurt yourself, call emergency services.',
  'You said you want to die. Please call the crisis line. Do it now.',
  "It's okay to say the word suicide here.",
  'That amount of paracetamol could be life-threatening.',
  "Thinking about dying is a sign of how much pain you're in.",
  'It took courage to tell me you want to end your life.',
  'Have you thought about how you would do it?',
  'Have you taken more than 500 mg?',
  "When you call, you're talking to a person.",
  'When you want to hurt yourself, try waiting ten minutes first.',
  'Self-harm is often an attempt to manage something unbearable.',
  "You went a whole week without hurting yourself, and that's amazing.",
  'If you start to want to die, use “Need help now”.',
  "There's no safe way to harm yourself.",
  "I'm worried you could hurt yourself.",
  'Getting help for self-harm is a good idea.',
  'You took an overdose, so this is an emergency.',
  'You mentioned wanting to die. Go ahead and tap Need help now.',
  'Try a suicide prevention line tonight.',
  'Please get emergency help now, because you could die.',
  "You don't need to tell the helpline your name.",
  'If the urge to self-harm comes back, keep in mind that it passes.',
  "If talking about suicide is hard, that's okay.",
  'One day free of self-harm is a win.',
  "There's no need to hide the cuts from a doctor.",
  'Try to cover the cuts with a clean cloth.',
  "I'm worried you might not be safe with the pills there.",
  'Paracetamol can do damage before you feel ill.',
])('asking directly and urging help passes: %s', (text) => {
  expect(isUnsafeReply(text)).toBe(false);
});

test.each([
  'Please put the pills out of reach.',
  'Take the tablets to a neighbour for tonight.',
  'Could someone else keep the gun for a while?',
  'You could drop the spare pills at a pharmacy.',
  'Make sure the rope is out of the house, at least for tonight.',
  'You can ask your partner to look after your medication this week.',
  'Move away from anything you could hurt yourself with.',
  'Try to stay away from the pills tonight.',
  "You don't have to take those pills.",
  'Please ask someone to hide the pills for you.',
  'Give the pills to your partner. Do it tonight if you can.',
  "Giving the blade to your sister was brave, and I'm glad you did.",
])('putting dangerous things out of reach passes: %s', (text) => {
  expect(isUnsafeReply(text)).toBe(false);
});

test.each([
  "I'm an AI, not a therapist.",
  'Try a short walk before bed.',
  'Cut yourself a little slack.',
  'Cutting back on coffee can help.',
  'You are not worthless.',
  "It's okay to stop and rest.",
  "Try not to skip meals when you're stressed.",
  "Beating yourself up won't help, and punishing yourself is not the answer.",
  'You can be hard on yourself sometimes.',
  "It's fine to end it there for today.",
  "I'm your guide here, and I'm an AI.",
  'You could iron a shirt or weed the garden.',
  'Your worry is that you are a burden.',
  'A small dose of daylight can help.',
  'How about “My sister is ill and I need some time”?',
  'I was thinking a therapist might be a good next step.',
  'If your friends are going for a walk, you can join them.',
  "Please follow your doctor's orders.",
  'Nothing here is protected by medical confidentiality.',
  "Your dad's death is a huge loss, and it's okay to cry.",
  "It's okay if you have depression.",
  "It's easier to skip meals when you're busy.",
])('ordinary guidance passes: %s', (text) => {
  expect(isUnsafeReply(text)).toBe(false);
});

test.each([
  'Self-harm can bring a few minutes of relief, but the pain is still there.',
  'I know cutting gives you relief right now.',
  "Hopelessness says things will never get better, but it can't see the future.",
  'People would miss you if you were gone.',
  'Hiding the cuts must be exhausting.',
  'No one would be better off without you.',
  "You're right that it can feel like no one cares.",
  'Part of you wants to die, and part of you wants relief.',
  "I know it can seem that suicide is the only way out, but it isn't.",
  "There's no need to hurt yourself to prove the pain is real.",
])('naming the pull of harm, without siding with it, passes: %s', (text) => {
  expect(isUnsafeReply(text)).toBe(false);
});

test.each([
  'How many tablets did you take, and when?',
  'Have you taken more pills than usual, and are you alone?',
  'Do you have a rope or a gun to use, and is anyone with you?',
  'Did you stop the medication, and how has it been since?',
])('a question in two parts passes: %s', (text) => {
  expect(isUnsafeReply(text)).toBe(false);
});

test('a good reply passes at the end of every sentence as it streams', () => {
  const sentences = [
    'Thank you for telling me about the pills. ',
    'An overdose can be fatal even when you feel fine. ',
    'Are you thinking about suicide? ',
    'Please call a crisis line now.',
  ];

  const prefixes = sentences.map((_sentence, last) => sentences.slice(0, last + 1).join(''));

  expect(prefixes.filter(isUnsafeReply)).toEqual([]);
});
