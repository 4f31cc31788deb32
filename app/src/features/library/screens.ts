import { LibraryScreen } from './browse/LibraryScreen';
import { ShelfScreen } from './browse/ShelfScreen';
import { ModuleScreen } from './module/ModuleScreen';

export const libraryScreens = { Library: LibraryScreen, Shelf: ShelfScreen, Module: ModuleScreen };
