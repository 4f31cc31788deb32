import { RegionScreen } from '../features/crisis/lines/RegionScreen';
import { accountScreens } from '../features/account/screens';
import { briefScreens } from '../features/brief/screens';
import { compassScreens } from '../features/compass/screens';
import { exportScreens } from '../features/export/screens';
import { guideScreens } from '../features/guide/screens';
import { importScreens } from '../features/import/screens';
import { journeyScreens } from '../features/journey/screens';
import { legalScreens } from '../features/legal/screens';
import { lessonScreens } from '../features/lesson/screens';
import { libraryScreens } from '../features/library/screens';
import { memoryScreens } from '../features/memory/screens';
import { momentScreens } from '../features/moments/screens';
import { moodScreens } from '../features/mood/screens';
import { progressScreens } from '../features/progress/screens';
import { reminderScreens } from '../features/reminders/screens';
import { safetyContactScreens } from '../features/safetyContacts/screens';
import { safetyPlanScreens } from '../features/safetyPlan/screens';
import { settingsScreens } from '../features/settings/screens';
import { subscriptionScreens } from '../features/subscription/screens';
import { vaultScreens } from '../features/vault/screens';

/** Route names and their screens. These open without signing in. */
export const publicScreens = { ...legalScreens, Region: RegionScreen };

export const memberScreens = {
  ...accountScreens,
  ...briefScreens,
  ...compassScreens,
  ...exportScreens,
  ...guideScreens,
  ...importScreens,
  ...journeyScreens,
  ...lessonScreens,
  ...libraryScreens,
  ...memoryScreens,
  ...momentScreens,
  ...moodScreens,
  ...progressScreens,
  ...reminderScreens,
  ...safetyContactScreens,
  ...safetyPlanScreens,
  ...settingsScreens,
  ...subscriptionScreens,
  ...vaultScreens,
};
