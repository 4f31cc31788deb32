import { expect, test } from 'vitest';
import { framesOf } from './framesOf';

const LOOKS_LIKE_A_FRAME = 'Bad note: call Sam\n    at home (phone:555:1234)';

function errorWithStack(message, ...lines) {
  return Object.assign(new Error(message), { stack: [`Error: ${message}`, ...lines].join('\n') });
}

const frameAt = (column) => `    at save (address at index.android.bundle:1:${column})`;

test('a Hermes stack gives the positions in our own bundle', () => {
  const error = errorWithStack(
    'no',
    frameAt(52011),
    '    at map (native)',
    '    at tryCallOne (address at InternalBytecode.js:1:1180)',
    frameAt(9),
  );

  expect(framesOf(error)).toEqual([
    { line: 1, column: 52011 },
    { line: 1, column: 9 },
  ]);
});

test('an error made by the engine gives the same frames whatever its message', () => {
  const [plain, ...others] = ['no', '\n\n', LOOKS_LIKE_A_FRAME].map((message) =>
    framesOf(new TypeError(message)),
  );

  expect(plain).not.toEqual([]);
  expect(others).toEqual([plain, plain]);
});

test('a stack that does not begin with the error’s message gives nothing', () => {
  const error = errorWithStack(LOOKS_LIKE_A_FRAME, frameAt(9));
  error.message = 'Reworded afterwards';

  expect(framesOf(error)).toEqual([]);
});

test('a cause added to the end of a stack is not read', () => {
  const error = errorWithStack('no', frameAt(9), `Caused by: ${LOOKS_LIKE_A_FRAME}`);

  expect(framesOf(error)).toEqual([{ line: 1, column: 9 }]);
});

test.each([[LOOKS_LIKE_A_FRAME], [{ stack: LOOKS_LIKE_A_FRAME }], [null]])(
  'a thrown %j, which is not an error, gives nothing',
  (thrown) => {
    expect(framesOf(thrown)).toEqual([]);
  },
);

test('a deep stack is cut to what the server takes', () => {
  expect(framesOf(errorWithStack('no', ...Array(50).fill(frameAt(9))))).toHaveLength(30);
});
