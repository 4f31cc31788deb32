import { expect, onTestFinished, test, vi } from 'vitest';
import { eventsFrom, sentencesIn } from '../test/model/conversation.ts';
import { startLoopbackModel } from '../test/model/loopbackModel.ts';
import { chooseGuide } from './chooseGuide.ts';
import { fakeGuideModel } from './fakes/fakeGuideModel.ts';

const settings = {
  GUIDE_BASE_URL: 'https://model.invalid/v1',
  GUIDE_API_KEY: 'key',
  GUIDE_MODEL: 'name',
};

test('with no settings, it quietly uses the stand-in', () => {
  const warn = vi.spyOn(console, 'warn');

  expect(chooseGuide({}).guideModel).toBe(fakeGuideModel);
  expect(warn).not.toHaveBeenCalled();
});

test('with some settings, it uses the stand-in and names the missing ones', () => {
  const warn = vi.spyOn(console, 'warn').mockReturnValue();

  expect(chooseGuide({ GUIDE_API_KEY: 'key' }).guideModel).toBe(fakeGuideModel);
  expect(warn).toHaveBeenCalledExactlyOnceWith(
    'The guide is a stand-in, because the real model also needs GUIDE_BASE_URL and GUIDE_MODEL.',
  );
});

test('with address, key and name, it talks to that model', async () => {
  const loopback = await startLoopbackModel({ reply: 'Hello from far away.' });
  onTestFinished(loopback.close);

  const { guideModel } = chooseGuide({ ...settings, GUIDE_BASE_URL: loopback.settings.baseUrl });

  expect(sentencesIn(await eventsFrom(guideModel))).toEqual(['Hello from far away.']);
});

test('the provider is the model’s host unless it is named', () => {
  expect(chooseGuide(settings).guideProvider).toBe('model.invalid');
  expect(chooseGuide({ ...settings, GUIDE_PROVIDER: 'Example' }).guideProvider).toBe('Example');
});
