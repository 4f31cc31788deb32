import { expect, test } from 'vitest';
import { eventsFrom, memberSays, sentencesIn } from '../../test/model/conversation.ts';
import { fakeGuideModel } from './fakeGuideModel.ts';

test('the fake’s three sentences pass the filter, and the first says what it is', async () => {
  const sentences = sentencesIn(await eventsFrom(fakeGuideModel));

  expect(sentences).toHaveLength(3);
  expect(sentences[0]).toBe('I’m a stand-in for the guide, so I always say the same thing.');
});

test('the fake remembers that walking helps, in any case', async () => {
  const events = await eventsFrom(fakeGuideModel, { messages: [memberSays('WALKING helps me!')] });

  expect(events.at(-1).memory).toEqual([{ kind: 'helps', text: 'Walking helps me' }]);
});

test('the fake remembers nothing from an older message', async () => {
  const messages = [memberSays('Walking helps me'), memberSays('Hello?')];

  expect((await eventsFrom(fakeGuideModel, { messages })).at(-1).memory).toEqual([]);
});
