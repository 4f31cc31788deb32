import type { PlainRecord } from '@self-care/domain/export/format';
import type { Problem } from '@self-care/domain/import/imported';
import type { Reader } from '../../../db/database';
import { readSettings } from '../../../db/settings';
import { CONSENT_WORDING } from '../../guide/consentWording';
import { cachedAccount } from '../../subscription/accountStorage';
import { findRecords } from './findRecords';
import type { PlannedRecord } from './plan';
import { weighSetting } from './settingRules';

const LAPSED = {
  place: 'An agreement that you gave before',
  reason: 'It was left out, because what the app asks you to agree to has changed since.',
};

export async function planSettings(
  db: Reader,
  records: PlainRecord[],
  problems: Problem[],
): Promise<{ planned: PlannedRecord[]; lapsedCount: number }> {
  const settings = records.filter((record) => record.collection === 'settings');
  const foundByName = await findRecords(db, settings);
  const held = await readSettings(db);
  const account = await cachedAccount.read(db);
  const guideTerms = { wording: CONSENT_WORDING, provider: account?.guideProvider };

  const planned: PlannedRecord[] = [];
  let lapsedCount = 0;
  for (const record of settings) {
    const verdict = weighSetting(record.body, held, guideTerms);
    if (verdict === 'lapsed') lapsedCount += 1;
    if (verdict === 'lapsed' || verdict === 'leave') continue;

    const offers = {
      restore: null,
      askWhich: record.body.name,
      askToAgree: 'agreeToGuide',
    } as const;
    planned.push({ ...record, found: foundByName.get(record.id), offer: offers[verdict] });
  }
  if (lapsedCount > 0) problems.push(LAPSED);
  return { planned, lapsedCount };
}
