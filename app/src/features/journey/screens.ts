import { ConcernsScreen } from './ConcernsScreen';
import { ForgetModuleScreen } from './ForgetModuleScreen';
import { EarlierStepsScreen } from './map/EarlierStepsScreen';

export const journeyScreens = {
  Concerns: ConcernsScreen,
  EarlierSteps: EarlierStepsScreen,
  ForgetModule: ForgetModuleScreen,
};
