import type { DayRange } from './dayRange';

export type Part = 'moodChart' | 'compass' | 'lessons' | 'moodNotes';

/** Private writing is never among them. */
export const PARTS_AT_FIRST: Part[] = ['moodChart', 'compass', 'lessons'];

export type BriefChoices = { range: DayRange; bringUp: string; parts: Part[]; entryIds: string[] };
