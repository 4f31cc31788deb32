import { GuideMemoryScreen } from './GuideMemoryScreen';
import { MemoryItemScreen } from './MemoryItemScreen';

export const memoryScreens = { GuideMemory: GuideMemoryScreen, MemoryItem: MemoryItemScreen };
