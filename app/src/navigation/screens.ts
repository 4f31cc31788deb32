import { RegionScreen } from '../features/crisis/lines/RegionScreen';
import { guideScreens } from '../features/guide/screens';
import { memoryScreens } from '../features/memory/screens';
import { moodScreens } from '../features/mood/screens';
import { safetyContactScreens } from '../features/safetyContacts/screens';
import { safetyPlanScreens } from '../features/safetyPlan/screens';
import { settingsScreens } from '../features/settings/screens';
import { subscriptionScreens } from '../features/subscription/screens';

/** Route names and their screens. These open without signing in. */
export const publicScreens = { Region: RegionScreen };

export const memberScreens = {
  ...guideScreens,
  ...memoryScreens,
  ...moodScreens,
  ...safetyContactScreens,
  ...safetyPlanScreens,
  ...settingsScreens,
  ...subscriptionScreens,
};
