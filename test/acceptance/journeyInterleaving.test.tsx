import { screen, waitFor } from '@testing-library/react-native';
import { openTab, press } from '../support/actions';
import { aLibrary, catchUpOnLessons, publishTo, thirdsRunning, walk } from '../support/library';
import { launch, renderApp } from '../support/renderApp';
import { onboardedPhone } from '../support/signedInPhone';
import { bodiesOn } from '../support/twoPhones';

const findStep = (name) => screen.findByRole('button', { name });

async function openJourneyAfter(stepCount) {
  await renderApp({
    async prepare(phone) {
      publishTo(phone, aLibrary());
      await catchUpOnLessons(phone);
      await walk(phone, stepCount);
    },
  });
  await openTab('Journey');
}

test('the real library’s plan for anxiety and relationships never has one framework thrice running', async () => {
  const phone = await launch(await onboardedPhone({ concerns: ['anxiety', 'relationships'] }));
  await waitFor(async () => expect(await bodiesOn(phone, 'journey_plans')).toHaveLength(1));
  const [{ steps }] = await bodiesOn(phone, 'journey_plans');

  expect(steps.length).toBeGreaterThan(20);
  expect(thirdsRunning(steps)).toEqual([]);
});

test('completing a step’s lesson unlocks the next step', async () => {
  await openJourneyAfter(0);
  await findStep(/Step 2, still ahead/);
  await press(/Step 1, up next/);
  await press('Start lesson 1');

  await press('Mark complete');
  await screen.findByRole('button', { name: 'Start lesson 2' });
  await press('Back');

  expect(await findStep(/Step 2, up next/)).toBeOnTheScreen();
});

test('changing concerns redraws what lies ahead and keeps finished steps', async () => {
  await openJourneyAfter(3);

  await press('Change focus');
  await press('Stress', 'checkbox');
  await press('Sleep', 'checkbox');
  await press('Redraw my path');
  await findStep(/Step 4, up next: .*you chose sleep/);
  await press('Earlier steps');

  expect(await findStep(/Step 1, finished: .*you chose stress/)).toBeOnTheScreen();
});
