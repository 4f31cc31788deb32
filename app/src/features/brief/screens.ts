import { BriefPreviewScreen } from './BriefPreviewScreen';
import { BriefScreen } from './BriefScreen';
import { ChooseEntriesScreen } from './entries/ChooseEntriesScreen';

export const briefScreens = {
  Brief: BriefScreen,
  BriefEntries: ChooseEntriesScreen,
  BriefPreview: BriefPreviewScreen,
};
