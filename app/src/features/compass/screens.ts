import { CompassScreen } from './CompassScreen';
import { CompassHistoryScreen } from './history/CompassHistoryScreen';
import { CompassWeekScreen } from './history/CompassWeekScreen';
import { SmallStepScreen } from './step/SmallStepScreen';
import { RewordValueScreen } from './values/RewordValueScreen';
import { ValuesScreen } from './values/ValuesScreen';

export const compassScreens = {
  Compass: CompassScreen,
  CompassHistory: CompassHistoryScreen,
  CompassValues: ValuesScreen,
  CompassWeek: CompassWeekScreen,
  RewordValue: RewordValueScreen,
  SmallStep: SmallStepScreen,
};
