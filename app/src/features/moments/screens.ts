import { MomentScreen } from './MomentScreen';
import { MomentsScreen } from './MomentsScreen';

export const momentScreens = { Moment: MomentScreen, Moments: MomentsScreen };
