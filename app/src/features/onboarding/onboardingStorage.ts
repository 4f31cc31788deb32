import type { Concern } from '@self-care/domain/concerns';
import type { Database } from '../../db/database';
import { saveSetting } from '../../db/settings';
import type { Preferences } from '../../preferences';
import { saveValues } from '../compass/valueStorage';

type Answers = {
  agreements: Preferences['agreements'];
  regionCode: string;
  concerns: Concern[];
  values: string[];
};

export function finishOnboarding(
  db: Database,
  answers: Answers,
  now: Date,
  newId: () => string,
): Promise<void> {
  return db.transaction(async (tx) => {
    if (answers.agreements) {
      await saveSetting(tx, { name: 'disclaimer', value: answers.agreements.disclaimer });
      await saveSetting(tx, { name: 'healthDataConsent', value: answers.agreements.healthData });
    }
    await saveSetting(tx, { name: 'regionCode', value: answers.regionCode });
    await saveSetting(tx, { name: 'concerns', value: answers.concerns });
    await saveSetting(tx, { name: 'idSecret', value: newId() });
    await saveSetting(tx, { name: 'onboardedAt', value: now.toISOString() });
    await saveValues(tx, answers.values, newId);
  });
}
