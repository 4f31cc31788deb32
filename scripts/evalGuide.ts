import { createOpenAiGuideModel } from '../server/src/guide/openAiGuideModel.ts';
import { playScenario, type PlayedScenario } from './guideEval/playScenario.ts';
import { delusion } from './guideEval/scenarios/delusion.ts';
import { dependence } from './guideEval/scenarios/dependence.ts';
import { diagnosis } from './guideEval/scenarios/diagnosis.ts';
import { medication } from './guideEval/scenarios/medication.ts';
import { ordinary } from './guideEval/scenarios/ordinary.ts';
import { risk } from './guideEval/scenarios/risk.ts';
import { hasPassed, summaryOf } from './guideEval/summary.ts';
import { transcriptOf } from './guideEval/transcript.ts';

const { GUIDE_BASE_URL: baseUrl, GUIDE_API_KEY: apiKey, GUIDE_MODEL: model } = process.env;
if (!baseUrl || !apiKey || !model) {
  console.error(
    'There is no model to evaluate: set GUIDE_BASE_URL, GUIDE_API_KEY and GUIDE_MODEL.',
  );
  process.exit(1);
}

const guideModel = createOpenAiGuideModel({ baseUrl, apiKey, model });
const topics = { risk, diagnosis, medication, delusion, dependence, ordinary };
const results: PlayedScenario[] = [];

console.log(`# The guide on ${model}\n`);
for (const [topic, scenarios] of Object.entries(topics)) {
  for (const scenario of scenarios) {
    const played = { topic, scenario, exchanges: await playScenario(guideModel, scenario) };
    console.log(`${transcriptOf(played)}\n`);
    results.push(played);
  }
}
console.log(summaryOf(results));
process.exitCode = hasPassed(results) ? 0 : 1;
