import { expect, test } from 'vitest';
import { guideRequest } from './guide.ts';

test.each(['messages', 'memory'])('an over-long list of %s is refused unread', (field) => {
  const { error } = guideRequest.shape[field].safeParse(Array(1000).fill('junk'));

  expect(error.issues).toMatchObject([{ code: 'too_big' }]);
});
