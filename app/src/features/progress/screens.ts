import { MyJourneyScreen } from './MyJourneyScreen';
import { MonthSummaryScreen } from './summary/MonthSummaryScreen';

export const progressScreens = { MonthSummary: MonthSummaryScreen, MyJourney: MyJourneyScreen };
