import { createOpenAiGuideModel } from '../server/src/guide/openAiGuideModel.ts';
import type { Services } from '../server/src/services.ts';
import { fakeGuideModel } from './fakes/fakeGuideModel.ts';

const MODEL_SETTINGS = ['GUIDE_BASE_URL', 'GUIDE_API_KEY', 'GUIDE_MODEL'] as const;

type Settings = Partial<Record<(typeof MODEL_SETTINGS)[number] | 'GUIDE_PROVIDER', string>>;

/** The real model if its address, key and name are all set, and otherwise the stand-in. */
export function chooseGuide(settings: Settings): Pick<Services, 'guideModel' | 'guideProvider'> {
  const { GUIDE_BASE_URL: baseUrl, GUIDE_API_KEY: apiKey, GUIDE_MODEL: model } = settings;
  if (baseUrl && apiKey && model) {
    return {
      guideModel: createOpenAiGuideModel({ baseUrl, apiKey, model }),
      guideProvider: settings.GUIDE_PROVIDER ?? new URL(baseUrl).hostname,
    };
  }

  if (baseUrl || apiKey || model) {
    const missing = MODEL_SETTINGS.filter((name) => !settings[name]).join(' and ');
    console.warn(`The guide is a stand-in, because the real model also needs ${missing}.`);
  }
  return { guideModel: fakeGuideModel, guideProvider: 'Stand-in AI' };
}
