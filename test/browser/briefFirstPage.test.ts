import { expect, test } from '@playwright/test';
import { shiftDay } from '../../app/src/dates.ts';
import { briefReport } from '../../app/src/features/brief/document/briefReport.ts';
import { blankContent } from '../../domain/src/vault/entryContent.ts';
import { moodNoted } from '../support/moods.ts';

/** Inside the margins: as narrow as A4 and as short as US Letter, at WebKit's 0.8 points a pixel. */
const SMALLEST_PAGE = { width: 623, height: 870 };

const TAG = 'staying late at work to finish what nobody else would start';
const LESSON = 'When the thought that you are falling behind comes back';
const A_DAY = { localDate: '2026-12-01', localTime: null };

function checkIn(rings, label = 'Making room for what moves me') {
  return { body: A_DAY, placed: rings.map((ring, valueId) => ({ valueId, label, ring })) };
}

const fullestYear = {
  range: { from: '2026-01-09', to: '2027-01-08' },
  bringUp: 'I keep agreeing to things, and resenting it afterwards. '.repeat(100),
  moodDays: Array.from({ length: 365 }, (_, day) => ({
    localDate: shiftDay('2026-01-09', day),
    mean: 1 + (day % 5),
  })),
  spreads: [],
  patterns: [
    'The second half of these days looked lighter than the first, going by only a few moods.',
    'Evenings and nights looked lighter than other times of day, going by only a few moods.',
    `Times tagged “${TAG}” looked harder than the rest, going by only a few moods.`,
    `Times tagged “${TAG}” looked lighter than the rest, going by only a few moods.`,
  ],
  weeks: [checkIn(Array(9).fill(3)), checkIn([1, 1, 1, 3, 3, 3, 5, 5, 5])],
  lessons: Array(110).fill({ ...A_DAY, body: { title: LESSON, framework: 'CBT' } }),
  notedMoods: [moodNoted('A note')],
  exercises: [blankContent('journal', A_DAY)],
  journal: [blankContent('journal', A_DAY)],
};

const variants = {
  'a long “bring up”': {},
  'a list of short lines': { bringUp: 'Sleep\n'.repeat(100) },
  capitals: { bringUp: 'WHY AM I ALWAYS THE ONE WHO MAKES DO '.repeat(100) },
  'short names, which leave “bring up” more room': {
    patterns: Array(4).fill('Mornings felt harder than other times of day.'),
    weeks: [checkIn([3, 3, 3], 'Rest'), checkIn([1, 3, 5], 'Rest')],
    lessons: Array(9).fill({ ...A_DAY, body: { title: 'What worry promises', framework: 'CBT' } }),
  },
  'nothing for later pages': {
    bringUp: 'Sleep\n'.repeat(5),
    weeks: [checkIn([1, 2, 3, 4, 5, 4, 5])],
    lessons: fullestYear.lessons.slice(0, 3),
    notedMoods: [],
    exercises: [],
    journal: [],
  },
};

test.use({ viewport: SMALLEST_PAGE });

for (const [name, changes] of Object.entries(variants)) {
  test(`the fullest first page of a brief fits the paper, with ${name}`, async ({ page }) => {
    await page.emulateMedia({ media: 'print' });
    await page.setContent(briefReport({ ...fullestYear, ...changes }, true).page.markup);

    const lastLine = await page.locator('.contents, footer').first().boundingBox();

    expect(lastLine.y + lastLine.height).toBeLessThan(SMALLEST_PAGE.height);
  });
}
