import { expect, test } from 'vitest';
import { modulesNamedIn } from './namedModules';

const sayingNo = { id: 'saying-no', title: 'Saying no' };
const cantSleep = { id: 'cant-sleep', title: 'When you can’t sleep' };
const namedIn = (text) => modulesNamedIn({ type: 'text', text }, [sayingNo, cantSleep]);

test('modules come in the order they are named, once each', () => {
  const text = 'See ‘When you can’t sleep’ or ‘Saying no’. ‘Saying no’ is the shorter.';

  expect(namedIn(text)).toEqual([cantSleep, sayingNo]);
});

test.each(['Saying no is hard.', 'She thought, ‘Saying no is rude’.'])(
  'a title’s words in passing name nothing: %s',
  (text) => {
    expect(namedIn(text)).toEqual([]);
  },
);
