import { ConcernsScreen } from './ConcernsScreen';
import { EarlierStepsScreen } from './map/EarlierStepsScreen';

export const journeyScreens = { Concerns: ConcernsScreen, EarlierSteps: EarlierStepsScreen };
