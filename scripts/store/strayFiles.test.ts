import { expect, test } from 'vitest';
import { findStrayFiles } from './strayFiles.ts';

test.each([
  '/dev/fakes/trialBilling.ts',
  '/test/fakes/fakeClock.ts',
  '/bench/run.ts',
  '/scripts/evalRisk.ts',
  '/server/src/log.ts',
  '/content/modules/index.json',
  '/app/src/dates.test.ts',
])('%s may not ship', (file) => {
  expect(findStrayFiles(['/app/index.tsx', file])).toEqual([file]);
});

test('a folder of the same name further down may ship', () => {
  const sources = ['/app/index.tsx', '/domain/src/content/moduleSchema.ts'];

  expect(findStrayFiles(sources)).toEqual([]);
});

test('a source map with paths of another form is refused rather than passed', () => {
  expect(() => findStrayFiles(['index.tsx', '../dev/server.ts'])).toThrow('/app/index.tsx');
});
